// Draws the app's icon, splash and favicon into assets/. Run it after changing the mark.
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { PALETTES } from '../constants/colors.js';
import { ROOT } from './support/run.js';

const { light, dark } = PALETTES;
const ASSETS = path.join(ROOT, 'assets');

const starPoints = Array.from({ length: 10 }, (_, corner) => {
  const radius = corner % 2 ? 9.5 : 21;
  const angle = (corner * Math.PI) / 5;
  return `${radius * Math.sin(angle)},${12 - radius * Math.cos(angle)}`;
}).join(' ');

/** A star that wears a mortarboard, in a box of 100 around the origin. */
const mark = (cap, star) => `
  <g stroke-linejoin="round" stroke-linecap="round">
    <polygon points="${starPoints}" fill="${star}" stroke="${star}" stroke-width="4"/>
    <path d="M0-34 31-22 0-10-31-22Z" fill="${cap}" stroke="${cap}" stroke-width="4" transform="translate(0 -4)"/>
    <path d="M30-26V-9" stroke="${cap}" stroke-width="3"/>
    <circle cx="30" cy="-7" r="3.2" fill="${cap}"/>
  </g>`;

function draw(
  name,
  { size, scale, ground, corner = 0, cap = light.onBrand, star = dark.star }
) {
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" viewBox="-50 -50 100 100" width="${size}" height="${size}">
      <rect x="-50" y="-50" width="100" height="100" rx="${corner}" fill="${ground ?? 'none'}"/>
      <g transform="scale(${scale}) translate(0 4)">${mark(cap, star)}</g>
    </svg>`;
  return sharp(Buffer.from(svg))
    .png({ palette: true })
    .toFile(path.join(ASSETS, `${name}.png`));
}

await mkdir(ASSETS, { recursive: true });
await Promise.all([
  draw('icon', { size: 1024, scale: 0.92, ground: light.brand }),
  // Android may crop all but the middle three fifths.
  draw('adaptive-icon', { size: 1024, scale: 0.62 }),
  draw('monochrome-icon', { size: 1024, scale: 0.62, star: light.onBrand }),
  draw('notification-icon', { size: 96, scale: 1.25, star: light.onBrand }),
  draw('splash', { size: 512, scale: 0.92 }),
  draw('logo', { size: 192, scale: 0.92, ground: light.brand, corner: 22 }),
]);
