// Draws the app's icons from app/assets/mark.svg.
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const asset = (name) => fileURLToPath(new URL(`../app/assets/${name}`, import.meta.url));
const PAGE = '#0A0A0F';
const CLEAR = '#00000000';

for (const [name, size, markSize, background] of [
  ['icon.png', 1024, 680, PAGE],
  ['adaptive-icon.png', 1024, 520, CLEAR],
  ['mark.png', 512, 512, CLEAR],
  ['favicon.png', 96, 80, PAGE],
  // Android draws only the shape of a notification's icon.
  ['notification-icon.png', 96, 88, CLEAR],
  ['../public/icons/192.png', 192, 120, PAGE],
  ['../public/icons/512.png', 512, 320, PAGE],
]) {
  const input = await sharp(asset('mark.svg'), { density: 200 }).resize(markSize).toBuffer();
  await sharp({ create: { width: size, height: size, channels: 4, background } })
    .composite([{ input }])
    .png({ palette: true })
    .toFile(asset(name));
}
