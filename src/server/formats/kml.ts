import { t } from '../../contract/language/words.ts';
import { addDetail, type Collector, type Draft, startDraft } from './geo-features.ts';
import type { XmlElement, XmlVisitor } from './xml.ts';

function shapeOf(holder: XmlElement | undefined): Draft['shapes'][number]['kind'] | undefined {
  if (holder?.name === 'Point') return 'point';
  if (holder?.name === 'LineString') return 'line';
  return holder?.name === 'LinearRing' && holder.parent?.name !== 'innerBoundaryIs' ? 'area' : undefined;
}

export function readKml({ addPosition, finish }: Collector): XmlVisitor {
  const folders = new WeakMap<XmlElement, string>();
  let draft: Draft | undefined;

  function addCoordinates(to: Draft, { text, parent }: XmlElement): void {
    const kind = shapeOf(parent);
    if (!kind) return;
    to.shapes.push({ kind, positions: [] });
    const tuples = text.replace(/\s+/g, ' ').replace(/ ?, ?/g, ',');
    for (const [tuple] of tuples.matchAll(/\S+/g)) {
      const [lon, lat, , extra] = tuple.split(',', 4);
      if (extra !== undefined)
        to.fault ??= t('“{text}” is not a position. Use decimal points.', { text: tuple.slice(0, 60) });
      addPosition(to, lat, lon);
    }
  }

  return {
    open({ name, line, parent }) {
      if (name === 'Placemark') draft = startDraft(line, parent && folders.get(parent));
      else if (name === 'Track') draft?.shapes.push({ kind: 'line', positions: [] });
    },
    close(element) {
      const { name, text, parent, attributes } = element;
      if (name === 'name' && parent?.name === 'Folder') folders.set(parent, text.trim());
      if (!draft) return;
      if (name === 'Placemark') {
        const isDrawn = draft.shapes.some(({ positions }) => positions.length > 0);
        if (!isDrawn) draft.fault ??= t('It has no point, line or area.');
        finish(draft);
        draft = undefined;
      } else if (name === 'coordinates') addCoordinates(draft, element);
      else if (name === 'coord') addPosition(draft, ...text.trim().split(/\s+/, 2).reverse());
      else if (name === 'value') draft.feature.fields.push([parent?.attributes.name ?? '', text.trim()]);
      else if (name === 'SimpleData') draft.feature.fields.push([attributes.name ?? '', text.trim()]);
      else if (parent?.name === 'Placemark') addDetail(draft, element);
    },
  };
}
