// Joins three screenshots of e2e/demo.test.js into the README's picture. Run that journey first.
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const path = (name) => fileURLToPath(new URL(`../${name}`, import.meta.url));
const shots = ['route', 'quotes', 'table'].map((name) => path(`e2e/screenshots/demo-${name}.png`));

await sharp(shots, { join: { across: 3, shim: 48, background: '#00000000' } })
  .resize(1600)
  .png({ palette: true, dither: 0.5 })
  .toFile(path('docs/screens.png'));
