import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readCoordinates, readLatAndLon } from '../../src/contract/geo/coordinates.ts';

const near = (lat, lon) => ({ value: { lat: expect.closeTo(lat, 4), lon: expect.closeTo(lon, 4) } });

test.for([
  '48.25278, -11.63889',
  ' (48.25278,-11.63889) ',
  '48.25278 −11.63889',
  '48,25278 -11,63889',
  '48,25278, -11,63889',
  '48,25278,-11,63889',
  '48,25278; -11,63889',
  '48.25278\t-11.63889',
  '\u200E48.25278° N, 11.63889° W',
  '48.25278N11.63889W',
  'N48.25278 W11.63889',
  `48°15'10"N 11°38'20"W`,
  `48°15'10"N11°38'20"W`,
  '48° 15′ 10,0″ N, 11° 38′ 20,0″ W',
  '48º15’10” North 11º38’20” West',
  `48°15'10'' -11°38'20''`,
  `48 deg 15' 10.00" N, 11 deg 38' 20.00" W`,
  '48 15 10 n 11 38 20 w',
  'N 48° 15.167 W 011° 38.333',
  `11°38'20"W 48°15'10"N`,
  'Lat: 48.25278, Long: -11.63889',
  '{"lng": -11.63889, "lat": 48.25278}',
  'POINT (-11.63889 48.25278)',
  'geo:48.25278,-11.63889,520;u=35',
  'geo:0,0?q=48.25278,-11.63889(Our%20car)',
  'https://www.google.com/maps/@48.25278,-11.63889,17z',
  'https://www.google.com/maps/place/Inn/@48.2,-11.6,12z/data=!3d48.1!4d-11.1!8m2!3d48.25278!4d-11.63889?entry=ttu',
  `https://www.google.de/maps/place/48%C2%B015'10.0%22N+11%C2%B038'20.0%22W/@48.2,-11.6,12z`,
  'https://www.google.com/maps/search/48.25278,+-11.63889',
  'https://www.google.com/maps/dir/?api=1&origin=48.1,-11.1&destination=48.25278%2C-11.63889',
  'I am here: maps.google.com/?q=48.25278,-11.63889 come soon',
  'https://maps.apple.com/?q=Parked%20Car&ll=48.25278,-11.63889',
  'https://maps.apple.com/?q=24%2F7&ll=48.25278,-11.63889',
  'https://www.google.com/maps/place/7+11/@48.25278,-11.63889,17z',
  'https://www.openstreetmap.org/?mlat=48.25278&mlon=-11.63889#map=12/48.2/-11.6',
  'https://www.openstreetmap.org/#map=19/48.25278/-11.63889&layers=C',
  'https://www.bing.com/maps?cp=48.25278~-11.63889&lvl=16',
  'https://yandex.com/maps/?ll=-11.63889%2C48.25278&z=16',
])('%s is read', (text) => {
  expect(readCoordinates(text)).toEqual(near(48.25278, -11.63889));
});

test.for([
  '48.25278',
  '48,25',
  '48 15 11 38',
  '48,25,11',
  '48.25 - 11.63',
  '48.25, 11.63, 520',
  '48.25 N 11.63 O',
  '48.25 N 11.63 S',
  `48°75'N 11°38'E`,
  '148.25, 11.63',
  'Marienplatz 8',
  'geo:0,0?q=Marienplatz',
  'https://maps.app.goo.gl/Ab12Cd34',
  'https://www.google.com/maps/dir/Munich/Augsburg/@48.25,11.22,10z',
])('%s is refused, not guessed at', (text) => {
  expect(readCoordinates(text)).toEqual({ fault: expect.any(Function) });
});

test('any position is read back from degrees, minutes and seconds, in one field or in two', () => {
  const angle = (most, sides) =>
    fc.tuple(fc.nat(most - 1), fc.nat(59), fc.nat(599), fc.nat(1)).map(([degrees, minutes, tenths, side]) => ({
      value: (degrees + minutes / 60 + tenths / 36_000) * (side ? -1 : 1),
      parts: [`${degrees}°`, `${minutes}'`, `${(tenths / 10).toFixed(1)}"`, sides[side]],
    }));
  const marks = fc.tuple(fc.constantFrom('', ' '), fc.constantFrom('.', ','), fc.constantFrom(' ', ', ', ',', ' / '));
  const property = fc.property(angle(90, 'NS'), angle(180, 'EW'), marks, (lat, lon, [gap, point, between]) => {
    const texts = [lat, lon].map(({ parts }) => parts.join(gap).replace('.', point));
    expect(readCoordinates(texts.join(between))).toEqual(near(lat.value, lon.value));
    expect(readLatAndLon(...texts)).toEqual(near(lat.value, lon.value));
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});
