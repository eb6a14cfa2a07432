const setOf = (words: string): ReadonlySet<string> => new Set(words.trim().split(/\s+/));

/** Words that say nothing of what is wanted. */
export const FILLERS = setOf(`
  a an the this that these those some any anything something somewhere anywhere someplace everything one ones other another
  i im id ive ill me my mine myself we were wed weve us our you your youd u it its he she hes shes his her him they them their
  is are am was be been being do does did doing done dont doesnt can cant could would will wont should shall may might must
  have has had having got get gets getting go goes going gone come take make let lets give show tell know think say use try
  what whats where wheres which when whens how hows who whos why there theres here
  to of for in on at by from with without about into out up down off over as and or but so if then than too also just only
  not no yes ok okay hi hello hey please pls plz thanks thank sorry excuse cheers help morning afternoon evening night day
  need needs needed want wants wanna like love fancy craving crave looking look find search searching recommend recommended
  recommendation recommendations suggest suggestion suggestions idea ideas option options tip advice buy buying sell sells
  selling grab pick serve serves serving see watch catch rent hire run ran almost nearly feel feeling
  good great best better nice lovely decent cheap cheapest affordable budget fancy cosy cozy quiet romantic authentic fresh
  new old little small big quick quickly fast easy proper real really very quite pretty top popular famous favourite favorite
  friendly local locals traditional typical public free warm hot cold beautiful cool fun interesting tasty delicious strong
  place places spot spots shop shops store stores area town city centre center downtown neighbourhood way kind sort bit lot
  near nearby nearest close closest closer around round next far away distance walking walk within directions direction
  open opens opened opening closed closes closing hours hour time times still now right currently today asap urgently soon
  late early until till after before during minutes minute mins min half couple few two three four
  wife husband partner friend friends family mum mom dad people person everyone anyone someone home arrived all more much
  maybe possible possibly available located location address number murder actually well else both english speaking dying killer smoke happening
  finding sit relax try trying hoping wondering tired cheaply reasonably priced expensive upscale casual outdoor terrace rooftop
  seating accessible wheelchair nearer visiting staying trip holiday ask question fix fixed repair repaired lost website
  joint joints breathtaking gorgeous stunning amazing awesome fantastic incredible excellent perfect superb charming peaceful
  drop dead yummy inexpensive
`);

/** The question is plainly after a place. */
export const SEEKING =
  /\b(?:wheres?|near\w*|closest|close (?:to|by)|around here|(?:some|any)where|places? (?:to|for|that)|open|opening|directions?|how far|get to|take me|way to|looking for|find|recommend\w*|suggest\w*|(?:is|are) there|can (?:i|we) (?:buy|get|have|rent|hire)|when does|what time does|address)\b/;

/** It may well be. */
export const WISHING =
  /\b(?:need\w*|want\w*|wanna|like|fancy|craving|buy|get|grab|any|best|good|cheap|lets|out of|lost|broke|broken|hurts?|stolen|help)\b/;

/** It asks for knowledge, or for a task, that no listing holds, even if it names a kind of place. */
export const NOT_FOR_A_PLACE = new RegExp(
  `\\b(?:${[
    '^(?:who|whos|why)\\b(?! (?:sells?|serves?|does|has|makes|is open|can (?:fix|repair|cut)))',
    '^(?:explain|define|translate|write|calculate|solve|convert|summari[sz]e|compose|draw|sing|play|describe)',
    'how (?:(?:do|does|can|would|should) \\w+|to) (?!get|go|find|reach|walk|buy|rent|hire|see|withdraw|exchange|change|send|post|report|spend|kill|catch|call)\\w+',
    'how (?:many|tall|old|big|deep|heavy)|how (?:is|are) .+ made|how does .+ work|when (?:did|was|were)',
    'recipes?|calories|invented|ingredients|history of|origin of|meaning|definition|difference between|capital of|population',
    '(?:bad|good|healthy|safe) for (?:you|me|my|dogs|cats|health)|come from|made (?:of|from)|stand for|what does .+ mean',
    'password|log ?in|account|subscription|refund|jokes?|poem|essay|homework|horoscope|lyrics|weather|forecast|netflix|youtube|spotify',
    'invest\\w*|stocks?|bitcoin|crypto\\w*|mortgage|loan|tax(?:es)?|interest rates?|exchange rate|online|programming|python|javascript',
    '^(?:my \\w+|he|she) (?:is|was|works as) an? \\w+$|^i (?:like|love|enjoy) \\w+$|^what(?:s| is) an? \\w+$|drink the (?:tap )?water',
    'your favou?rite|d(?:o|id) you (?:like|love|eat|drink|have for)|best \\w+ to buy|i (?:hate|dreamt|dreamed)|of all time|in the world',
  ].join('|')})\\b`,
);
