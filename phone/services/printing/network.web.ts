import { PrintFailure, type Printer } from './printer';

/** A browser cannot open a TCP connection. */
export const reachesNetworkPrinters = false;

export const networkPrinter = (): Printer => ({
  print: () => Promise.reject(new PrintFailure('needsApp')),
});
