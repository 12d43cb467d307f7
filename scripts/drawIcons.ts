// Draws the app's icons: three tiles and a tick. Run it after changing the drawing: npx tsx scripts/drawIcons.ts
import sharp from 'sharp';
import { palette } from '../app/src/constants/theme';

function tile(x: number, y: number, fill: string): string {
  return `<rect x="${x}" y="${y}" width="21" height="21" rx="3.5" fill="${fill}"/>`;
}

const MARK = `${tile(27.5, 27.5, palette.onAccent)}${tile(51.5, 27.5, palette.accentPale)}${tile(27.5, 51.5, palette.accentPale)}
  <path d="M54 62.5l5.5 5.5 10.5-12" fill="none" stroke="${palette.onAccent}" stroke-width="4.5" stroke-linecap="round" stroke-linejoin="round"/>`;

async function draw(file: string, size: number, viewBox: string, ground: string): Promise<void> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="${viewBox}">${ground}${MARK}</svg>`;
  await sharp(Buffer.from(svg)).png({ palette: true }).toFile(`app/${file}`);
}

const square = `<rect width="100" height="100" fill="${palette.accent}"/>`;
const rounded = `<rect x="12" y="12" width="76" height="76" rx="17" fill="${palette.accent}"/>`;
await draw('assets/icon.png', 1024, '12 12 76 76', square);
await draw('assets/mark.png', 1024, '-5 -5 110 110', '');
await draw('public/icon-192.png', 192, '12 12 76 76', rounded);
await draw('public/icon-512.png', 512, '0 0 100 100', square);
