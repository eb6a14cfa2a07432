// untranslated file: the English that answers listen for, which is never shown

/** The ways to ask for the use of each of these things. */
function hiring(things: string): string {
  const ways = ['% rental', '% hire', 'rental %', '% for rent', '% for hire', '% to rent', '% to hire'];
  for (const verb of ['rent', 'hire', 'renting', 'hiring']) ways.push(`${verb} %`, `${verb} a %`, `${verb} an %`);
  return things
    .split(' ')
    .flatMap((thing) => ways.map((way) => way.replace('%', thing)))
    .join(', ');
}

/**
 * What people ask for, one kind a line: OpenStreetMap types, best first, then the words for it. Types after the slash
 * only stand in where the real thing is far off. Words after the semicolon also have other uses, so they count only in
 * a question that is plainly after a place.
 */
export const KINDS = `
pharmacy: pharmacy, chemist, drugstore, drug store, apotheke, farmacia, pharmacie, apteka, painkiller, pain killer, paracetamol, ibuprofen, aspirin, tylenol, advil, antihistamine, antibiotic, prescription, morning after pill, emergency contraception, insulin, inhaler, cough syrup, eye drop, band aid, bandaid, bandage, pregnancy test; medicine, medication, meds, pill, tablet, plaster, headache, migraine, hay fever, sore throat, cough, a cold, flu, diarrhoea, diarrhea, upset stomach, blister, sunburn, sunburnt, hangover, mosquito bite, insect bite, allergy
chemist pharmacy supermarket convenience: toiletry, toothpaste, toothbrush, shampoo, deodorant, sunscreen, sun cream, suncream, sunblock, tampon, sanitary, condom, nappy, diaper, baby formula, baby food, razor, insect repellent, wet wipe, toilet paper; soap, tissue, pads
doctors clinic hospital: doctor, gp, physician, clinic, walk in, urgent care, medical centre, medical center, health centre, pediatrician, paediatrician; unwell, sick, ill, fever, medical, sprained, rash, food poisoning
hospital: hospital, a e, a and e, er, emergency room, emergency department, casualty; x ray, stitches
dentist: dentist, dental, toothache, tooth ache; tooth, teeth
optician optometrist: optician, optometrist, contact lens, eye test, sunglasses, spectacles; glasses
veterinary: vet, veterinarian, veterinary, animal hospital
physiotherapist physiotherapy: physio, physiotherapist
defibrillator: defibrillator, aed
police: police, police station, cops, pickpocketed, pickpocket, report a theft, report a crime; stolen, stole, theft, robbed, scammed
fire_station: fire station
embassy: embassy, consulate, lost my passport, emergency passport
lost_property / police: lost property, lost and found
toilets: toilet, loo, wc, restroom, rest room, washroom, lavatory, bathroom, pee, a wee, a piss, poo, mens room, ladies room, baby changing, nature calls; gents
drinking_water water_point: drinking water, water fountain, drinking fountain, water bottle, refill, water tap; tap water, water
shower public_bath: ; shower
atm bank: atm, cash machine, cashpoint, cash point, cash dispenser, withdraw, withdrawal, bankomat, multibanco, geldautomat, hole in the wall; cash, money, euros
bank: ; bank
bureau_de_change money_transfer / bank: bureau de change, exchange dollars, exchange pounds, change some money, currency exchange, money exchange, exchange money, change money, money changer, exchange office, forex, western union; exchange, currency, change dollars, change pounds
post_office: post office, postage, post box, postbox, mailbox, send a postcard, post a, mail a, send a letter, send a parcel, send a package; stamp, parcel
restaurant / fast_food food_court cafe: restaurant, bistro, brasserie, trattoria, dine, dining, eat out; dinner, supper
restaurant fast_food food_court cafe: eatery, diner, hungry, starving, famished; eat, eating, food, meal, lunch, cuisine, grub, feed
fast_food food_court / bakery cafe: fast food, takeaway, take away, takeout, street food
fast_food bakery cafe food_court: quick bite, bite to eat, snack, peckish, food court; bite
cafe: cafe, coffee shop, coffeeshop, coffee house, espresso, cappuccino, latte, flat white, tea room, tearoom, hot chocolate, cuppa, caffeine; coffee, tea, wifi, wi fi
cafe bakery pastry: breakfast, brunch
bakery pastry: bakery, baker, patisserie, pastry, croissant, pastel de nata, pasteis de nata, custard tart, pretzel, donut, doughnut; bread, nata
pastry cafe bakery ice_cream: dessert, cheesecake, cupcake, strudel, something sweet; cake
ice_cream / cafe: ice cream, icecream, gelato, gelateria, frozen yogurt, sorbet
bar pub biergarten: bar, cocktail, wine bar, nightcap, happy hour, aperitif, glass of wine, glass of port, nightlife, night out, booze; tequila, vodka, rum, drink, thirsty, gin, whisky
pub biergarten bar brewery: pub, pint, tavern, craft beer, beer hall, brewery, taproom; beer
biergarten / pub: beer garden, biergarten
nightclub / bar: nightclub, night club, clubbing, disco, techno, rave; club, dance, dancing, party
music_venue concert_hall events_venue arts_centre: live music, concert, gig; jazz
winery wine_cellar wine: winery, wine tasting, port tasting, wine cellar, port cellar, port lodge, port wine, vineyard; cellar, tasting
wine alcohol beverages: wine shop, liquor store, liquor, off licence, bottle shop, bottle of wine; wine, alcohol, spirits
supermarket / convenience greengrocer: supermarket
supermarket convenience greengrocer: grocery, grocer, food shop, food store, food shopping, bottled water, bottle of water; milk, eggs, supplies
convenience kiosk supermarket: convenience store, corner shop, corner store, minimarket, mini market, kiosk
greengrocer marketplace supermarket: greengrocer; fruit, vegetable
marketplace: flea market, farmers market, food market, marketplace, bazaar; market
butcher: butcher
deli cheese: deli, delicatessen; cheese
confectionery chocolate: sweet shop, candy, sweets; chocolate
hotel motel / guest_house hostel apartment: hotel, motel
hotel guest_house hostel apartment motel: accommodation, lodging, place to stay, somewhere to stay, where to stay, spend the night, stay the night, place to crash, somewhere to crash; stay, sleep, room, bed
hostel / guest_house: hostel, dorm, backpacker, cheap bed
guest_house / hotel hostel: guest house, guesthouse, bed and breakfast, b b, bnb, pension
camp_site caravan_site: campsite, camp site, campground, camping
station subway_entrance halt: train station, railway station, railway, metro, metro station, subway, subway station, u bahn, s bahn, ubahn, sbahn, skytrain; train, station, underground, tube
station tram_stop bus_stop subway_entrance: public transport, public transit
bus_stop bus_station: bus stop; bus
bus_station / bus_stop: bus station, coach station, bus terminal
tram_stop: tram, tram stop, streetcar
ferry_terminal: ferry, boat trip, river cruise, boat tour; boat
airport terminal: airport
taxi: taxi, cab, taxi rank, uber, ride home
parking: parking, car park, can park, park a car, i park the car, we park the car, i park my car, we park our car, parking lot, parking garage, to park, i park, we park, park the car, park my car, park our car, leave the car, leave my car
fuel: petrol, petrol station, gas station, gasoline, diesel, filling station, service station, refuel; fuel, gas, fill up, tank
charging_station: charging station, charging point, ev charger, ev charging, ev, electric car, electric vehicle, charge my car, charge the car, tesla
car_repair tyres: mechanic, car repair, auto repair, flat tyre, flat tire, broke down, broken down, wont start, car wont start, car broke down, fix my car; garage, tyre, tire
car_rental car_sharing: ${hiring('car')}
car_wash: car wash
bicycle_rental / bicycle: ${hiring('bike bicycle cycle ebike')}, rent an e bike, hire an e bike, bike share
bicycle bicycle_repair_station / bicycle_rental: bike shop, bike repair, bicycle repair, bicycle shop, fix my bike; bike, bicycle, puncture
motorcycle_rental / motorcycle: ${hiring('scooter moped motorbike motorcycle')}; scooter, motorbike
boat_rental / marina: ${hiring('boat kayak canoe')}
luggage_locker left_luggage: left luggage, luggage storage, locker, leave my bag, leave our bag, store my bag, store our bag, leave my luggage, store my luggage, store luggage, leave our luggage, bag storage, leave my suitcase, store my suitcase, leave our suitcase, drop my bag, drop our bag
information: tourist information, tourist info, tourist office, tourism office, visitor centre, visitor center, information centre, information office, city map
travel_agency travel_agent: travel agent, travel agency
laundry / dry_cleaning: laundry, laundromat, launderette, laundrette, wash my clothes, wash clothes, wash our clothes, wash some clothes, dirty clothes, clothes washed, washing machine; washing
dry_cleaning / laundry: dry cleaner, dry cleaning, dry clean
hairdresser: hairdresser, haircut, hair cut, barber, hair salon; hair, shave
beauty massage sauna: beauty salon, manicure, pedicure, nail salon, nails done, waxing, spa
massage / beauty: massage
sauna public_bath: sauna, thermal bath
tattoo: tattoo, piercing
mobile_phone electronics: sim, sim card, esim, phone shop, phone repair, phone store, mobile data, phone screen, fix my phone, phone fixed, phone credit; phone
electronics mobile_phone computer: electronics, charger, adapter, adaptor, power bank, headphone, earphone, usb, memory card, computer repair, laptop repair; cable, battery
photo: camera shop, passport photo; camera
copyshop internet_cafe: copy shop, photocopy, internet cafe; print, printing
coworking_space / library cafe: coworking, co working, place to work, somewhere to work
gift: souvenir, gift shop, fridge magnet, keepsake; gift, present, postcard
clothes department_store boutique: clothes, clothing, boutique, jacket, t shirt, jeans, sweater, underwear, raincoat, swimsuit, trousers; coat, shirt, dress, sock, scarf, glove, hat, fashion
shoes: shoe, shoe shop, sneaker, trainers, sandal, footwear, flip flop; boots
shoemaker shoe_repair: cobbler, shoe repair
tailor: tailor, alterations
department_store mall convenience: ; umbrella
mall department_store: mall, shopping centre, shopping center, department store, go shopping; shopping
second_hand charity thrift / antiques: second hand, thrift, vintage, charity shop
antiques / second_hand: antique
books: bookshop, bookstore, book shop, book store, guidebook, buy a book; books
newsagent kiosk: newsagent, newspaper; magazine
stationery: stationery; notebook, pen
tobacco kiosk convenience: tobacco, tobacconist, cigarette, cigar, vape; smokes, lighter
florist: florist, bouquet; flower
jewelry watches: jeweller, jeweler, jewellery, jewelry, necklace, earring
cosmetics perfumery: cosmetics, makeup, make up, perfume, lipstick
toys: toy shop, toy store; toy
bag: suitcase, handbag; backpack, luggage
sports outdoor: sports shop, outdoor shop, hiking gear, camping gear, sportswear
music musical_instrument: record shop, record store, music shop, vinyl
hardware doityourself: hardware store, diy; hardware, tools
locksmith key_cutter: locksmith, key cut, locked out
pet: pet shop, pet store, dog food, cat food
museum / gallery: museum, exhibition
gallery art_gallery / museum arts_centre art: gallery, art gallery
gallery art_gallery museum arts_centre: ; art, painting
artwork: street art, mural, graffiti, sculpture, public art
monument memorial: monument, memorial, statue
castle palace manor fort: castle, palace, fortress
archaeological_site ruins citywalls city_gate: ruins, city wall
place_of_worship: place of worship; pray, worship
viewpoint: viewpoint, view point, lookout, panorama, panoramic, miradouro, photo spot, take photos, take pictures, skyline, scenic, watch the sunset, see the sunset, watch the sunrise; view, sunset, sunrise
park garden picnic_site nature_reserve: green space, somewhere green, greenery, picnic, botanical garden; park, garden, nature, jog, jogging, a run, fresh air
playground / park: playground, play area
playground park zoo aquarium theme_park: family outing
fountain: fountain
beach beach_resort: beach, seaside, sunbathe; surf
swimming_pool water_park / beach: swimming pool; pool
swimming_pool water_park beach: ; swim, swimming
fitness_centre sports_centre: gym, fitness, work out, workout, yoga; exercise
zoo / aquarium: zoo
aquarium: aquarium
cinema: cinema, movie theater, movie theatre; movie, film
theatre concert_hall: theatre, theater, opera, ballet, see a show, see a play; musical
library: library
casino: casino
stadium: stadium
museum gallery cinema aquarium arts_centre: indoors, rainy day, out of the rain; indoor, raining
`;

