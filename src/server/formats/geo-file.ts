import { t } from '../../contract/language/words.ts';
import { badFile } from './bad-file.ts';
import type { Bytes } from './decode.ts';
import { collectInto, type GeoFile, MAX_FEATURES } from './geo-features.ts';
import { readGpx } from './gpx.ts';
import { readKml } from './kml.ts';
import { type Limit, refuseOverLimits } from './limits.ts';
import { walkXml, type XmlVisitor } from './xml.ts';
import { isZip, openZip } from './zip.ts';

const PLACES: Limit = { pattern: /<(?:Placemark|wpt)\b/g, most: MAX_FEATURES, what: 'places' };

/** Returns a way to read the XML, as often as needed. */
async function unpack(bytes: Buffer): Promise<() => Bytes> {
  if (!isZip(bytes)) return () => bytes;
  const zip = await openZip(bytes);
  const main = zip.names.find((name) => /\.kml$/i.test(name));
  if (!main) throw badFile(t('That is not a GPX, KML or KMZ file.'));
  return () => zip.read(main);
}

/** Reads GPX, KML or KMZ, told apart by their content. It is heavy work, so the server calls it in a subprocess. */
export async function readGeoFile(bytes: Buffer): Promise<GeoFile> {
  const file: GeoFile = { points: [], lines: [], areas: [], faults: [] };
  let format: XmlVisitor | undefined;
  const read = await unpack(bytes);
  await refuseOverLimits(read(), [PLACES]);
  await walkXml(read(), {
    open(element) {
      if (format) format.open?.(element);
      else if (element.name === 'gpx') format = readGpx(collectInto(file));
      else if (element.name === 'kml' || element.name === 'Document') format = readKml(collectInto(file));
      else throw badFile(t('That is not a GPX, KML or KMZ file.'));
    },
    close: (element) => format?.close(element),
  });
  return file;
}
