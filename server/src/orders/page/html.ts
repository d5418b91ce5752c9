import { htmlEscape } from 'escape-goat';

/** Text that is already safe to put in a page. */
export class Markup {
  constructor(readonly text: string) {}
}

type Piece = Markup | Markup[] | string | false | null | undefined;

const written = (piece: Piece): string => {
  if (Array.isArray(piece)) return piece.map(written).join('');
  return piece instanceof Markup ? piece.text : htmlEscape(piece || '');
};

/** Escapes every value but other markup. Values belong in text or in a quoted attribute. */
export const html = (parts: TemplateStringsArray, ...pieces: Piece[]): Markup =>
  new Markup(String.raw({ raw: parts }, ...pieces.map(written)));
