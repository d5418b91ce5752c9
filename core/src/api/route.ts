import type { z } from 'zod';
import type { Ability } from '../permissions';

/** One call of the API. The server validates by it and documents it; the app takes its types from it. */
export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Under `/api`, with `:name` for each of `params`. */
  path: string;
  /** Served outside `/api`, where another system insists on the address. */
  atRoot?: true;
  summary: string;
  /** `public` needs no token, `account` needs no shop. */
  access: 'public' | 'account' | Ability;
  /** A write that still works after the trial has ended. */
  whileReadOnly?: true;
  /** A money call: it needs an `Idempotency-Key`, and a known key gives its first result. */
  keyed?: true;
  /** A body that is not JSON, which the handler reads itself unless `body` declares a form. */
  consumes?: 'multipart/form-data' | 'application/x-www-form-urlencoded' | 'text/xml';
  /** The file field of a multipart body, for the OpenAPI document. */
  upload?: string;
  /** An answer that is not JSON, and that the handler sends itself. */
  produces?: string;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** Without `answer` or `produces`, the call answers 204. */
  answer?: z.ZodType;
}

export const route = <const R extends Route>(declared: R): R => declared;

type Part = 'params' | 'query' | 'body';

/** What a caller sends. */
export type Sent<R extends Route> = { [P in Part & keyof R]: z.input<R[P]> };

/** What a handler receives, after validation. */
export type Received<R extends Route> = { [P in Part & keyof R]: z.output<R[P]> };

export type Answer<R extends Route> = z.output<
  R['answer'] extends z.ZodType ? R['answer'] : z.ZodVoid
>;
