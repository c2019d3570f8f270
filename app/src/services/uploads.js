import { t } from '@lingui/core/macro';
import { LIMITS } from '@private-driver/core/limits';
import { prepareFile } from './fileTransfer';
import { newClientKey } from './keys';
import { isPicture, pickFiles, unreadable } from './pickers';

async function readyToSend(asset) {
  return {
    name: asset.name ?? asset.fileName ?? t`Photo`,
    isPicture: isPicture(asset),
    clientKey: newClientKey(),
    file: await prepareFile(asset, isPicture(asset)),
  };
}

/** Lets the user pick up to `limit` files, and resolves to `{files}` ready to send or `{error}`. */
export async function chooseFiles(source, limit) {
  const { files: picked, error } = await pickFiles(source, limit);
  if (error) return { error };
  // A browser's picker takes no limit.
  if (picked.length > limit) {
    return { error: { code: 'too_many', message: t`There is room for only ${limit} more` } };
  }

  const files = [];
  try {
    // One at a time, so that memory holds a single decoded picture.
    for (const asset of picked) files.push(await readyToSend(asset));
  } catch {
    return unreadable();
  }
  if (!files.some(({ file }) => file.size > LIMITS.fileBytes)) return { files };
  const size = LIMITS.fileBytes / 1024 ** 2;
  return {
    error: { code: 'too_large', message: t`This file is too large. The limit is ${size} MB` },
  };
}
