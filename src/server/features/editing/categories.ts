import type { ListingCategory } from '../../../contract/explore.ts';
import { fold } from '../../../contract/text.ts';

const WORDS: Record<ListingCategory, string> = {
  food: 'food eat eating drink dining restaurant cafe coffee bar pub bistro bakery pizzeria tavern biergarten brewery nightlife restaurante ristorante comida gastronomia gastronomie essen ресторан кафе еда',
  stay: 'stay sleep accommodation lodging hotel hostel motel inn guesthouse guest apartment camp campsite camping campground alojamento alojamiento hebergement unterkunft отель гостиница',
  shop: 'shop shopping buy store retail market supermarket mall boutique bookshop bookstore convenience souvenir bank atm loja compras tienda magasin einkaufen geschaft магазин',
  sight:
    'sight sightseeing see attraction landmark museum gallery monument memorial viewpoint park garden church cathedral temple mosque castle palace tower beach theatre theater culture artwork museu museo musee monumento miradouro sehenswurdigkeit sehenswurdigkeiten музей',
  transport:
    'transport transportation transit station train rail railway metro subway tram bus ferry airport taxi parking fuel transporte verkehr bahnhof транспорт',
  health:
    'health healthcare medical pharmacy pharmacies chemist hospital clinic doctor dentist saude salud sante gesundheit farmacia pharmacie apotheke аптека больница',
};

const BY_WORD = new Map(
  Object.entries(WORDS).flatMap(([category, words]) =>
    words.split(' ').map((word) => [word, category as ListingCategory] as const),
  ),
);

/** The category that words such as “Restaurants” or “Transportation hub” point to. The last such word decides. */
export function categoryIn(text = ''): ListingCategory | undefined {
  return fold(text.slice(0, 200))
    .split(' ')
    .map((word) => BY_WORD.get(word) ?? BY_WORD.get(word.replace(/s$/, '')))
    .findLast((category) => category !== undefined);
}
