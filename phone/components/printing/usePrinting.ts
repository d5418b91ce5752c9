import type { Printer } from '@carwash/core/api/printers';
import type { Receipt } from '@carwash/core/receipts';
import { useState } from 'react';
import { useMe } from '@/hooks/useMe';
import { printerFor } from '@/services/printing';
import { reachesNetworkPrinters } from '@/services/printing/network';
import { tryPrinting, type Fault } from '@/services/printing/printer';
import { useAppSelector } from '@/store/hooks';

export type PrintState = 'idle' | 'printing' | 'sent' | Fault;

export function useChosenPrinter(printers: Printer[]): Printer | undefined {
  const chosenId = useAppSelector((state) => state.device.printerId);
  if (chosenId === null) return undefined;
  const usable = printers.filter(({ kind }) => kind === 'system' || reachesNetworkPrinters);
  // The list is newest first, and adding a printer must not redirect other phones' receipts.
  return printers.find(({ id }) => id === chosenId) ?? usable.at(-1) ?? printers.at(-1);
}

export function usePrinting(printer: Printer | undefined) {
  const { shop } = useMe();
  const [state, setState] = useState<PrintState>('idle');

  async function print(make: (shopName: string) => Receipt) {
    setState('printing');
    setState(await tryPrinting(printerFor(printer), make(shop?.name ?? '')));
  }

  return { state, print };
}
