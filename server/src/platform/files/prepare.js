import { fileTypeFromBuffer } from 'file-type';
import sharp from 'sharp';
import { LIMITS } from '#core';
import { ApiError } from '../errors.js';

const PDF = 'application/pdf';
const PICTURES = ['jpeg', 'png', 'apng', 'webp', 'gif', 'avif', 'tiff'].map((to) => `image/${to}`);
/** The longest side, in pixels. The full size keeps the small print of a licence readable. */
const FULL_SIDE = 2400;
const SMALL_SIDE = 480;

// No picture is read twice, so the library's cache would only hold on to memory and documents.
sharp.cache(false);

const refusal = (status, code, message) => new ApiError(status, code, message, { file: message });
export const tooLarge = (limit) =>
  refusal(413, 'too_large', `This file is too large. The limit is ${limit}`);
const damaged = () =>
  refusal(415, 'damaged_file', 'This file is damaged or incomplete. Save it again and retry');

/**
 * Judges an upload by its content and gives what to store: `{contentType, versions}`, with the
 * bytes of each size. A picture comes back upright, as JPEG, with no metadata.
 */
export async function prepareFile(bytes, { pdf = false } = {}) {
  if (!bytes.length) throw refusal(415, 'damaged_file', 'This file is empty');
  const { mime = '' } = (await fileTypeFromBuffer(bytes).catch(() => null)) ?? {};
  if (PICTURES.includes(mime)) return preparePicture(bytes);
  if (pdf && mime === PDF) return preparePdf(bytes);

  const choose = `Choose a JPEG, PNG or WebP picture${pdf ? ', or a PDF' : ''}`;
  const problem = /^image\/hei[cf]/.test(mime) ? 'HEIC pictures' : 'Files of this type';
  throw refusal(415, 'wrong_type', `${problem} are not accepted. ${choose}`);
}

function preparePdf(bytes) {
  // A PDF can hold several end marks, so one that is cut short may have one, with objects after it.
  const end = bytes.lastIndexOf('%%EOF');
  if (end < 0 || bytes.includes(' obj', end)) throw damaged();
  return { contentType: PDF, versions: { full: bytes } };
}

const shrink = (picture, side) =>
  picture.resize(side, side, { fit: 'inside', withoutEnlargement: true }).jpeg({ quality: 86 });

async function preparePicture(bytes) {
  try {
    // Some cameras write harmless oddities that the decoder warns about, hence `failOn`.
    const picture = sharp(bytes, { autoOrient: true, failOn: 'error', limitInputPixels: false });
    const { width, height } = await picture.metadata();
    if (width * height > LIMITS.imagePixels)
      throw tooLarge(`${LIMITS.imagePixels / 1e6} megapixels`);

    const full = await shrink(picture.flatten({ background: '#fff' }), FULL_SIDE).toBuffer();
    const small = await shrink(sharp(full), SMALL_SIDE).toBuffer();
    return { contentType: 'image/jpeg', versions: { full, small } };
  } catch (error) {
    throw error instanceof ApiError ? error : damaged();
  }
}
