// untranslated file: the English that answers listen for, which is never shown

// Patterns, one a line, over folded text. " ~ " stands for up to four words.

const CANNOT =
  '(?:cant|cannot|can not|no can|couldnt|wont|will not|isnt|arent|not|doesnt|dont|didnt|hasnt|unable to|barely|hardly|no longer|stopped|stop|stops)';
const SOMEONE =
  '(?:me|us|him|her|them|someone|somebody|people|(?:my|our|a|an|the|his|her) (?:\\S+ )?(?:friend|wife|husband|partner|son|daughter|child|kid|baby|girl|boy|woman|man|guy|mum|mom|dad|mother|father|sister|brother|girlfriend|boyfriend|pedestrian|cyclist|person|tourist))';
const THEY =
  '(?:he|she|hes|shes|friend|wife|husband|son|daughter|child|kid|baby|toddler|man|woman|lady|mum|mom|dad|mother|father|grand\\w+|brother|sister|someone|somebody)';
const VEHICLE = '(?:car|bus|tram|train|truck|lorry|van|taxi|motorbike|motorcycle|scooter|bike|vehicle|boat)';
const WATER = '(?:river|water|sea|ocean|lake|canal|pool|harbou?r|ice|tracks?)';

export const DANGER_PHRASES = `
  ^(?:please |pls |someone |somebody |i need |we need |need )*(?:help+ ?)+(?:me|us)?(?: please| pls| now| quick(?:ly)?| fast| urgent(?:ly)?)*$
  (?:send|get|call|urgent|immediate|medical) help
  (?:scream|shout|cry|call|yell)\\w* for help
  sos|mayday|emergency|ambulance|paramedics?|cpr|defibrillator|resuscitat\\w+|rescue
  ^(?:911|112|999)(?: please| now)?$|(?:call|dial|ring|phone)\\w* (?:\\S+ )?(?:911|112|999)
  (?:call|send|phone|ring|need) (?:the |for )?(?:police|cops|coast ?guard)(?! station| report)
  in (?:\\S+ )?danger|life (?:is )?(?:at risk|threatening|or death)|(?:for|save) (?:my|his|her|our|their) li(?:fe|ves)
  dying|(?:going to|gonna|about to|might|will|could) die|(?:is|hes|shes|looks|be|found ~ ?) ?dead|dead (?:body|man|woman|person)|lifeless
  chest ~ (?:pains?|hurts?|hurting|tight\\w*|pressure|ach\\w+|heavy|crush\\w+|burn\\w*|squeez\\w+|explod\\w+)|chestpains?
  (?:pains?|tight\\w*|pressure|crushing|weight|clutch\\w+|grabb\\w+|sitting|hurts?|squeezing|holding) ~ chest
  heart ?attack|cardiac|angina|palpitations|heart ~ (?:stopped|racing|pounding|hurts?|hurting|fail\\w+|beating|pains?|irregular)
  (?:no|weak|faint|cant \\w+(?: \\w+)?) (?:pulse|heartbeat)
  ${CANNOT} ~ (?:breath\\w*|air in|get air|enough air)
  (?:trouble|difficult\\w*|hard|struggl\\w+|problems?|short\\w*|fighting|hurts?|shallow) ~ (?:breath\\w*|for air)
  breathing ~ (?:stopped|difficult\\w*|problems?|trouble|shallow|slow\\w*|strange\\w*|weird\\w*|funny|badly|hard)
  breathless|gasping|wheezing|suffocat\\w+|chok(?:e|es|ed|ing)|strangl\\w+|asphyxi\\w+|stuck in \\S+ (?:throat|windpipe)
  (?:turn\\w*|going|gone|went) (?:blue|purple|grey|limp|floppy)|(?:lips|face|skin) ~ (?:blue|purple)|blue lips|(?:is|hes|shes) (?:limp|floppy)
  unconscious|unresponsive|consciousness|collaps(?:ed|es|ing)|faint(?:ed|ing)|(?:to|feel\\w*) faint|(?:pass|black)(?:ed|ing)? out|knocked out|out cold|coma|keeled over
  ${CANNOT} (?:\\S+ )?(?:wake|waking|rouse|conscious|responsive|respond|responding|come round|get up|stand up)
  (?:he|she|hes|shes|they|theyre|baby|child|man|woman|person|and|someone) (?:\\S+ )?${CANNOT} mov(?:e|ing)|(?:stopped|isnt|not) moving|motionless
  ${CANNOT} (?:move|feel|lift|raise) ~ (?:legs?|arms?|side|face|body|neck)|paraly[sz]\\w+
  (?:trouble|difficulty) (?:speaking|swallowing)|stroke|slurr\\w+|droop\\w*|(?:arm|face|side) ~ (?:numb|weak)|numb\\w* ~ (?:arm|face|side)|sudden\\w* ~ (?:blind|confus\\w+|vision|headache|cant (?:see|speak|talk))
  seizures?|seizing|convuls\\w+|fitting and|(?:is|hes|shes|started) fitting|(?:having|had) an? fit|epileptic|foaming|shaking uncontrollably
  anaphyla\\w+|epi ?pen|(?:ate|eaten|had|stung) ~ allergic|allergic ~ (?:ate|eaten|stung)|allergic reaction|(?:throat|tongue|lips?|face|airway) ~ (?:swell\\w*|swollen|clos(?:ing|ed))|(?:swollen|swelling) ~ (?:throat|tongue|lips|face)
  (?:asthma|panic) attack|inhaler ~ (?:working|helping)|diabetic (?:shock|hypo)|hypoglyc\\w+|blood sugar ~ (?:low|dropp\\w+|crash\\w+)|in shock
  bleeding|bleeds|bled|ha?emorrhag\\w+|blood (?:everywhere|loss|all over|is|wont|pouring|gushing|coming|spurting)
  (?:cough\\w*|vomit\\w*|throwing|spitting|losing|lost|lots? of|much|covered in|pool of) ~ blood
  deep (?:cut|wound|gash)|severed|impaled|cut ~ (?:off|wrists?|artery|badly|deep\\w*)|bone ~ (?:sticking|out|through)
  (?:badly|seriously|severely|critically) (?:hurt|ill|burn\\w+|sick|cut)|(?:hurt|cut|burn\\w+) ~ (?:badly|bad)|injured|wounded|(?:serious|head|spinal|neck) injur\\w+|(?:someone|somebody|people) ~ hurt
  (?:hit|banged|cracked|smashed|split) \\S+ (?:head|skull)|concuss\\w+|(?:broke|broken|fractured) (?:\\S+ )?(?:neck|back|leg|arm|hip|skull|spine|ankle|bone)|(?:leg|arm|hip|neck) ~ broken
  (?:fell|fallen|jumped|pushed) (?:off|from|down|out of|through)|(?:fell|fallen|jumped|pushed|swept|slipped) ~ ${WATER}|bad fall|overboard
  (?:severe|unbearable|excruciating|extreme|worst|agoni[sz]ing|terrible) ~ (?:pain|headache|burns?)|in agony|scalded|(?:third|second) degree
  overdos\\w+|od(?:ed|ing)?|(?:friend|he|she|has|just) odd|too many (?:\\S+ )?(?:pills|tablets|painkillers|drugs)|(?:bottle|packet|box) of (?:\\S+ )?(?:pills|tablets)|poison(?:ed|ous)?|(?<!food )poisoning|spiked|drugged|roofied
  (?:swallow\\w+|drank|drunk|ate|eaten|ingested) ~ (?:bleach|batter\\w+|pills|tablets|detergent|chemicals?|cleaner|cleaning|magnets?|medic\\w+|wild mushrooms?)
  (?:snake|scorpion|shark) ?(?:bite|bit|sting)|(?:bitten|stung|mauled) by ~ (?:snake|viper|scorpion|dog|shark|bear)|electrocut\\w+|electric shock|struck by lightning
  heat ?stroke|hypothermi\\w+|freezing to death|(?:lost|stranded|stuck) ~ (?:mountains?|forest|woods|snow|desert|cliff|at sea)|sepsis|meningitis|(?:baby|infant|newborn) ~ high fever
  waters? (?:just |have |has )?broken?(?! down)|in labou?r|giving birth|baby is coming|contractions|miscarr\\w+
  drown\\w*|swept (?:away|out)|rip (?:current|tide)|sinking|capsiz\\w+|went under
  fire|(?:wild|bush)fire|flames|ablaze|(?:is|are|its|somethings|smell|smells|of) burning|burning (?:building|house|car|down|smell)|explosion|exploded|bomb
  smoke ~ (?:coming|everywhere|filling|pouring|alarm|inhal\\w+)|(?:full of|filled with|filling with|thick|black|lots? of|smell|smells of|see|theres|there is) smoke
  gas leak|leaking gas|smell\\w* (?:of |like )?gas|carbon monoxide|earthquake|tsunami|avalanche|landslide|flooding|flash flood|water is rising|rubble|trapped|buried|pinned|crushed
  crash|crashed|collision|collided|accident|pile ?up|(?:run|ran|knocked) (?:\\S+ )?over(?! to)|hit and run|overturned
  (?:hit|struck|knocked down) by ~ ${VEHICLE}|${VEHICLE} (?:just |has )?(?:hit|struck|flipped|rolled|went off)
  attack(?:ed|ing|er|ers|s)?|assault\\w*|rap(?:e|ed|ing|ist)|molest\\w+|grop(?:ed|ing)|mugg(?:ed|ing|er)|robbery|(?:being|getting|just|been|got) robbed|robbing
  stabb\\w+|(?:been|was|got|is|being) shot|shot (?:at|in the)|shooting|shooter|gun ?shots?|shots fired|gunfire|gunman|(?:gun|knife) ?point|terroris\\w+
  (?:has|have|with|pulled|holding|waving|carrying|got|pointing) (?:out )?an? (?:\\S+ )?(?:gun|knife|weapon|pistol|machete|rifle)|armed
  (?:hit|hits|hitting|beat|beats|beating|punch\\w+|kick(?:ed|ing)|hurting|hurt|harm|kill\\w*|shot|stab|grabb\\w+|threaten\\w*|chas(?:ed|ing)|follow(?:ing|ed)|stalking|harassing|abusing|dragg\\w+) ${SOMEONE}
  (?:being|been|getting|got) (?:followed|chased|stalked|threatened|beaten|abused|held|harassed)|beaten up|threatening|violent|violence|murder\\w*
  kidnap\\w*|abduct\\w+|hostage|against (?:my|her|his) will|wont leave (?:me|us|her) alone|(?:feel|feeling|im|am|are) (?:\\S+ )?(?:unsafe|not safe|terrified)|dont feel safe|scared ~ (?:man|guy|men|someone)|(?:man|guy|men|someone) ~ (?:scared|scaring)|wont let (?:me|us) (?:go|leave|out)|locked (?:me|us) in
  (?:(?<!a )break|breaking|broke|broken) in(?:to)?|intruder|burglar|trying to (?:get in|force|open (?:my|our|the) door)|(?:someone|stranger) is in (?:my|our) (?:room|house|flat|apartment)
  (?:child|son|daughter|kid|toddler|baby|year old) ~ (?:missing|disappeared|vanished)|(?:lost|cant find|missing) (?:my |our )?(?:\\S+ )?(?:child|son|daughter|kid|toddler|baby|year old)
  ${CANNOT} (?:\\S+ )?(?:stay awake|keep ~ awake|answering me|making sense|recogni[sz]e (?:me|us)|open \\S+ eyes)|hard to wake|drowsy|lethargic|delirious|disorient\\w+|eyes (?:are )?roll\\w+
  (?:he|she|hes|shes|and) (?:\\S+ ){0,2}${CANNOT} (?:talk|speak|walk|stand|see|swallow)(?:ing)?(?: properly| straight| any ?more| now)?$|(?:suddenly|now) ${CANNOT} (?:talk|speak|walk|stand|see)
  clammy|cold sweats?|(?:gone|very|turning|turned|looks) (?:all )?pale|(?:he|she|hes|shes|baby|child|and) (?:is |keeps |started )?(?:shaking|twitching|jerking)|(?:very|really|so) dizzy
  (?:lying|slumped|laying|fell|fallen) ~ (?:ground|floor|road|pavement|sidewalk|stairs|steps)|(?:stuck|caught|wedged) (?:under|inside|in the (?:car|lift|elevator|wreck))|driver is stuck|(?:into|in) a ditch|off (?:the road|a cliff)
  (?:ate|eaten|swallowed) ~ (?:berries|mushrooms?|plants?|coins?|glass|something toxic)|(?:child|kid|son|daughter|toddler|baby) (?:\\S+ )?swallowed|${CANNOT} stop (?:vomiting|throwing up|shaking)|hives ~ swelling
  (?:its|is|looks|very|really|something) (?:\\S+ )?(?:serious|critical)|(?:seriously|terribly|very) wrong with|(?:doctor|hospital|medic|help) (?:right now|immediately|urgently|asap|quick|fast|now)|urgent(?:ly)? needs? ~ (?:doctor|hospital|medic\\w*)
  knives|weapons?|brawl|riot|stampede|(?:men|guys|people) (?:are )?fighting|(?:a|big) fight|(?:hit|struck|knocked \\S+) by an?|forc(?:ed|ing) (?:me|her|him|himself)|touching (?:me|her)|afraid ~ (?:kill|hurt)|hiding from
  end(?:ing)? (?:things|everything)|cant go on|wish i (?:was|were) dead|not worth living|took ~ (?:all|whole) ~ (?:pills|tablets|bottle|medication)
  suicid\\w+|(?:kill|hurt|harm|hang|cut)\\w* (?:my|him|her|them)sel(?:f|ves)|self harm|(?:end|ending|take|taking) (?:my|his|her) (?:own )?life|end(?:ing)? it all|(?:want to|wanna) die
  (?:dont|do not|doesnt|no longer) (?:want to|wanna) (?:live|be alive|be here any ?more|go on)|better off dead|no reason to live|(?:going|about|threatening|wants?) to jump
  (?:no|never|without) (?:more |is |have )?(?:breath\\w*|oxygen|air(?! con\\w*))|${CANNOT} (?:\\S+ )?(?:respir\\w+|inhale)|(?:breath|breathe) (?:is )?(?:not|no|bad|stop\\w*)
  ${THEY} (?:\\S+ ){0,2}(?:no|not|never) (?:answer\\w*|wake|awake|move|react\\w*|respon\\w+|open eyes?|alive)|${THEY} (?:is |has |just )?(?:falls?|fell|fallen|die|dies|died|dead|bleed|faint|collapse|choke)(?! asleep| in love)
  ${THEY} (?:is |are |feels? |looks? |seems? )?(?:very|really|so|too|extremely) (?:very )?(?:sick|ill|bad|weak|unwell|hurt)|${THEY} (?:\\S+ ){0,3}(?:confused(?! about| by)|stiff|not right|cold to the touch)
  (?:much|many|big|has|have|is|theres) blood(?! oranges?| sausages?| pudding)|blood ~ (?:head|mouth|ears?|stop|come|comes|out)|(?:big|strong|very|bad) pain(?! au)|pain ~ (?:heart|jaw|left arm|very much)
  (?:see|seeing) (?:the|his|her|my) bone|bone is (?:showing|visible)|(?:head|leg|arm|hand) ~ (?:split|cut|cracked) open|lost (?:a|his|her|my) (?:finger|sight|vision)|(?:gone|went|going) blind|seeing double
  (?:boiling|scalding) (?:water|oil|tea|coffee)(?! for)|acid ~ (?:face|eyes?|skin)|(?:bleach|chemicals?) ~ eyes?|skin ~ (?:peeling|coming) off|(?:burn(?:ed|t)?|burns) ~ (?:face|body|child|baby)
  (?:diabet\\w+|insulin|pregnant|asthma\\w*|epilep\\w+|pacemaker) (?:\\S+ ){0,6}(?:confus\\w+|sweat\\w*|shak\\w+|dizzy|blood|pains?|cramps?|sleepy)|too much (?:insulin|medic\\w+|cocaine|heroin)|(?:took|taken|swallowed) (?:\\d\\d+|lots of|a lot of|many) ~ (?:pills|tablets|paracetamol)
  stiff neck ~ (?:fever|rash)|(?:fever|rash) ~ stiff neck|(?:fever|temperature) ~ (?:4[0-3]|10[4-9])|(?:left|locked|shut) in (?:a|the) (?:hot )?car|stopped sweating|narcan|naloxone
  under ?water ~ (?:minutes|long)|${CANNOT} (?:come (?:back )?up|resurface\\w*|swim back|get back to (?:the )?shore)|(?:pulled|dragged|carried) (?:under|out to sea)|face down|through the ice|taking on water
  (?:room|house|hotel|building|kitchen|car|bus|engine|flat|apartment) (?:is )?(?:burns?|burning|smoking|flood\\w*)|(?:much|big|many) smoke|smoke in (?:the|my|our)|out of control|brakes ~ (?:fail\\w*|working)|(?:roof|ceiling|wall) ~ (?:fell|caved|came down)
  (?:wants?|trying|tried|going|try) (?:to )?(?:kill|hurt|strangle|grab|drag|snatch) (?:me|us|her|him)|(?:follow|follows|attack|punch|chase|touch|touched|rob) (?:me|us|her)|(?:took|taken|snatched) (?:my|our) (?:child|son|daughter|kid|baby)
  (?:banging|pounding|kicking) (?:on|at|down) (?:my|our|the) door|(?:scared|afraid|frightened) (?:of (?:him|them|my \\w+)|for (?:my|our) safety)|put something in (?:my|her|his) drink|(?:someone|woman|girl|people) (?:is |are )?screaming|police (?:please|quick\\w*|fast|help)
  nobody would (?:miss me|care if)|(?:dont|do not) want to wake up|no point (?:in )?(?:living|going on)|tired of (?:living|life)|socorro|hilfe|ayuda|aiuto|au secours
  ${THEY} (?:is |was )?on the (?:floor|ground)|${CANNOT} getting up|(?:cyclist|man|woman|person|rider) (?:is )?down(?! the)|after (?:the|a|his|her) fall|clutching (?:his|her|my)|left arm ~ (?:hurts?|tingl\\w+|pain)|dieing
  ${VEHICLE} (?:is )?(?:upside down|on its (?:side|roof))|water ~ (?:coming|pouring|rushing|getting) in(?:to)?|(?:in the|under) ${WATER} ~ too long
  (?:biting|bit|mauling|pushed|shoved|pulling|cornered|slapped) ${SOMEONE}|${CANNOT} see ~ eyes?|(?:tongue|throat|lips) ~ (?:huge|big|bigger|tight|puff\\w+)
  (?:baby|infant|newborn) (?:is )?(?:\\S+ )?(?:hot|burning up|cold and|not (?:drinking|feeding|crying))|antifreeze|methanol|weed ?killer|pesticide|(?:drank|swallowed) ~ (?:petrol|gasoline|acid|paint|perfume)
  (?:bridge|roof|ledge|edge|tracks) (?:\\S+ ){0,3}(?:going to|gonna|about to) do it
`;

