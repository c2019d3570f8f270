import { fileTypeFromBuffer } from 'file-type';
import sharp from 'sharp';
import { LIMITS, phrase } from '#core';
import { ApiError } from '../errors.js';
import { isCutShort, isPdf, isSignedEnvelope, needsPassword } from './pdf.js';

const PICTURES = ['jpeg', 'png', 'apng', 'webp', 'gif', 'avif', 'tiff'].map((to) => `image/${to}`);
/** The longest side, in pixels. The full size keeps the small print of a licence readable. */
const FULL_SIDE = 2400;
const SMALL_SIDE = 480;

// No picture is read twice, so the library's cache would only hold on to memory and documents.
sharp.cache(false);

const REFUSALS = {
  bytes: [
    413,
    'too_large',
    phrase('This file is too large. The limit is {size} MB', {
      size: LIMITS.fileBytes / 1024 ** 2,
    }),
  ],
  pixels: [
    413,
    'too_large',
    phrase('This file is too large. The limit is {size} megapixels', {
      size: LIMITS.imagePixels / 1e6,
    }),
  ],
  empty: [415, 'damaged_file', phrase('This file is empty')],
  damaged: [
    415,
    'damaged_file',
    phrase('This file is damaged or incomplete. Save it again and retry'),
  ],
  locked: [
    415,
    'locked_file',
    phrase('This PDF has a password. Upload a copy without one, or a photo of the document'),
  ],
  signed: [
    415,
    'signed_file',
    phrase(
      'This is a signed .p7m file. Upload the PDF that is inside it, or a photo of the document',
    ),
  ],
  pages: [
    415,
    'several_pages',
    phrase('This TIFF has several pages. Save them as one PDF, or upload each as a picture'),
  ],
};

const refusal = (status, code, words) => new ApiError(status, code, words, { file: words });
export const refusedFile = (reason) => refusal(...REFUSALS[reason]);

function wrongType(mime, pdf) {
  const problem = /^image\/hei[cf]/.test(mime)
    ? phrase('HEIC pictures are not accepted.')
    : phrase('Files of this type are not accepted.');
  const advice = pdf
    ? phrase('Choose a JPEG, PNG or WebP picture, or a PDF')
    : phrase('Choose a JPEG, PNG or WebP picture');
  return refusal(415, 'wrong_type', () => `${problem()} ${advice()}`);
}

/**
 * Judges an upload by its content and gives what to store: `{contentType, versions}`, with the
 * bytes of each size. A picture comes back upright, as JPEG, with no metadata.
 */
export async function prepareFile(bytes, { pdf = false } = {}) {
  if (!bytes.length) throw refusedFile('empty');
  if (pdf && isPdf(bytes)) return preparePdf(bytes);
  if (pdf && isSignedEnvelope(bytes)) throw refusedFile('signed');
  const { mime = '' } = (await fileTypeFromBuffer(bytes).catch(() => null)) ?? {};
  if (PICTURES.includes(mime)) return preparePicture(bytes);
  throw wrongType(mime, pdf);
}

async function preparePdf(bytes) {
  if (isCutShort(bytes)) throw refusedFile('damaged');
  if (await needsPassword(bytes)) throw refusedFile('locked');
  return { contentType: 'application/pdf', versions: { full: bytes } };
}

const shrink = (picture, side) =>
  picture.resize(side, side, { fit: 'inside', withoutEnlargement: true }).jpeg({ quality: 86 });

async function preparePicture(bytes) {
  try {
    // Some cameras write harmless oddities that the decoder warns about, hence `failOn`.
    const picture = sharp(bytes, { autoOrient: true, failOn: 'error', limitInputPixels: false });
    const { width, height, format, pages } = await picture.metadata();
    if (width * height > LIMITS.imagePixels) throw refusedFile('pixels');
    if (format === 'tiff' && pages > 1) throw refusedFile('pages');

    const full = await shrink(picture.flatten({ background: '#fff' }), FULL_SIDE).toBuffer();
    const small = await shrink(sharp(full), SMALL_SIDE).toBuffer();
    return { contentType: 'image/jpeg', versions: { full, small } };
  } catch (error) {
    throw error instanceof ApiError ? error : refusedFile('damaged');
  }
}
