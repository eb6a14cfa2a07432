// The library reads nearly anything as hours, often not as its writer meant. These rules come before it.

/** The library would work these out for the device's zone, or fall back on 06:00 and 18:00. */
const SUN = /sunrise|sunset|dawn|dusk/i;
const REMARK = /"[^"]*"/g;
const TIME = String.raw`(\d\d?(?:[:.h]\d\d|h)?)\s*(?:([ap])\.?m\b\.?)?`;
const RANGE = new RegExp(String.raw`(?<![\d:.])${TIME}\s*(?:[-–—]|to|till?|until)\s*${TIME}(?![\d:])`, 'gi');
/** "Dec 24-26" and "week 1-9" are no times. */
const DATES =
  /\b(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec|week)\s*\d\d?(?:-\d\d?)?(?![\d:.]|\s*[ap]m)|\[.*?\]/gi;
const DAY = String.raw`(?:mon|tues?|wed(?:nes)?|thu(?:rs?)?|fri|sat(?:ur)?|sun|mo|tu|we|th|fr|sa|su)(?:days?)?\b`;
const CLOSED_AT_END = new RegExp(
  String.raw`(?<=\d|[ap]m|daily)[\s,;.(]+(?:closed|except)(?: on)?:? (${DAY}(?:\s*(?:[-,&]|and)\s*${DAY})*)[.)]*$`,
  'i',
);
const ALWAYS_CLOSED = /^(?:Mo-Su |24\/7 )?(?:off|closed)\b\s*$/i;

/** Only for putting times in order: 9:30 is 9.3. */
const hourIn = (time: string): number => Number.parseFloat(time.replace(/[:h]/, '.'));

/** Whether a range could as well be on the twelve-hour clock, where it would mean other hours. */
function isAmbiguous([, start = '', startHalf, end = '', endHalf]: RegExpMatchArray, hasLateHour: boolean): boolean {
  const [from, to] = [hourIn(start), hourIn(end)];
  if ((startHalf && endHalf) || from >= 13 || to >= 13 || from < 1) return false;
  // "9-5pm" can only start in the morning. "7-11pm" need not, and "6-2am" cannot.
  if (endHalf) return /a/i.test(endHalf) ? from > to % 12 : from % 12 < to % 12 || from >= 12;
  if (startHalf) return true;
  if (end.startsWith('0')) return false;
  return to <= from || (from < 7 && !start.startsWith('0') && !hasLateHour);
}

/** The text to give the library, or undefined where any reading would be a guess. */
export function readableHours(typed: string): string | undefined {
  const bare = typed.replace(REMARK, '').replace(DATES, '');
  // "Mo off" says nothing of the other days.
  if (SUN.test(bare) || !(/\d/.test(bare) || ALWAYS_CLOSED.test(bare))) return undefined;
  const ranges = [...bare.matchAll(RANGE)];
  const hasLateHour = ranges.some(([, , , end = '']) => hourIn(end) >= 13);
  if (ranges.some((range) => isAmbiguous(range, hasLateHour))) return undefined;
  return typed.replace(CLOSED_AT_END, (_, days: string) => `; ${days.replace(/\s*(?:&|and)\s*/gi, ',')} off`);
}

const PLAIN_RANGE = /"[^"]*"|(\d\d:\d\d)-(\d\d):(\d\d)/g;
/** Marks the ranges of `afterMidnight` that count. */
export const TAIL_START_MINUTES = 1;

/**
 * In the syntax, Saturday's rule wipes out the end of Friday's night. So hours in the library's tidy form are split in
 * two: each day until midnight, and what follows midnight, written under the day on which that night began.
 */
export function splitAtMidnight(tidy: string): { untilMidnight: string; afterMidnight: string } | undefined {
  function rewrite(change: (range: string, from: string, tailEnd: string | undefined) => string): string {
    return tidy.replace(PLAIN_RANGE, (range, from: string | undefined, hour: string, minute: string) => {
      if (!from) return range;
      const end = `${String(Number(hour) % 24).padStart(2, '0')}:${minute}`;
      const passes = (Number(hour) >= 24 || end <= from) && end > '00:01';
      return change(range, from, passes ? end : undefined);
    });
  }
  const untilMidnight = rewrite((range, from, tailEnd) => (tailEnd ? `${from}-24:00` : range));
  if (untilMidnight === tidy) return undefined;
  // A day with no late night keeps a token range, so that its rule still overrides those before it.
  const afterMidnight = rewrite((_range, _from, tailEnd) => (tailEnd ? `00:01-${tailEnd}` : '23:58-23:59'));
  return { untilMidnight, afterMidnight };
}
