import type { PaperWidth } from '@carwash/core/api/printers';
import { printAsync } from 'expo-print';
import { toHtml } from './html';
import type { Printer } from './printer';

export const systemPrinter = (widthMm: PaperWidth): Printer => ({
  print: (receipt) => printAsync({ html: toHtml(receipt, widthMm) }),
});
