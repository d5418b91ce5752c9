/** Typed text as a server's base address. Without a scheme it is HTTPS; null if it is no address. */
export function serverAddressOf(typed: string): string | null {
  const text = typed.normalize('NFKC').replaceAll('。', '.').trim();
  const address = text.includes('://') ? text : `https://${text}`;
  const wellFormed = /^https?:\/\/([\w.-]+|\[[\da-f:]+\])(:\d{1,5})?(\/[^\s?#]*)?$/i.test(address);
  return wellFormed ? address.replace(/\/+$/, '') : null;
}
