import type { PaperWidth } from '@carwash/core/api/printers';
import type { Receipt } from '@carwash/core/receipts';

export interface Printer {
  /** Resolves once the receipt is handed over, which does not prove that paper came out. */
  print: (receipt: Receipt) => Promise<void>;
}

export interface NetworkSettings {
  host: string;
  port: number;
  widthMm: PaperWidth;
}

export type Fault = 'unreachable' | 'needsApp' | 'unfinished';

export class PrintFailure extends Error {
  constructor(readonly fault: Fault) {
    super(fault);
  }
}

/** Never rejects: the transaction is already saved, so a fault only calls for a reprint. */
export const tryPrinting = (printer: Printer, receipt: Receipt): Promise<Fault | 'sent'> =>
  printer.print(receipt).then(
    () => 'sent',
    (error: unknown) => (error instanceof PrintFailure ? error.fault : 'unfinished'),
  );