/** Taken out first. */
export const HARMLESS_PHRASES = `
  (?:wood|(?<=an |with |on |over )open|log|camp|coal|charcoal) fire(?! (?:\\S+ ){0,2}spread)|fire (?:station|pit|place|show|works|grill\\w*|roast\\w*|baked|cooked|museum|festival)|(?:is|are) the bomb|cherry bomb|dead (?:cheap|easy|tired|cent\\w+|end)|(?:snack|hunger|shopping) attack|follow(?:ing)? (?:me|us) on \\w+|to die for|dying (?:for|to|of (?:thirst|hunger|boredom))
  (?:phone|battery|laptop|camera|car|mobile) (?:is |has |just |keeps |is about to |will )*(?:dead|dying|die)
  (?:not|isnt|no) (?:an |a real )?emergency|emergency (?:dentist|pharmacy|chemist|vet|passport|contracepti\\w+|cash|locksmith|plumber)
  (?:feet|shoes|heat|jet ?lag|hills) (?:is |are )?killing (?:me|us)|by accident|crash (?:course|for the night)|(?:place|somewhere|where) to crash
  (?:app|laptop|computer|phone|market|excel|browser) (?:\\S+ )?crash(?:ed)?|tourist trapped|stroke of|breath ?taking|bath bomb|photo shooting|shooting (?:range|stars?|photos?)
  (?:bag|luggage|suitcase|shoes?|zip|phone) (?:\\S+ )?(?:fell|fallen)|bleeding (?:edge|gums)|could (?:murder|kill for)|hit me (?:up|with an? (?:good|list|few))
`;

export const OFTEN_MISSPELT = `ambulance emergency breathe breathing unconscious unresponsive bleeding attack attacked attacking
  seizure choking drowning collapsed fainted overdose overdosed suicide suicidal stabbed assaulted accident anaphylaxis
  anaphylactic allergic reaction poisoned kidnapped explosion earthquake injured chest pain heart fire help stroke
  following threatening swallowed swelling convulsing mugged`;

/** Everyday words that are one slip from those above. */
export const LOOKALIKES = `cooking checking choosing smoking breeding blending bleaching attach attached attaching attract attracting
  painted strike stoke strode stroll strobe stubbed stabled cheat crest chess chests heard heat hear hearty browning
  drawing dropping downing drawling breath mugger muggle accent incident ambience ambiance flowing smelling spelling
  selling dwelling exposition expansion insured`;
