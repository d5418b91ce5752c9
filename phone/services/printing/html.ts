import type { PaperWidth } from '@carwash/core/api/printers';
import type { Receipt } from '@carwash/core/receipts';

const PRINTABLE_MM = { 58: 48, 80: 72 };

const escaped = (text: string) => text.replace(/[&<>]/g, (mark) => `&#${mark.charCodeAt(0)};`);

export function toHtml({ heading, lines }: Receipt, widthMm: PaperWidth): string {
  const head = heading.map((text) => `<div>${escaped(text)}</div>`);
  const rows = lines.map(([label, value]) => `<tr><th>${label}<td>${escaped(value)}`);
  return `<!doctype html><html lang="zh"><meta charset="utf-8"><style>
@page { margin: 0 }
body { width: ${PRINTABLE_MM[widthMm]}mm; margin: 4mm auto; font: 9pt sans-serif; overflow-wrap: anywhere }
header { padding-bottom: 2mm; border-bottom: 1px dashed; font-weight: bold; text-align: center }
table { width: 100%; font: inherit }
th { font-weight: normal; text-align: left; vertical-align: top; white-space: nowrap }
td { text-align: right }
</style><header>${head.join('')}</header><table>${rows.join('')}</table></html>`;
}
