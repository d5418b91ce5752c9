import type { PaperWidth } from '@carwash/core/api/printers';
import { toHtml } from './html';
import type { Printer } from './printer';

const FRAME_ID = 'receipt';

/** In a browser expo-print prints the whole page, so the receipt gets a frame of its own. */
export const systemPrinter = (widthMm: PaperWidth): Printer => ({
  async print(receipt) {
    document.getElementById(FRAME_ID)?.remove();
    const frame = document.createElement('iframe');
    frame.id = FRAME_ID;
    frame.srcdoc = toHtml(receipt, widthMm);
    frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
    await new Promise((loaded) => {
      frame.onload = loaded;
      document.body.append(frame);
    });
    frame.contentWindow?.print();
  },
});
