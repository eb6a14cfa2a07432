// untranslated file: the words that files use, whatever the editor's language
import type { ListingCategory } from '../../../contract/explore.ts';

/**
 * One OpenStreetMap type a line, then what else a spreadsheet or a sign calls it. A line with no type holds the words
 * for the category alone. Words after the semicolon mean too many things to count in a name, and one that starts with
 * a hyphen may end a longer word.
 */
export const KIND_WORDS: Record<ListingCategory, string> = {
  food: `
    : pizza, burger, sushi, kebab, grill, tapas; food, eat, eating, drink, dining, nightlife, comida, gastronomia, gastronomie, essen, еда
    restaurant: restaurante, ristorante, bistro, brasserie, trattoria, osteria, pizzeria, steakhouse, diner, taverna, wirtshaus, gasthaus, gasthof, gaststatte, marisqueira, churrasqueira, ресторан
    cafe: coffee, coffee shop, coffee house, coffeehouse, caffe, cafeteria, kaffee, kaffeehaus, tea room, tearoom, кафе, кофейня
    fast_food: takeaway, take away, snack bar, imbiss; street food
    food_court:
    bar: wine bar, cocktail bar, бар; cocktail
    pub: tavern, taberna, kneipe, beer hall, taproom, cervejaria, -brauhaus, паб
    biergarten: beer garden, beergarden, -biergarten, biergaerten
    brewery: -brauerei
    winery: weingut
    bakery: padaria, panaderia, boulangerie, panificio, -backerei, baeckerei, bakkerij, пекарня
    pastry: patisserie, pastry shop, pastelaria, pasteleria, pasticceria, confeitaria, konditorei
    ice_cream: ice cream shop, gelato, gelateria, gelataria, heladeria, eisdiele, eiscafe`,
  stay: `
    : inn, lodge; stay, sleep, accommodation, lodging, alojamento, alojamiento, hebergement, unterkunft, unterkunfte
    hotel: -hotel, hoteis, albergo, отель, гостиница
    hostel: albergue, jugendherberge, auberge de jeunesse, ostello, хостел
    motel:
    guest_house: guesthouse, bed and breakfast, bed breakfast, b b, pension, pensao, gastehaus; guest
    apartment: holiday flat, ferienwohnung, apartamento
    camp_site: campsite, campground, camping, campingplatz, campismo; camp
    caravan_site: caravan park, rv park
    alpine_hut:
    chalet:`,
  shop: `
    : shop, store, boutique, loja, tienda; shopping, buy, retail, compras, magasin, einkaufen, geschaft, магазин
    supermarket: supermercado, supermarkt, supermarche, supermercato, grocery, grocery store, супермаркет
    convenience: convenience store, corner shop, minimarket, minimercado
    kiosk:
    marketplace: market, mercado, mercato, markt, wochenmarkt, flohmarkt, bazaar, рынок; marche
    mall: shopping centre, shopping center, shopping mall, centro comercial, einkaufszentrum
    department_store: kaufhaus
    books: bookshop, bookstore, book shop, book store, livraria, libreria, librairie, buchhandlung
    gift: gift shop, museum shop, souvenir, souvenir shop
    clothes: clothing, clothes shop, clothing store; fashion
    shoes: shoe shop, shoe store
    chemist: drogerie, drogaria
    butcher: metzgerei, talho, boucherie
    florist: flower shop
    hairdresser: barber, barber shop, friseur
    beauty: nail bar, nail salon, beauty bar, beauty salon
    alcohol: liquor store, off licence
    laundry: laundromat, launderette, waschsalon, lavandaria, lavanderia
    wine: wine shop, garrafeira
    bicycle: bike shop, bicycle shop
    mobile_phone: phone shop
    atm: cash machine, cashpoint, geldautomat, bankomat, multibanco, банкомат
    bank: sparkasse; banco, banque, banca, банк
    bureau_de_change: currency exchange, money exchange, wechselstube
    post_office: postamt, correios, correos`,
  sight: `
    : palace, tower, bridge, palacio, torre, ponte; sight, sightseeing, see, things to do, historic site, culture, sehenswurdigkeit
    attraction: ; tourist attraction, landmark
    museum: -museum, museen, museu, museo, musee, музей
    gallery: art gallery, galerie, galeria, галерея
    artwork: statue, sculpture; public art, street art
    monument: monumento, -denkmal, памятник
    memorial:
    viewpoint: view point, lookout, miradouro, mirador, aussichtspunkt
    park: parque, parc, parco, парк
    garden: garten, jardim, jardin, giardino
    playground: spielplatz
    place_of_worship: church, chapel, cathedral, basilica, temple, mosque, synagogue, igreja, capela, catedral, iglesia, eglise, chiesa, -kirche, moschee, церковь, собор, храм
    castle: castelo, castillo, schloss, fortress
    ruins:
    beach: praia, playa, plage, пляж
    theatre: -theater, teatro, opera house, театр
    cinema: movie theater, movie theatre, kino
    library: biblioteca, -bibliothek
    nightclub: night club, discoteca
    zoo: tierpark, зоопарк
    aquarium:
    theme_park: amusement park
    swimming_pool: schwimmbad, freibad, piscina
    information: tourist information, tourist office, visitor centre, visitor center`,
  transport: `
    : ; transport, transportation, transit, transporte, verkehr, транспорт
    station: train station, railway station, metro station, subway station, -bahnhof, estacao, estacion, stazione, gare, вокзал; train, rail, railway, metro, subway
    bus_stop: haltestelle, bushaltestelle; bus
    bus_station: coach station, bus terminal, busbahnhof
    tram_stop: ; tram
    ferry_terminal: ferry
    airport: flughafen, aeroporto, aeropuerto, aeroport, аэропорт
    taxi: taxi rank, такси
    parking: car park, parking lot, parking garage, parkhaus, parkplatz, estacionamento, parque de estacionamento, парковка
    fuel: petrol station, gas station, filling station, service station, fuel station, tankstelle, gasolinera, азс; petrol
    charging_station: ev charging, ev charger, ladestation
    car_rental: car hire, rent a car, autovermietung
    bicycle_rental: bike rental, bike hire, fahrradverleih
    car_repair: auto repair, mechanic, autowerkstatt
    left_luggage: luggage storage`,
  health: `
    : ; health, healthcare, medical, saude, salud, sante, gesundheit
    pharmacy: chemist, drugstore, drug store, pharmacy store, pharmacy shop, chemist shop, farmacia, pharmacie, -apotheke, apotheek, apteka, eczane, аптека, аптеки
    hospital: -krankenhaus, krankenhauser, -klinikum, hospitais, hopital, ospedale, ziekenhuis, больница; emergency room
    clinic: medical centre, medical center, medical clinic, health centre, health center, urgent care, centro de saude, поликлиника; clinic, clinica, clinique, klinik
    doctors: doctors office, arztpraxis, hausarzt; doctor, gp, physician, arzt, arzte, medico, medecin
    dentist: dental, dental clinic, dentista, dentiste, clinica dentaria, clinica dental, zahnarzt, zahnarzte, zahnarztpraxis, стоматология
    veterinary: vet, veterinarian, veterinary clinic, veterinary hospital, animal hospital, pet hospital, hospital veterinario, tierarzt, tierklinik
    optician: optiker
    police: police station, polizei, policia, полиция
    fire_station: feuerwehr, bombeiros
    embassy: consulate, botschaft, konsulat, embaixada
    toilets: toilet, restroom, wc, toilette, туалет
    drinking_water: drinking fountain, trinkwasser
    defibrillator: aed`,
};
