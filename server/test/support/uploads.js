import { readFileSync } from 'node:fs';
import sharp from 'sharp';
import { writePaperPdf } from '../../src/demo/pictures/papers.js';

/** A plain picture, as a sharp pipeline that a test can add to. */
export const picture = (width = 64, height = 48, background = '#c9a84c') =>
  sharp({ create: { width, height, channels: 3, background } });

// Read from a file, since jest cannot load a module that awaits at its top level.
export const JPEG = readFileSync(new URL('plain.jpg', import.meta.url));
export const PDF = writePaperPdf('Test document');

/** A multipart form. Fields that are null or undefined are left out. */
export function form(bytes, fields = {}, name = 'upload') {
  const data = new FormData();
  for (const [field, value] of Object.entries(fields)) if (value) data.append(field, value);
  data.append('file', new Blob([bytes]), name);
  return data;
}

export const uploadDocument = (driver, fields, bytes = PDF) =>
  driver.post('/driver/documents', form(bytes, fields));
