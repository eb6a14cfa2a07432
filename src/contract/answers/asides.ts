// untranslated file: the English that answers listen for, which is never shown

import { saysNothing } from './everyday.ts';

// Words such as "child", "not", "help" and "out" are what a call for help is made of, so they are never ignored by
// themselves. These are the everyday phrases that hold them. Each is replaced by plain words, or by none.

const CHILD = 'kids?|child(?:ren)?|toddlers?|bab(?:y|ies)|sons?|daughters?|little ones?|teenagers?|\\w+ years? olds?';
const ADULT =
  'wife|husband|partner|(?:girl|boy)?friends?|fiancee?|family|parents|mum|mom|mother|dad|father|sister|brother|grand(?:ma|pa|mother|father|parents)|nephews?|nieces?|cousins?|aunt|uncle|colleagues?|people|adults|guests';
const PEOPLE = `(?:(?:my|our|the|a|some|one of (?:my|our)) )?(?:(?:\\d+|two|three|four|five|six|young|small|little|elderly) )*(?:${CHILD}|${ADULT})`;
const THEY = `(?:${PEOPLE}|he|she|they|one of us)`;
const APPETITE = 'hungry|starving|famished|peckish|thirsty|bored|vegan|vegetarian|pescatarian|coeliac|celiac';
/** What a companion may be said to do or be. */
const WISHES = [
  'and (?:i|me)\\b',
  '(?:both )?(?:would (?:like|love)|wants?|loves?|likes?|fanc(?:y|ies)|prefers?)\\b',
  // What another person needs is usually care, unless it is for sale.
  'needs? (?:to buy|an? new|new|(?:a|the) (?:toilet|loo|restroom|haircut))\\b',
  `(?:is|are) (?:an? |all |both |very |getting )*(?:${APPETITE}|craving|looking for|visiting|keen)\\b`,
  '(?:is|are) (?:\\w+ )?(?:allergic|intolerant)|(?:has|have) an? (?:\\w+ ){1,2}(?:allergy|intolerance)',
  '(?:doesnt|dont|does not|do not|cant|cannot) (?:eat|like|stand(?! up))\\b|hates?\\b',
  '(?:uses?|is in) a wheelchair',
].join('|');

/** To lack one of these is trouble, however lightly it is put. */
const NOT_VITAL = '(?! (?:\\w+ )?(?:water|food|way)\\b)';
const MISHAP = /\b(broke|lost) (my|our) (?=(\w+))/g;