/** Kinds that the data tells apart only by name: the types, the words for it, and what such names hold. */
export const NAMED_KINDS: [types: string, words: string, inName: RegExp][] = [
  [
    'place_of_worship',
    'cathedral, minster, duomo',
    /cathedr|catedr|kathedr|cattedr|katedr|duomo|sobor|minster|^se\b|\bse$|dom\b/,
  ],
  [
    'place_of_worship',
    'church, chapel, basilica; mass',
    /church|chapel|igreja|capela|iglesia|kirche|kapelle|eglise|chiesa|kerk|khram|tserk|basili|cathedr|^(st|sankt|saint) /,
  ],
  ['place_of_worship', 'synagogue', /s[iy]nagog|jewish|shul/],
  ['place_of_worship', 'mosque', /mosque|mesquita|mezquita|moschee|masjid|camii|islam|mechet/],
  ['place_of_worship', '; temple, shrine', /temple|templo|tempel|shrine|jinja|buddh|hindu|sikh/],
];

/** The kinds that a cuisine or a diet narrows. */
export const EATING_TYPES = 'restaurant fast_food food_court cafe';

export const SIGHTSEEING = {
  types: `attraction museum viewpoint castle palace monument place_of_worship monastery gallery park garden zoo aquarium
    beach archaeological_site city_gate marketplace`,
  words: `something to do, things to do, thing to do, what to do, stuff to do, anything to do, what to see, things to see,
    something to see, anything to see, worth seeing, worth a visit, worth visiting, must see, should i see, should we see,
    can i see, can we see, there to do, there to see, sightseeing, sight, attraction, landmark, highlight, to kill, kill time,
    kill some time, kill an hour, to spare, bored, tourist spot, hidden gem, places to visit, what to visit, free time,
    something fun, anything fun, anything interesting, something interesting, should i visit, should we visit; activity, visit, explore,
    historic, culture, architecture, should i do, should we do, can i do, can we do, should i go, should we go, shall we do`,
};

