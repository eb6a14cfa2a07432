import { fold } from '../values/text.ts';

const setOf = (words: string): ReadonlySet<string> => new Set(words.trim().split(/\s+/));

/**
 * Words that say nothing of what is wanted, and cannot tell of trouble. A word that is missing here costs only an offer
 * of help. So other people, negations, haste and how one feels stay out, and count only within the phrases of asides.ts.
 */
const FILLERS = setOf(`
  a an the this that thats these those some any anything something somewhere anywhere someplace everything one ones
  other another each every all both either more much most many few several couple bit lot little half two three four
  five six i im id ive ill me my mine myself we were wed weve us our ourselves you your youd youre u it its them is
  are am was be do does did doing done can could would will should shall may might must have has had having got get
  gets getting go goes going take takes make let lets give show tell know think say use what whats where wheres which
  when whens how hows who whos there theres here to of for in on at by from with about into up over as and or but so
  if then than too also just only while whether though although because since per plus like such via yes yeah ok okay
  hi hello hey hiya dear please pls plz thanks thank thx cheers kindly sorry um hmm oh well btw anyway appreciate
  appreciated grateful regards wonder wondering wondered curious happen chance perhaps maybe possible possibly ideally
  preferably prefer rather actually really very quite pretty super definitely probably basically honestly even need
  needs needed want wants wanted wanna gotta love fancy craving crave keen interested mood hope hoping hoped plan
  planning planned thinking try trying looking look find finding search searching seeking locate located location
  recommend recommended recommendation recommendations suggest suggestion suggestions idea ideas option options choice
  list tip advice advise point direct info information ask asking question able available worth buy buying purchase
  sell sells selling grab pick serve serves serving served offer offers see seeing watch catch rent hire sit relax
  unwind chill enjoy spend celebrate treat meet wander browse stroll check sample taste fix fixed repair repaired
  replace work works start head read send store leave fill pack bring good great better nice lovely decent fresh new
  old small big proper real simple light hearty full easy convenient handy beautiful cool fun interesting tasty
  delicious yummy strong special different pleasant comfortable relaxed relaxing local locals traditional typical
  authentic famous favourite favorite friendly main central reliable breathtaking gorgeous stunning amazing awesome
  fantastic incredible excellent perfect superb charming wonderful sunny place places spot spots shop shops stores
  joint joints venue area town city centre center downtown neighbourhood neighborhood way kind sort type style thing
  things stuff scene pair piece near nearby nearest nearer close closest closer around round next far distance walking
  walk within directions direction address number website foot open opens opened opening closed closes closing hours
  hour time times still now right currently moment today soon later morning afternoon evening night nights day days
  week late early first last until till after before during once again minutes minute mins min oclock home back
  arrived arrive arriving landed visiting staying trip holiday vacation tourist tourists visitor visitors travelling
  traveling date group party long whole finished else instead fine towards toward along across between somehow
  sometime usually normally always often soonest earliest latest yesterday weekday year month weekends afterwards
  beforehand already yet ever selection range value visit explore discover experience learn practise practice study
  write carry collect return finish begin share choose expect guess suppose imagine believe hear heard told said seem
  sound mean mention happy glad perfectly absolutely totally truly especially particularly mostly mainly simply
  exactly roughly approximately short large huge tiny regular usual normal basic extra spare same similar certain
  particular specific suitable ideal unique unusual quirky cute stylish elegant smart chic rustic savoury crispy juicy
  healthy refreshing genuine known renowned iconic legendary neat fab suit fit inside mislaid timer availability
  overnight part
`);

/** As harmless, but they may be the subject of a guide or a part of a name. */
const TOPICS = setOf(`
  ticket table seat menu dish cup glass slice plate bowl bottle flight plane journey commute boarding pass map
  apartment flat airbnb rental car bag conference meeting wedding class guide guided photo picture football match game
  sport music live design english language pay price cost fee bill card change entry entrance appointment booking book
  reserve order service quality ride drive cook wear laptop plug socket birthday anniversary honeymoon business summer
  winter season vintage historic historical cultural natural sweet modern classic hidden secret district quarter
  corner square block street charge route
`);

/** "Celebrating" and "checked" count as their plain forms do. */
function isAmong(words: ReadonlySet<string>, word: string): boolean {
  const root = word.replace(/(?<=...)(?:s|(?<=ss|ch|sh)es|ed|ing)$/, '');
  return words.has(word) || words.has(root) || (!word.endsWith('s') && root !== word && words.has(`${root}e`));
}

export const saysNothing = (word: string): boolean => isAmong(FILLERS, word);
export const isTopic = (word: string): boolean => isAmong(TOPICS, word);

/** The question is plainly after a place. */
export const SEEKING =
  /\b(?:wheres?|near\w*|closest|close (?:to|by)|around here|(?:some|any)where|places? (?:to|for|that)|open|opening|directions?|how far|get to|take me|way to|looking for|find|recommend\w*|suggest\w*|(?:is|are) there|can (?:i|we) (?:buy|get|have|rent|hire)|when does|what time does|address)\b/;

