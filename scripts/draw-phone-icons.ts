import { readFileSync } from 'node:fs';
import sharp, { type Sharp } from 'sharp';
import { packagePath } from '../src/server/paths.ts';

const COBALT = '#1b44a0';
const CLEAR = '#00000000';
const DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const IOS_ASSETS = packagePath('ios/App/App/Assets.xcassets');

const tile = readFileSync(packagePath('src/app/public/icon.svg'), 'utf8');
/** The speech bubble alone. The first two shapes are the tile's ground and corners. */
const bubble = tile.replace(/<rect[^>]*><path[^>]*>/, '');

function draw(svg: string, sidePx: number): Sharp {
  return sharp(Buffer.from(svg), { density: 1000 }).resize(sidePx);
}

async function centred(svg: string, sidePx: number, share: number, background = CLEAR): Promise<Sharp> {
  const input = await draw(svg, Math.round(sidePx * share)).toBuffer();
  return sharp({ create: { width: sidePx, height: sidePx, channels: 4, background } }).composite([{ input }]);
}

/** Android colours these itself, and reads only their outline. The star becomes a hole. */
function inWhite(viewBox: string): string {
  const shapes = bubble
    .replace(/<\/?svg[^>]*>/g, '')
    .replaceAll(COBALT, '#000')
    .replace(/#(?!000)\w{6}/g, '#fff');
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}"><mask id="m">${shapes}</mask>
    <rect width="96" height="96" fill="#fff" mask="url(#m)"/></svg>`;
}

function rounded(radius: number): string {
  return bubble.replace('<path', `<rect x="4" y="4" width="88" height="88" rx="${radius}" fill="${COBALT}"/><path`);
}

for (const [density, scale] of Object.entries(DENSITIES)) {
  // A launcher shows the middle two thirds of an adaptive icon.
  const pictures = {
    ic_launcher: draw(rounded(16), 48 * scale),
    ic_launcher_round: draw(rounded(44), 48 * scale),
    ic_launcher_foreground: await centred(bubble, 108 * scale, 2 / 3),
    ic_launcher_monochrome: await centred(inWhite('0 0 96 96'), 108 * scale, 2 / 3),
    ic_notification: draw(inWhite('16 15 64 64'), 24 * scale),
  };
  for (const [name, picture] of Object.entries(pictures))
    await picture.toFile(packagePath(`android/app/src/main/res/mipmap-${density}/${name}.png`));
}

// The App Store refuses an icon with an alpha channel.
await draw(tile, 1024).removeAlpha().toFile(`${IOS_ASSETS}/AppIcon.appiconset/AppIcon-512@2x.png`);
await (await centred(bubble, 2048, 0.22, COBALT)).toFile(`${IOS_ASSETS}/Splash.imageset/splash.png`);
