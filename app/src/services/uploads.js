import { LIMITS } from '@private-driver/core/limits';
import { prepareFile } from './fileTransfer';
import { pickFiles, UNREADABLE } from './pickers';

const SIZE_LIMIT = `${LIMITS.fileBytes / 1024 ** 2} MB`;

const TOO_LARGE = {
  code: 'too_large',
  message: `This file is too large. The limit is ${SIZE_LIMIT}`,
};

/** Lets the user pick up to `limit` files, and resolves to `{files}` ready to send or `{error}`. */
export async function chooseFiles(source, limit) {
  const { files: picked, error } = await pickFiles(source, limit);
  if (error) return { error };
  // A browser's picker takes no limit.
  if (picked.length > limit) {
    return { error: { code: 'too_many', message: `There is room for only ${limit} more` } };
  }

  const files = [];
  try {
    // One at a time, so that memory holds a single decoded picture.
    for (const asset of picked) {
      files.push({ name: asset.name ?? asset.fileName ?? 'Photo', file: await prepareFile(asset) });
    }
  } catch {
    return { error: UNREADABLE };
  }
  return files.some(({ file }) => file.size > LIMITS.fileBytes) ? { error: TOO_LARGE } : { files };
}