export const WALKING =
  'walkabout, walking tour, audio tour, audio guide, guided tour, city tour, stroll, a walk, walking route; tour, walks, hike';

/** One a line: OpenStreetMap's values for a cuisine, then the words for it beyond the first value. */
export const CUISINES = `
pizza pizzeria italian: pizzeria
italian pasta pizza trattoria osteria: pasta, spaghetti, risotto, lasagne
sushi japanese: sashimi
japanese sushi ramen: izakaya
ramen noodle noodles japanese: noodle
chinese dumplings: dim sum, dumpling, cantonese, sichuan
asian chinese thai vietnamese japanese korean: oriental
indian curry nepalese pakistani: curry, tandoori, biryani
vietnamese: pho, banh mi
thai: pad thai
mexican tex_mex: taco, burrito, nachos
burger burgers hamburgueria: hamburger, cheeseburger
kebab doner shawarma turkish: doner, shawarma, kebap, gyros
falafel lebanese arab middle_eastern: lebanese, middle eastern, hummus, arabic
steak steak_house steakhouse grill: steakhouse, steak house
barbecue bbq grill churrasqueira: bbq, grill, fire grilled
seafood fish marisqueira: fish, sea food, oyster, shellfish, sardine, bacalhau, octopus, lobster
fish_and_chips: fish n chips
sandwich sandwiches: sub, panini, baguette
tapas spanish: petiscos
spanish tapas: paella
regional local traditional portuguese bavarian: local food, local dish, local cuisine, local speciality, local specialty, traditional food, typical food, locals eat, traditional restaurant, local restaurant
portuguese regional: francesinha
bavarian german regional: schnitzel, bratwurst, sausage, weisswurst, pork knuckle
german bavarian:
crepe crepes pancake: pancake, waffle
chicken: fried chicken, wings
bubble_tea: boba
juice: smoothie, orange juice
salad: healthy food
hot_dog: hotdog
${'french greek turkish korean american mediterranean african brazilian peruvian argentinian moroccan persian afghan ethiopian eritrean russian georgian polish austrian irish british caribbean malaysian indonesian filipino bagel soup organic'.replaceAll(' ', ':\n')}:
`;

