import type { Printer as SavedPrinter } from '@carwash/core/api/printers';
import { networkPrinter } from './network';
import type { Printer } from './printer';
import { systemPrinter } from './system';

/** With no printer set up, the phone's own print dialog can still make a copy. */
export function printerFor(saved: SavedPrinter | undefined): Printer {
  if (saved?.kind !== 'network' || !saved.host) return systemPrinter(saved?.widthMm ?? 80);
  return networkPrinter({ ...saved, host: saved.host });
}
