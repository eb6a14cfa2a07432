import { expect, test } from 'vitest';
import { findLinks } from '../../src/app/features/chat/conversation/links.ts';

const linksIn = (text, countryCode, emergencyNumber = '112') =>
  findLinks(text, { countryCode, emergencyNumber }).map(({ start, end, href }) => [text.slice(start, end), href]);

test.for([
  ['See https://example.org/a_(b)?q=1#c.', 'pt', 'https://example.org/a_(b)?q=1#c', 'https://example.org/a_(b)?q=1#c'],
  ['Tickets (www.cp.pt/passageiros), cheap', 'pt', 'www.cp.pt/passageiros', 'https://www.cp.pt/passageiros'],
  ['Try visitporto.travel!', 'pt', 'visitporto.travel', 'https://visitporto.travel'],
  ['https://example.org/222001234', 'pt', 'https://example.org/222001234', 'https://example.org/222001234'],
  ['Write to ana@example.org.', 'pt', 'ana@example.org', 'mailto:ana@example.org'],
  ['Mine is +44 20 7946 0958, thanks', 'pt', '+44 20 7946 0958', 'tel:+442079460958'],
  ['0049 89 23396500', 'pt', '0049 89 23396500', 'tel:+498923396500'],
  ['The clinic: 222 001 234.', 'pt', '222 001 234', 'tel:+351222001234'],
  ['Taxi 089/21610', 'de', '089/21610', 'tel:+498921610'],
  ['Phone (212) 555-0123', 'us', '(212) 555-0123', 'tel:+12125550123'],
  ['Au 01.42.68.53.00', 'fr', '01.42.68.53.00', 'tel:+33142685300'],
  ['Call 112 now!', 'pt', '112', 'tel:112'],
  ['اتصل بالرقم 112 الآن', 'de', '112', 'tel:112'],
  ['请拨打112。', 'de', '112', 'tel:112'],
  ['すぐに112番に電話してください', 'de', '112', 'tel:112'],
  ['Ring 112 now!', 'de', '112', 'tel:112'],
  ['If it hurts, ring 112.', 'de', '112', 'tel:112'],
  ['Please ring 110.', 'de', '110', 'tel:110'],
  ['Call an ambulance on 112.', 'pt', '112', 'tel:112'],
  ['Rufen Sie die Polizei: 110', 'de', '110', 'tel:110'],
  ['Rufen Sie die 116 117 an', 'de', '116 117', 'tel:116117'],
  ['Ligue para o 112.', 'pt', '112', 'tel:112'],
])('“%s” has one link', ([text, country, words, href]) => {
  expect(linksIn(text, country)).toEqual([[words, href]]);
});

test('each of several numbers is a link, and one of two digits only if it is the emergency number', () => {
  expect(linksIn('Dial 112 or 110', 'de').map(([, href]) => href)).toEqual(['tel:112', 'tel:110']);
  expect(linksIn('Appelez le 15', 'fr', '15')).toEqual([['15', 'tel:15']]);
  expect(linksIn('Call 15 minutes before', 'de')).toEqual([]);
});

test.for([
  'javascript:alert(1)',
  'file:///etc/passwd and data:text/html,<b>x</b>',
  'Rua das Flores 112, 4050-262 Porto',
  'Call a taxi to Rua Nova 112, or call me at 1030',
  'Take bus 112 at 08:30-09:15, or 08.30-09.15, or 0830-0915',
  'On 05.01.2027, 2027-01-05 or 05/01/2027',
  'I am at 48.137154, 11.576124',
  'It costs 1,250.00 or 12500 yen, e.g. at 5 p.m.',
  'Flight LH 1234, seat 23',
  'Frankfurter Ring 227',
  'bin am innsbrucker ring 112',
  'Karl-Marx-Ring 110, München',
])('“%s” has none', (text) => {
  for (const country of ['pt', 'de', 'us', 'dk', 'xx']) expect(linksIn(text, country), country).toEqual([]);
});