/** A place must cater for each diet that is named. */
export const DIETS = `
vegan: plant based
vegetarian vegan: veggie, meat free, meatless, no meat, without meat, dont eat meat
gluten_free: coeliac, celiac, no gluten, without gluten, glutenfree, gluten
lactose_free dairy_free vegan: dairy free, lactose
halal:
kosher:
pescetarian: pescatarian
`;

/** Asked-for qualities. The listings can tell only the first two groups, and the answer names any other as unchecked. */
export const WISHES = {
  wheelchair: `wheelchair, wheel chair, wheelchair accessible, wheelchair access, wheelchair friendly, wheelchair user,
    uses a wheelchair, accessible, step free, disabled, disabled access, handicap, handicapped, barrier free, mobility scooter`,
  public: 'public',
  unchecked: `free, cheap, cheaper, cheapest, cheaply, affordable, budget, inexpensive, reasonably priced, reasonable, good value,
    expensive, pricey, upscale, posh, luxury, fine dining, michelin, five star, 5 star, 4 star, 3 star, best, top, top rated,
    well rated, highly rated, good reviews, popular, romantic, quiet, quieter, peaceful, cosy, cozy, lively, casual, trendy,
    noisy, loud, busy, crowded, touristy, clean, spicy, homemade, outdoor, outdoors, outside seating, sit outside, eat outside,
    outdoor seating, seating, terrace, patio, rooftop, waterside, sea view, river view, air conditioning, air conditioned, dog friendly,
    pet friendly, dogs allowed, allows dogs, with my dog, with a dog, with our dog, family friendly, kid friendly,
    child friendly, high chair, english speaking, speaks english, speak english, in english, gay, gay friendly, delivery,
    delivers, takes cards, accepts cards, credit card, pay by card, non smoking, smoke free, reservation, atmosphere`,
};

/** What a dish may hold, beyond the cuisines above, and the cuisines to leave out with it. */
export const INGREDIENTS = `
fish seafood shellfish shrimp prawn crab lobster oyster mussel clam squid octopus crustacean mollusc: seafood fish sushi fish_and_chips poke marisqueira peixe fisch oyster lobster crab bacalhau sardinha pesc
pork ham bacon: pork bavarian sausage hot_dog leitao
beef: steak steak_house burger beef
nut peanut sesame soy soya egg milk dairy lactose wheat mushroom garlic onion alcohol sugar:
`;

/** Words for a kind of place that also tell of trouble, beside the symptoms after a semicolon above. */
export const TROUBLE =
  /^(?:insulin|inhaler|tooth ?ache|cops|police|pickpocket\w*|(?:car )?broken? down|(?:car )?wont start|flat t[iy]re|puncture|locked out)$/;