const ASIDES: [phrase: string, meant?: string][] = [
  [
    'really|actually|please|(?:never )?been(?= (?:told|looking|wanting|craving|trying to find|recommended|to|here before)\\b)',
  ],
  ['(?:got|get|getting) off(?= (?:the|a|at|our|my)\\b)', 'arrived at'],
  [`(?:we are|were|there are) ${PEOPLE}(?: and ${PEOPLE})?(?= \\||$)`],
  [
    '(?:can|could|would|will) (?:you|someone|anyone|somebody) (?:possibly |kindly )?help(?: (?:me|us))?(?: out)?',
    'can you',
  ],
  ['(?:you (?:can|could|might)|able to) help(?: (?:me|us))?|help(?: (?:me|us))?(?: to)?(?= (?:find|choose|pick))'],
  [
    '(?:thanks?(?: you)?(?: \\w+){0,3} for (?:your|the|any)|any|appreciate (?:your|any|the)) help|(?:thanks?(?: you)?(?: \\w+){0,2}) in advance',
  ],
  [
    '(?:does|do|can|could) (?:anyone|anybody|someone|somebody)(?= know| recommend| suggest| tell| have| point)',
    'can you',
  ],
  [
    'excuse me|(?:bother|trouble|disturb) you|(?:if its )?not too much trouble|no (?:rush|hurry|worries|problem)|quick question',
  ],
  [
    '(?:wouldnt|would not|dont|do not|would you|do you) mind|(?:doesnt|does not) matter|dont care|(?:not|isnt) (?:an emergency|urgent|fussy|picky)',
  ],
  ['(?:dont know|do not know|not sure|no idea)(?= (?:where to|what to|which|the (?:area|city|town)))|dont suppose'],
  [
    `(?:(?:cant|cannot|couldnt) find(?= (?:an?|any) )|(?:dying|desperate) for)${NOT_VITAL}|could (?:murder|kill for|do with)|feel(?:ing)? like(?! i)`,
    'need',
  ],
  [
    `(?:(?:run|ran|running|almost|nearly|im|am|were|are|all) out of(?! (?:the|a|it|my|our)\\b)|(?:running )?low on)${NOT_VITAL}|forgot(?:ten)?(?: to \\w+)? (?:my|our)`,
    'need',
  ],
  [`(?:(?:have|got|with) no|(?:dont|do not) have(?: any)?)${NOT_VITAL}`],
  ['do (?:my |our |some |the )?(laundry|washing|shopping)', 'get $1'],
  ['(?:five|ten|fifteen|twenty|thirty) (?:minutes?|mins?)'],
  [
    '(?<=\\b(?:cash|money|check|checking|find|hang|chill|try|take|day|evening) )out(?! of)|(?<=\\b(?:go|going|head) )out(?= (?:for|to|tonight|on|this|dancing)\\b|$)',
  ],
  [
    '(?<=\\b(?:sit|slow) )down|(?<=\\b(?:far|minutes?|mins?|walk|m|km) )away|(?:not|isnt|arent) (?:too |very |that |so )?(?:far|long)(?: away)?',
  ],
  [
    '(?<=\\b(?:do|are|will|would|can|does) )they|(?:quick|fast|hot|cold|warm|killer)(?= (?:coffee|beer|drink|meal|lunch|dinner|breakfast|snack|jacket|coat|view|soup|stop))',
  ],
  [
    'to die for|(?:run|play)(?= around)|drop dead|dead(?= cheap| easy)|wood fired?|(?:a bit |so |really |very )?tired(?! of)|(?<=\\bthe )weather(?= is)',
  ],
  [
    '(?:within|under|less than) \\d+ ?(?:m|km|metres|meters|miles?|blocks?)|(?<=\\b(?:for|of) )(?:\\d\\d?|seven|eight|ten)(?: of us| persons?)?(?= \\||$| (?:and|looking|at|near|on|in|tonight|tomorrow|please|nights?|days?))',
  ],
  [
    '(?:by|along|near|overlooking|(?<=views? )(?:of|over)) the (?:river|sea|lake|harbou?r|coast|waterfront)|riverside|waterfront',
    'waterside',
  ],
  [`${THEY} and (?:i|me)|(?:me|myself) and ${PEOPLE}|(?:we|i) and ${PEOPLE}`, 'we'],
  [`${THEY}(?= (?:${WISHES}))|(?:shes|hes|theyre)(?= (?:\\w+ )?(?:${APPETITE}|allergic))`, 'we'],
  [
    `(?<!\\b(?:look|looking|search|searching|seeking)(?: \\w+){0,2} )(?:for|with|take|taking|bring|treat|of) ${PEOPLE}(?:s| and ${PEOPLE})?(?! (?:food|formula|changing))`,
  ],
];
const PATTERNS = ASIDES.map(([phrase, meant = '']) => ({ pattern: new RegExp(`\\b(?:${phrase})\\b`, 'g'), meant }));
const FOR_CHILDREN = new RegExp(`\\b(?:for|with|take|taking|bring) (?:\\w+ ){0,3}?(?:${CHILD})\\b`);

/** Only a thing with a name of its own is harmless to lose or break. "My foot" and "my little one" are made of fillers. */
function withoutMishaps(text: string): string {
  return text.replace(MISHAP, (all, verb: string, whose: string, thing: string) => {
    if (saysNothing(thing) || thing.startsWith('passport')) return all;
    return verb === 'lost' ? `mislaid ${whose} ` : 'need ';
  });
}

export function withoutAsides(text: string): { rest: string; isForChildren: boolean } {
  const rest = PATTERNS.reduce(
    (each, { pattern, meant }) => each.replace(pattern, meant).replace(/ +/g, ' '),
    withoutMishaps(text),
  );
  return { rest: rest.trim(), isForChildren: FOR_CHILDREN.test(text) };
}
