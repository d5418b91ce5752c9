// Draws the icons from phone/assets/mark.svg: node scripts/draw-icons.mjs
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const LIME = '#C8F000';
const CLEAR = '#00000000';

const asset = (name) => fileURLToPath(new URL(`../phone/assets/${name}`, import.meta.url));

async function draw(name, size, markSize, background) {
  const mark = await sharp(asset('mark.svg')).resize(markSize).toBuffer();
  const channels = background === CLEAR ? 4 : 3;
  await sharp({ create: { width: size, height: size, channels, background } })
    .composite([{ input: mark }])
    .png({ palette: true })
    .toFile(asset(name));
}

await draw('icon.png', 1024, 960, LIME);
// Android crops an adaptive icon to its middle two thirds.
await draw('adaptive-icon.png', 1024, 680, CLEAR);
await draw('splash.png', 600, 480, CLEAR);
await draw('favicon.png', 96, 96, LIME);
