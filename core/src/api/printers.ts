import { z } from 'zod';
import { problem } from '../problems';
import { byId, line, orElse, orNull, out, pageOf, pageQuery } from './fields';
import { route } from './route';

export const printerKinds = ['system', 'network'] as const;
export const paperWidths = [58, 80] as const;
export type PaperWidth = (typeof paperWidths)[number];
export const DEFAULT_PRINTER_PORT = 9100;

export const printerSchema = z.object({
  id: out.id,
  shopId: out.id,
  kind: z.enum(printerKinds),
  host: z.string().nullable(),
  port: z.int(),
  widthMm: z.literal(paperWidths),
});
export type Printer = z.output<typeof printerSchema>;

const NUMERIC = /^[\d.]+$/;

const isHost = (text: string) => z.regexes[NUMERIC.test(text) ? 'ipv4' : 'hostname'].test(text);

/** A Chinese keyboard types `。` for the dot, and self-test pages print `192.168.001.087`. */
function normaliseHost(typed: string) {
  const text = typed
    .normalize('NFKC')
    .replace(/ ?[.。] ?/g, '.')
    .toLowerCase();
  return NUMERIC.test(text) ? text.replace(/\b0+(?=\d)/g, '') : text;
}

/** An IPv4 address or a host name. */
const host = line(253).overwrite(normaliseHost).refine(isHost, problem('bad_host'));

const printerFields = z.object({
  kind: z.enum(printerKinds),
  host: orNull(host),
  port: z.int().min(1).max(65_535),
  widthMm: z.literal(paperWidths),
});

/** A whole printer. An edit is checked against this after it is laid over the stored one. */
export const printerTerms = printerFields
  .extend({
    host: printerFields.shape.host.default(null),
    port: orElse(printerFields.shape.port, DEFAULT_PRINTER_PORT),
  })
  .refine((printer) => printer.kind === 'system' || printer.host !== null, {
    path: ['host'],
    ...problem('required'),
  });

export const listPrinters = route({
  method: 'GET',
  path: '/printers',
  summary: "The shop's printers",
  access: 'staff',
  query: pageQuery,
  answer: pageOf(printerSchema),
});

export const addPrinter = route({
  method: 'POST',
  path: '/printers',
  summary: 'Add a printer. Only phones connect to it, never the server',
  access: 'settings',
  body: printerTerms,
  answer: printerSchema,
});

export const editPrinter = route({
  method: 'PATCH',
  path: '/printers/:id',
  summary: 'Edit a printer',
  access: 'settings',
  params: byId,
  body: printerFields.partial(),
  answer: printerSchema,
});

export const removePrinter = route({
  method: 'DELETE',
  path: '/printers/:id',
  summary: 'Remove a printer',
  access: 'settings',
  params: byId,
});
