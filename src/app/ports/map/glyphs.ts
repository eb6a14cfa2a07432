import TinySdf from '@mapbox/tiny-sdf';
import { memoize } from 'es-toolkit';
import Pbf from 'pbf';

const FONT_PIXELS = 24;
/** The format measures a glyph's top from a line this far above the baseline. */
const ASCENT_PIXELS = 26;
const RANGE = 256;
const IDEOGRAPHS = { from: 0x3400, to: 0xd7ff };
// untranslated: names of fonts
const FAMILY = '"Figtree Variable", system-ui, sans-serif';

const penFor = memoize(
  (font: string) =>
    new TinySdf({ fontSize: FONT_PIXELS, fontFamily: FAMILY, fontWeight: font.includes('bold') ? '700' : '500' }),
);

/**
 * 256 characters as the distance fields that vector maps draw labels with. The device's own fonts
 * draw them, so every script that it can show works, with nothing to download.
 */
export async function drawGlyphs(font: string, first: number, ideographs: string): Promise<ArrayBuffer> {
  const characters = Array.from({ length: RANGE }, (_, index) => String.fromCharCode(first + index)).filter(
    (each) => /\P{C}/u.test(each) && (first < IDEOGRAPHS.from || first > IDEOGRAPHS.to || ideographs.includes(each)),
  );
  await document.fonts.load(`${FONT_PIXELS}px ${FAMILY}`, characters.join('')).catch(() => undefined);

  function writeGlyph(character: string, pbf: Pbf): void {
    const { data, glyphWidth, glyphHeight, glyphLeft, glyphTop, glyphAdvance } = penFor(font).draw(character);
    pbf.writeVarintField(1, character.charCodeAt(0));
    if (glyphWidth > 0 && glyphHeight > 0) pbf.writeBytesField(2, new Uint8Array(data.buffer));
    pbf.writeVarintField(3, glyphWidth);
    pbf.writeVarintField(4, glyphHeight);
    pbf.writeSVarintField(5, glyphLeft);
    pbf.writeSVarintField(6, glyphTop - ASCENT_PIXELS);
    pbf.writeVarintField(7, Math.round(glyphAdvance));
  }

  const pbf = new Pbf();
  pbf.writeMessage(1, (all: string[]) => all.map((each) => pbf.writeMessage(3, writeGlyph, each)), characters);
  return pbf.finish().slice().buffer;
}
