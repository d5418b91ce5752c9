import sharp from 'sharp';
import { afterAll, describe, expect, test } from 'vitest';
import { car, plate, sendPhoto, sign, type Paint } from '../../test/photos';
import { startTestServer } from '../../test/server';
import { newShop } from '../../test/shop';
import { countAttempt } from '../accounts/attempts';

const server = await startTestServer();
afterAll(() => server.close());
const shop = await newShop(server.url);

const send = (photo: Uint8Array, by = shop) => sendPhoto(server.url, by.token, photo);
async function read(picture: sharp.Sharp, by = shop) {
  const { status, body } = await send(await picture.toBuffer(), by);
  expect(status, JSON.stringify(body)).toBe(200);
  return body.candidates;
}
const usual = await car(plate('粤B·12345', 'blue')).png().toBuffer();
const jpeg = await sharp(usual).jpeg().toBuffer();

describe('reading', () => {
  test.each<[string, Paint, string, string]>([
    ['粤B·12345', 'blue', '粤B12345', 'mainland'],
    ['沪A·D20468', 'green', '沪AD20468', 'mainland'],
    ['川A·3579学', 'yellow', '川A3579学', 'mainland'],
    ['京E/A5382', 'yellow', '京EA5382', 'mainland'],
    ['粤Z·F023港', 'black', '粤ZF023港', 'mainland'],
    ['粤Z·8642澳', 'black', '粤Z8642澳', 'mainland'],
    ['KT 2468', 'yellow', 'KT2468', 'HK'],
    ['KT/2468', 'white', 'KT2468', 'HK'],
    ['MP-35-79', 'black', 'MP-35-79', 'MO'],
    ['ABC-1357', 'white', 'ABC-1357', 'TW'],
    ['2468-KT', 'white', '2468-KT', 'TW'],
  ])('%s on %s', async (text, paint, expected, region) => {
    const [best] = await read(car(plate(text, paint)));
    expect(best).toMatchObject({ plate: expected, region, known: false, near: false });
  });

  test.each<[string, (image: sharp.Sharp) => sharp.Sharp]>([
    ['WebP', (image) => image.webp()],
    ['a progressive JPEG', (image) => image.jpeg({ progressive: true })],
    ['CMYK', (image) => image.toColourspace('cmyk').jpeg()],
    ['grey with alpha', (image) => image.toColourspace('b-w').ensureAlpha(0.9)],
    ['16 bits', (image) => image.toColourspace('rgb16')],
    [
      'upside down, with EXIF',
      (image) => image.rotate(180).withMetadata({ orientation: 3 }).jpeg(),
    ],
    ['mirrored, with EXIF', (image) => image.flop().withMetadata({ orientation: 2 }).jpeg()],
    ['sideways, without EXIF', (image) => image.rotate(90)],
    ['tilted', (image) => image.rotate(20)],
    ['dark', (image) => image.linear(0.15, 0)],
    ['the plate alone', (image) => image.extract({ left: 380, top: 545, width: 440, height: 110 })],
    ['12 megapixels', (image) => image.resize(4000).jpeg()],
  ])('%s', async (_, change) => {
    expect((await read(change(sharp(usual))))[0]?.plate).toBe('粤B12345');
  });

  test('the nearer of two cars comes first', async () => {
    const behind = plate('湘A·67890', 'blue', { x: 900, y: 400, scale: 0.55 });
    const candidates = await read(car(behind, plate('粤B·12345', 'blue')));
    expect(candidates[0].plate).toBe('粤B12345');
  });

  test("offers both of a cross-border car's plates", async () => {
    const both = [plate('KT 2468', 'white', { y: 500 }), plate('粤Z·F023港', 'black', { y: 640 })];
    const plates = (await read(car(...both))).slice(0, 2).map((each) => each.plate);
    expect(plates.sort()).toEqual(['KT2468', '粤ZF023港']);
  });

  test('two plates side by side are not passed over as one long line', async () => {
    const local = plate('KT 2468', 'white', { x: 530, scale: 0.4 });
    const [best] = await read(car(local, plate('粤Z·F023港', 'black', { x: 670, scale: 0.4 })));
    expect(['KT2468', '粤ZF023港']).toContain(best?.plate);
  });

  test.each(['', '13800138000', 'TEL 2345 6789', '洗车 30元', 'OPEN 24H', 'RM 1203', '2027-01-06'])(
    'finds no plate on a wall that says "%s"',
    async (text) => expect(await read(sign(text))).toEqual([]),
  );

  test.each([
    [1, 1],
    [4000, 1],
    [2, 3000],
  ])('finds no plate in %i × %i pixels', async (width, height) => {
    expect(await read(sharp(usual).resize(width, height, { fit: 'fill' }))).toEqual([]);
  });
});