/** It asks for something, and does not merely say how things are. */
export const ASKING =
  /^(?:is|are|do|does|will|any|rent|hire|book)\b|\b(?:wheres?|which|whats?|hows?|whens?|who|any(?:where|thing)?|some(?:where|thing)(?! (?:is|was|in|on)\b)|(?:do|would|will) you|need\w*|wants?|wanted|wanna|gotta|(?:id|wed|would|feel) (?:\w+ )?(?:like|love|prefer)|fancy|crav\w+|keen|interested|mood|hop(?:ing|ed)|plan\w*|thinking|wonder\w*|look\w* for|search\w*|seeking|find|recommend\w*|suggest\w*|ideas?|tips?|options?|buy|directions?|(?:get|take|show|tell|point|give) (?:me|us)|(?:is|are) there|(?:can|could|should|shall|may) (?:i|we|you)|lets|(?:have|got) to|nearest|closest|(?:im|were|am|are) after)\b/;

/** Something is being done, has been done to the writer, or has been swallowed. Everyday words can tell of anything in that form. */
export const HAPPENING =
  /(?<!\bi )\b(?:is|was|its|has|keeps?) (?:still |now )?(?!\w*thing|open|clos|rain|park|shopp|morn|even)\w+ing\b|\b\w+(?:ing|ed|takes) (?:me|us)\b|\b(?:i|we|ive|weve) (?:\w+ )?(?:had|ate|drank|drunk|took)\b/;

/** The only statements that may name a kind of place: where one is, and what one has just done or has to do. */
export const SETTING =
  /\b(?:im|i am|were|we are|ill be|we will be)(?: just| currently| now| still)? (?:at|near|by|staying|visiting|going to|heading to)\b|\b(?:arrived|mislaid|my passport|(?:before|until) (?:my|our)|finished|visited|checked|have (?:some|an?|a few)|rain\w*|fine|good|great|nice)\b/;

/** It has a subject or a verb, unlike "pharmacy near me". */
export const SENTENCE =
  /\b(?:i|im|ive|id|we|were|weve|you|is|are|am|was|has|have|had|got|it|its|theres|be|been|does|did|going|(?<!(?:near|to|for|around|by) )(?:me|us))\b/;

const PLEASANTRY =
  /^(?:(?:hi|hello|hey|hiya|ola|hola|hallo|good (?:morning|afternoon|evening)|thanks|thank you|cheers|ok|okay|great|perfect|bye)(?: there| a lot| (?:so|very) much)? ?)+$/;

const FRIENDLY_EMOJI = /[🙂😊😀😃😄😁😉😋😍🥰🙏👍👋❤☺☕🍔-🍻]/gu;

/** Folding drops pictures, and "hotel 🔥" is no request for a bed. */
export function hasUnreadEmoji(typed: string): boolean {
  return /\p{Extended_Pictographic}/u.test(typed.replace(FRIENDLY_EMOJI, ''));
}

/** Nothing but a greeting or thanks. */
export function isPleasantry(typed: string): boolean {
  return PLEASANTRY.test(fold(typed)) && !hasUnreadEmoji(typed);
}

/** It asks for knowledge, or for a task, that no listing holds, even if it names a kind of place. */
export const NOT_FOR_A_PLACE = new RegExp(
  `\\b(?:${[
    '^(?:who|whos|why)\\b(?! (?:sells?|serves?|does|has|makes|is open|can (?:fix|repair|cut)))',
    '^(?:explain|define|translate|write|calculate|solve|convert|summari[sz]e|compose|draw|sing|play|describe)',
    'how (?:(?:do|does|can|would|should) \\w+|to) (?!get|go|find|reach|walk|buy|rent|hire|see|withdraw|exchange|change|send|post|report|spend|kill|catch|call|visit)\\w+',
    'how (?:many|tall|old|big|deep|heavy)|how (?:is|are) .+ made|how does .+ work|when (?:did|was|were)',
    'recipes?|calories|invented|ingredients|history of|origin of|meaning|definition|difference between|capital of|population',
    '(?:bad|good|healthy|safe) for (?:you|me|my|dogs|cats|health)|come from|made (?:of|from)|stand for|what does .+ mean',
    'password|log ?in|account|subscription|refund|jokes?|poem|essay|homework|horoscope|lyrics|weather|forecast|netflix|youtube|spotify',
    'invest\\w*|stocks?|bitcoin|crypto\\w*|mortgage|loan|tax(?:es)?|interest rates?|exchange rate|online|programming|python|javascript',
    '^(?:my \\w+|he|she) (?:is|was|works as) an? \\w+$|^i (?:like|love|enjoy) \\w+$|^what(?:s| is) an? \\w+$|drink the (?:tap )?water',
    'your favou?rite|d(?:o|id) you (?:like|love|eat|drink|have for)|best \\w+ to buy|i (?:hate|dreamt|dreamed)|of all time|in the world',
  ].join('|')})\\b`,
);
