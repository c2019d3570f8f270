import { PDF, picture } from '../../server/test/support/uploads.js';
import { tap } from './journey.js';

export const pdfFile = (buffer = PDF) => ({
  name: 'scan.pdf',
  mimeType: 'application/pdf',
  buffer,
});

export const photoFile = async (colour) => ({
  name: 'photo.jpg',
  mimeType: 'image/jpeg',
  buffer: await picture(900, 600, colour).jpeg().toBuffer(),
});

/** Taps the button that opens the browser's file chooser, and picks these files in it. */
export async function pick(page, button, ...files) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(page, button)]);
  await chooser.setFiles(files);
}
