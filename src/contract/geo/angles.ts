const NUMBER = String.raw`\d+(?:\.\d+)?`;
const ANGLE = new RegExp(
  String.raw`^(?:([NSEW]) ?)?([+-])?(\d*\.?\d+(?:E[+-]\d+)?)(?: ?[°: ] ?(?:(${NUMBER})(?: ?[': ] ?(?:(${NUMBER}) ?"?)?)?)?)? ?([NSEW])?$`,
);

export type Axis = 'latitude' | 'longitude';

export interface Angle {
  degrees: number;
  /** Known where it carries a compass letter. */
  axis: Axis | undefined;
}

/** Spells the marks one way, however a keyboard, a word processor or a web page wrote them. */
export function tidyAngles(text: string): string {
  return text
    .replace(/[º˚]/g, '°')
    .replace(/[′’‘´`]/g, "'")
    .replace(/[″”“]|''/g, '"')
    .normalize('NFKC')
    .toUpperCase()
    .replace(/\p{Cf}/gu, '')
    .replace(/[−–‐‑]/g, '-')
    .replace(/\s+/g, ' ')
    .replace(/ ?DEG(?:REES)?\b|(?<=\d)O(?=\d)/g, '°')
    .replace(/NORTH|SOUTH|EAST|WEST/g, (side) => side.charAt(0))
    .trim();
}

/** Takes tidied text. The letter O is refused: it is east in German and Dutch, and west in French and Portuguese. */
export function parseAngle(text: string): Angle | undefined {
  const [, before, sign, whole, minutes, seconds, after] = ANGLE.exec(text.trim().replaceAll(',', '.')) ?? [];
  if (!whole || (before && after)) return undefined;
  const parts = [whole, minutes, seconds].flatMap((part) => (part ? Number(part) : []));
  if (!parts.slice(0, -1).every(Number.isInteger) || parts.slice(1).some((part) => part >= 60)) return undefined;
  const size = parts.reduce((sum, part, index) => sum + part / 60 ** index, 0);
  const letter = before ?? after;
  return {
    degrees: size > 0 && (sign === '-' || letter === 'S' || letter === 'W') ? -size : size,
    axis: letter ? ('NS'.includes(letter) ? 'latitude' : 'longitude') : undefined,
  };
}
