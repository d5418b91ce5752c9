import type { Receipt } from '@carwash/core/receipts';
import { PrintFailure, type Printer } from '@/services/printing/printer';

/** For tests: records receipts, and can be set to fail. */
export class StandInPrinter implements Printer {
  receipts: Receipt[] = [];
  failing = false;

  print(receipt: Receipt) {
    if (this.failing) return Promise.reject(new PrintFailure('unreachable'));
    this.receipts.push(receipt);
    return Promise.resolve();
  }
}
