/** Readers accept a byte order mark and blank lines before the header. */
export const isPdf = (bytes) =>
  /^(\xEF\xBB\xBF)?[\s\0]*%PDF/.test(bytes.toString('latin1', 0, 1024));

/** A PDF can hold several end marks, so one that is cut short may have one, with objects after it. */
export function isCutShort(bytes) {
  const end = bytes.lastIndexOf('%%EOF');
  return end < 0 || bytes.includes(' obj', end);
}

/** Insurers often encrypt a PDF only to forbid editing, and such a one opens without a password. */
export async function needsPassword(bytes) {
  if (!bytes.includes('/Encrypt')) return false;
  const { getResolvedPDFJS } = await import('unpdf');
  const { getDocument } = await getResolvedPDFJS();
  const reading = getDocument({
    data: new Uint8Array(bytes),
    isEvalSupported: false,
    verbosity: 0,
  });
  try {
    await reading.promise;
    return false;
  } catch {
    return true;
  } finally {
    await reading.destroy();
  }
}

const SIGNED_DATA = Buffer.from('06092a864886f70d010702', 'hex');

/** Whether a file is a .p7m envelope, as Italian offices sign them: binary, or in base64. */
export function isSignedEnvelope(bytes) {
  const start = bytes.subarray(0, 128);
  const decoded = Buffer.from(start.toString('latin1').replace(/-----.+?-----/, ''), 'base64');
  return [start, decoded].some((form) => form[0] === 0x30 && form.includes(SIGNED_DATA));
}
