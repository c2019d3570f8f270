import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { after, test } from 'node:test';
import sharp from 'sharp';
import { LIMITS } from '#core';
import { createDriver, createPassenger } from '../support/people.js';
import { startServer } from '../support/server.js';
import { form, JPEG, PDF, picture, uploadDocument } from '../support/uploads.js';

const server = await startServer();
after(() => server.stop());
const driver = await createDriver(server);

const ID_CARD = { type: 'id_card' };
const HEIC = Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic'.padEnd(400, '\0'), 'latin1');
const NOISE = await sharp(randomBytes(300 * 300 * 3), {
  raw: { width: 300, height: 300, channels: 3 },
})
  .png()
  .toBuffer();
const NOISY_JPEG = await sharp(NOISE).jpeg().toBuffer();
const VAST = await picture(8000, 8001).png().toBuffer();
const sample = (name) => readFileSync(new URL(name, import.meta.url));
const firstHalf = (bytes) => bytes.subarray(0, bytes.length / 2);
const pdfOf = (size) => Buffer.concat([PDF, Buffer.alloc(size - PDF.length, '\n')]);

const storedFiles = () =>
  server.context.db
    .selectFrom('fileContents')
    .select(['fileId', 'size'])
    .orderBy('fileId')
    .orderBy('size')
    .execute();

test('a sideways photo comes back upright, with no metadata, in two sizes', async () => {
  const dark = await picture(600, 800, '#000').png().toBuffer();
  const sideways = await picture(1200, 800, '#fff')
    .composite([{ input: dark, left: 0, top: 0 }])
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD0: { Artist: 'Somebody' }, IFD3: { GPSLatitudeRef: 'N' } })
    .jpeg()
    .toBuffer();
  assert.equal((await sharp(sideways).metadata()).orientation, 6);

  const { photoUrl } = await driver.post('/driver/photo', form(sideways));
  for (const [query, size] of [
    ['', [800, 1200]],
    ['?size=small', [320, 480]],
  ]) {
    const stored = sharp(await driver.get(photoUrl + query));
    const { width, height, exif, xmp, icc, orientation } = await stored.metadata();
    assert.deepEqual([width, height], size);
    assert.deepEqual([exif, xmp, icc, orientation].filter(Boolean), []);
    const pixels = await stored.raw().toBuffer();
    assert.ok(pixels[0] < 10 && pixels.at(-1) > 245, 'the left of the sensor is now the top');
  }
});

test('the content decides the type, whatever the name says', async () => {
  for (const [bytes, name, contentType] of [
    [NOISE, 'scan.pdf', 'image/jpeg'],
    [await picture().webp().toBuffer(), 'scan.exe', 'image/jpeg'],
    [PDF, 'scan.jpg', 'application/pdf'],
  ]) {
    const document = await driver.post('/driver/documents', form(bytes, ID_CARD, name));
    assert.equal(document.contentType, contentType);
    const { headers } = await driver.call('GET', document.fileUrl);
    assert.equal(headers.get('content-type'), contentType);
  }
});

test('a PDF of exactly 10 MB is kept byte for byte', async () => {
  const largest = pdfOf(LIMITS.fileBytes);
  const { fileUrl } = await uploadDocument(driver, ID_CARD, largest);
  assert.ok(largest.equals(await driver.get(`${fileUrl}?size=small`)));
});

const REFUSED = {
  'HEIC named licence.jpg': [HEIC, 415, /^HEIC pictures are not accepted/],
  'HTML named .pdf': ['<html><body>%PDF-1.4 %%EOF</body></html>', 415, /not accepted/],
  SVG: ['<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>', 415, /not accepted/],
  'an empty file': ['', 415, /empty/],
  'half a JPEG': [firstHalf(NOISY_JPEG), 415, /damaged/],
  'half a PNG': [firstHalf(NOISE), 415, /damaged/],
  'half a PDF': [firstHalf(PDF), 415, /damaged/],
  'a PDF cut after an early end mark': [`${PDF}6 0 obj\n<< /Length 9`, 415, /damaged/],
  'one byte over 10 MB': [pdfOf(LIMITS.fileBytes + 1), 413, /10 MB/],
  '14 MB': [pdfOf(14 * 1024 * 1024), 413, /10 MB/],
  'over 64 megapixels': [VAST, 413, /64 megapixels/],
  'a PDF with a password': [sample('locked.pdf'), 415, /has a password/],
  'a signed .p7m': [sample('signed.pdf.p7m'), 415, /signed \.p7m/],
  'a signed .p7m in base64': [sample('signed.pdf.p7m').toString('base64'), 415, /signed \.p7m/],
  'a TIFF of two pages': [sample('two-pages.tiff'), 415, /several pages/],
};
for (const [name, [bytes, status, message]] of Object.entries(REFUSED)) {
  test(`refuses ${name}, and keeps what was there`, async () => {
    const before = await storedFiles();
    const sent = driver.post('/driver/documents', form(bytes, ID_CARD, 'licence.jpg'));
    await assert.rejects(sent, { status, message });
    assert.deepEqual(await storedFiles(), before);
  });
}