describe("the shop's own plates", () => {
  test('one that was read is marked, and spelled as the shop has it', async () => {
    const own = await newShop(server.url);
    await own.call('POST', '/vehicles', { plate: 'abc1357', region: 'TW' });
    await own.call('POST', '/vehicles', { plate: 'ABC-1358' });
    const candidates = await read(car(plate('ABC-1357', 'white')), own);
    expect(candidates[0]).toMatchObject({ plate: 'ABC1357', region: 'TW', known: true });
    expect(candidates.filter(({ near }) => near)).toEqual([]);
  });

  test('one that is a character off comes after the reading, and only for that shop', async () => {
    const own = await newShop(server.url);
    for (const each of ['粤B12845', '湘B12345', '粤BD12345', '粤B12899'])
      await own.call('POST', '/vehicles', { plate: each });
    const removed = await own.call('POST', '/vehicles', { plate: '粤B12345' });
    await own.call('DELETE', `/vehicles/${removed.id}`);

    const [best, ...others] = await read(sharp(usual), own);
    expect(best).toMatchObject({ plate: '粤B12345', known: false, near: false });
    expect(others.filter(({ known }) => known).map((each) => [each.plate, each.near])).toEqual([
      ['湘B12345', true],
      ['粤B12845', true],
      ['粤BD12345', true],
    ]);
    expect((await read(sharp(usual))).filter(({ known }) => known)).toEqual([]);
  });
});

describe('refusals', async () => {
  const heic = Buffer.concat([Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic'), Buffer.alloc(99)]);
  test.each([
    ['text', Buffer.from('not a picture'), 'bad_picture'],
    [
      'SVG',
      Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
      'bad_picture',
    ],
    ['TIFF', await sharp(usual).tiff().toBuffer(), 'bad_picture'],
    ['HEIC', heic, 'heic_picture'],
    ['half a JPEG', jpeg.subarray(0, jpeg.length / 2), 'damaged_picture'],
    ['half a PNG', usual.subarray(0, usual.length / 2), 'damaged_picture'],
    ['an empty file', Buffer.alloc(0), 'required'],
  ])('%s', async (_, file, code) => {
    expect(await send(file)).toMatchObject({ status: 400, body: { fields: { photo: { code } } } });
  });

  test('a file under another name, a broken form, and a form on a JSON route', async () => {
    expect((await sendPhoto(server.url, shop.token, jpeg, 'image')).status).toBe(400);
    const sendForm = (method: string, path: string, body: string) =>
      fetch(`${server.url}/api${path}`, {
        method,
        body,
        headers: {
          authorization: `Bearer ${shop.token}`,
          'content-type': 'multipart/form-data; boundary=x',
        },
      });
    const cutOff = '--x\r\nContent-Disposition: form-data; name="photo"; filename="a"\r\n\r\nabc';
    expect((await sendForm('POST', '/plates/recognise', cutOff)).status).toBe(400);
    expect((await sendForm('PATCH', '/daily-report', '--x--')).status).toBe(400);
  });

  test('over 10 MB or 50 megapixels', async () => {
    const padded = (bytes: number) => Buffer.concat([jpeg], bytes);
    const tooLarge = { status: 413, body: { code: 'too_large' } };
    expect((await send(padded(10 * 2 ** 20))).status).toBe(200);
    expect(await send(padded(10 * 2 ** 20 + 1))).toMatchObject(tooLarge);
    expect(await send(padded(12 * 2 ** 20))).toMatchObject(tooLarge);
    const vast = sharp({ create: { width: 8000, height: 6251, channels: 3, background: 'red' } });
    expect(await send(await vast.jpeg().toBuffer())).toMatchObject(tooLarge);
  });

  test("a shop's 301st photo in a minute", async () => {
    const busy = await newShop(server.url);
    for (let count = 0; count < 299; count++)
      await countAttempt(server.db, `photos ${busy.id}`, { most: 300, windowMs: 3_600_000 });
    expect((await send(jpeg, busy)).status).toBe(200);
    expect(await send(jpeg, busy)).toMatchObject({ status: 429, body: { code: 'too_many' } });
    expect((await send(jpeg)).status).toBe(200);
  });
});
