import { fold, withoutInvisibles } from '../../../contract/values/text.ts';

const setOf = (words: string): ReadonlySet<string> => new Set(words.trim().split(/\s+/));

/** What follows one of these is somebody's name. */
const ADDRESSES = setOf(`
  mr mrs ms miss mx dr doctor prof professor sir madam hi hello hey dear bye
  sr sra senhor senhora dona senor senora ola hola herr frau hallo liebe lieber monsieur madame bonjour signor signora ciao`);
/** What comes before one of these is somebody's name. */
const DOINGS = setOf('should asked asks said says told wants wanted likes prefers');
/** Names and nicknames that are everyday words too, and the small words inside names. */
const EVERYDAY = setOf(`
  will mark bill may rose pat sue rob art max chance grace hope joy faith dawn eve sky sunny summer autumn winter rain
  river lake brook cliff dale glen heath forest reed ash amber ruby pearl jade crystal ginger olive basil sage honey
  cherry holly ivy lily daisy iris violet hazel berry penny rich frank grant miles chase drew wade lane page ray
  jack chip guy bob buck bud earl king major norm nick don gene sandy rocky rusty misty harmony melody destiny
  long short young green white black brown grey gray price day hill wood north south east west best cook church
  happy little big good just lost solo travel traveller traveler tourist visitor guest backpacker family city
  the and from with van von der den del los las dos das
  sol luz mar paz rosa flor aurora clara branca blanca nova ernst`);
const MONTHS = setOf('april may june august');
/** A street, church or square that is named after a namesake. */
const BEFORE_PLACE = setOf('rua avenida praca largo ponte calle plaza rue via piazza saint st san santa santo sao');
const AFTER_PLACE = setOf('street road avenue square park bridge station market beach museum strasse platz');
const WITHOUT_SPACES = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Hangul}\p{sc=Thai}]{2,}/gu;

interface Word {
  typed: string;
  folded: string;
  /** The spaces and punctuation ahead of it. */
  gap: string;
}

function wordsOf(text: string): Word[] {
  const found = withoutInvisibles(text).matchAll(/([^\p{L}\p{M}\p{N}]*)([\p{L}\p{M}\p{N}]+|$)/gu);
  return Array.from(found, ([, gap = '', typed = '']) => ({ typed, folded: fold(typed), gap }));
}

const isCapitalised = ({ typed }: Word): boolean => /^\p{Lu}/u.test(typed);

/** In "Where You Will Find Taxis", a capital says nothing. */
function isTitleCase(words: Word[]): boolean {
  const long = words.filter(({ typed }) => typed.length > 3);
  return long.length > 2 && long.every(isCapitalised);
}

/** Whether a word that is part of the traveller's name stands for a person here. */
function isAboutPerson(
  word: Word,
  before: Word | undefined,
  after: Word | undefined,
  { isFirstName, isInTitle }: { isFirstName: boolean; isInTitle: boolean },
): boolean {
  const { folded, gap } = word;
  if (before && ADDRESSES.has(before.folded) && (!/[!?]/.test(gap) || !EVERYDAY.has(folded))) return true;
  const startsSentence = !before || /[.!?:\n]/.test(gap);
  const isSetOff = (startsSentence || gap.includes(',')) && (!after?.typed || /[,.!?]/.test(after.gap));
  const isOwner = after?.folded === 's' && /^['’]$/.test(after.gap);
  const isDoer = after?.gap === ' ' && DOINGS.has(after.folded);
  const hasCapital = isCapitalised(word);
  if (hasCapital && (isSetOff || isDoer)) return true;
  const isPlace = BEFORE_PLACE.has(before?.folded ?? '') || (after?.gap === ' ' && AFTER_PLACE.has(after.folded));
  if (isPlace || MONTHS.has(folded)) return false;
  if (hasCapital && (isOwner || !(startsSentence || isInTitle))) return true;
  return (hasCapital || isFirstName) && folded.length > 2 && !EVERYDAY.has(folded);
}

/**
 * The words with which a tip names the traveller, if it does. "You will" names nobody called Will, and "the baker"
 * nobody called Baker. Nor does the name of the city, which every tip may use.
 */
export function findName(text: string, travellerName: string, cityName: string): string | undefined {
  const unspaced = travellerName.match(WITHOUT_SPACES)?.find((part) => text.includes(part) && !cityName.includes(part));
  if (unspaced) return unspaced;
  const whole = fold(travellerName);
  if (whole.includes(' ') && ` ${fold(text)} `.includes(` ${whole} `)) return travellerName;

  const city = fold(cityName).split(' ');
  const parts = wordsOf(travellerName)
    .map(({ folded }) => folded)
    .filter((part) => /\p{L}.*\p{L}/u.test(part) && !ADDRESSES.has(part));
  const words = wordsOf(text);
  const isInTitle = isTitleCase(words);
  const telling = parts.filter((part) => !city.includes(part));
  return words.find(
    (word, index) =>
      telling.includes(word.folded) &&
      isAboutPerson(word, words[index - 1], words[index + 1], { isFirstName: word.folded === parts[0], isInTitle }),
  )?.typed;
}