const ACCEPTED = {
  'a PDF that starts with a line break': () => Buffer.concat([Buffer.from('\r\n'), PDF]),
  'a PDF that is encrypted only against editing': () => sample('read-only.pdf'),
  'a TIFF of one page': () => picture().tiff().toBuffer(),
  'the photo of a 50-megapixel phone': () => picture(8160, 6144).jpeg().toBuffer(),
};
for (const [name, make] of Object.entries(ACCEPTED)) {
  test(`accepts ${name}`, async () => {
    const { fileUrl } = await uploadDocument(driver, ID_CARD, await make());
    assert.equal((await driver.call('GET', fileUrl)).status, 200);
  });
}

test('a refusal is worded in the caller’s language', () =>
  assert.rejects(uploadDocument(driver.speaking('it'), ID_CARD, sample('locked.pdf')), {
    code: 'locked_file',
    message: /^Questo PDF/,
  }));

test('a photo cannot be a PDF', () =>
  assert.rejects(driver.post('/driver/photo', form(PDF)), { status: 415 }));

test('fields may follow the file, and blank ones count as absent', async () => {
  const data = form(JPEG);
  data.append('vehicleId', '');
  data.append('expiresOn', '2031-02-03');
  data.append('type', 'id_card');
  const { type, vehicleId, expiresOn } = await driver.post('/driver/documents', data);
  assert.deepEqual([type, vehicleId, expiresOn], ['id_card', null, '2031-02-03']);
});

test('a bad form is refused with the reason, and stores nothing', async () => {
  const twoFiles = form(JPEG, ID_CARD);
  twoFiles.append('file', new Blob([JPEG]), 'second');
  const noFile = form(JPEG, ID_CARD);
  noFile.delete('file');
  const rival = await createDriver(server);
  const before = await storedFiles();

  for (const [body, status, message] of [
    [noFile, 400, /Choose a file/],
    [twoFiles, 400, /one file at a time/],
    [ID_CARD, 415, /multipart/],
    [form(JPEG), 400, /type of document/],
    [form(JPEG, { ...ID_CARD, expiresOn: '2031-02-30' }), 400, /valid date/],
    [form(JPEG, { type: 'insurance' }), 400, /Choose the vehicle/],
    [form(JPEG, { type: 'insurance', vehicleId: rival.vehicles[0].id }), 404, /vehicle/],
  ]) {
    await assert.rejects(driver.post('/driver/documents', body), { status, message });
  }
  assert.deepEqual(await storedFiles(), before);
});

test('a form that ends early is refused', async () => {
  const whole = new Response(form(NOISE));
  const { status } = await fetch(`${server.url}/driver/photo`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${driver.token}`,
      'content-type': whole.headers.get('content-type'),
    },
    body: firstHalf(Buffer.from(await whole.arrayBuffer())),
  });
  assert.equal(status, 400);
});

test('replacements, also sent together, leave one file each', async () => {
  await uploadDocument(driver, ID_CARD, JPEG);
  const { photoUrl } = await driver.get('/driver');
  const { length } = await storedFiles();
  await Promise.all(
    [1, 2, 3].flatMap(() => [
      driver.post('/driver/photo', form(JPEG)),
      uploadDocument(driver, ID_CARD, JPEG),
    ]),
  );
  assert.equal((await storedFiles()).length, length);
  await assert.rejects(driver.get(photoUrl), { status: 404 });
});

test('photos are cached privately, documents never, and neither can run as a page', async () => {
  const passenger = await createPassenger(server);
  const { photoUrl, documents } = await passenger.get(`/drivers/${driver.id}`);
  for (const [path, caching] of [
    [photoUrl, /^private, max-age/],
    [documents[0].fileUrl, /^private, no-store$/],
  ]) {
    const { headers } = await passenger.call('GET', path);
    assert.match(headers.get('cache-control'), caching);
    assert.equal(headers.get('vary'), 'Authorization');
    assert.equal(headers.get('x-content-type-options'), 'nosniff');
    assert.match(headers.get('content-security-policy'), /sandbox/);
  }
});
