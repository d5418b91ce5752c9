import sharp from 'sharp';

const PAINTS = {
  blue: ['#1447b0', '#fff'],
  green: ['#7fdc96', '#111'],
  yellow: ['#f2c21a', '#111'],
  black: ['#111', '#fff'],
  white: ['#f6f6f6', '#111'],
};
export type Paint = keyof typeof PAINTS;

const lettering = (text: string, y: number, size: number, fill: string) =>
  `<text y="${y}" font-size="${size}" fill="${fill}" text-anchor="middle" font-weight="bold"
    font-family="Noto Sans CJK SC">${text}</text>`;

const scene = (wall: string, contents: string) =>
  sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900">
      <rect width="1200" height="900" fill="${wall}"/>${contents}</svg>`),
  );

/** A plate of one line, or of two with a `/` between them, centred on `x`, `y`. */
export function plate(text: string, paint: Paint, { x = 600, y = 600, scale = 1 } = {}) {
  const [ground, ink] = PAINTS[paint];
  const lines = text.split('/');
  const [width, height] = lines.length > 1 ? [290, 190] : [440, 110];
  return `<g transform="translate(${x} ${y - (scale * height) / 2}) scale(${scale})">
    <rect x="${-width / 2}" width="${width}" height="${height}" rx="10" fill="${ground}" stroke="${ink}" stroke-width="3"/>
    ${lines.map((line, at) => lettering(line, 82 + 80 * at, 72, ink)).join('')}</g>`;
}

/** The front of a car that carries these plates. */
export const car = (...plates: string[]) =>
  scene(
    '#9aa0a6',
    `<rect x="120" y="120" width="960" height="660" rx="120" fill="#5c2b2b"/>
     <rect x="240" y="160" width="720" height="180" rx="50" fill="#22303c"/>${plates.join('')}`,
  );

/** Words on a bare wall. */
export const sign = (text: string, paint: Paint = 'white') =>
  scene(
    PAINTS[paint][0],
    `<g transform="translate(600)">${lettering(text, 480, 96, PAINTS[paint][1])}</g>`,
  );

export async function sendPhoto(url: string, token: string, photo: Uint8Array, field = 'photo') {
  const form = new FormData();
  form.append(field, new Blob([photo]), 'photo.jpg');
  const response = await fetch(`${url}/api/plates/recognise`, {
    method: 'POST',
    body: form,
    headers: { authorization: `Bearer ${token}` },
  });
  return { status: response.status, body: (await response.json()) as any };
}
