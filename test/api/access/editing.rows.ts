import { editingApi } from '../../../src/contract/editing.ts';
import { addGuide, addListing, csvFile } from '../../support/editing.ts';
import { inPorto } from './cast.ts';

const EDITORS_HERE = ['assigned', 'unassigned'];

const reading = (add) => async (cast) => ({ params: { id: (await add(cast.assigned)).id } });
const saving = (add) => async (cast) => {
  const record = await add(cast.assigned);
  return { params: { id: record.id }, body: record };
};
const deleting = (add) => async (cast) => {
  const { id, version } = await add(cast.assigned);
  return { params: { id }, query: { version } };
};

export const rows = [
  { endpoint: editingApi.readListing, arrange: reading(addListing) },
  { endpoint: editingApi.saveListing, arrange: saving(addListing) },
  { endpoint: editingApi.deleteListing, arrange: deleting(addListing) },
  { endpoint: editingApi.listGuides, arrange: inPorto },
  { endpoint: editingApi.readGuide, arrange: reading(addGuide) },
  { endpoint: editingApi.saveGuide, arrange: saving(addGuide) },
  { endpoint: editingApi.deleteGuide, arrange: deleting(addGuide) },
  {
    endpoint: editingApi.importListings,
    arrange: () => ({ ...inPorto(), file: csvFile('name,lat,lon', 'A,41,-8.6') }),
  },
  { endpoint: editingApi.exportListings, arrange: inPorto },
].map((row) => ({ ...row, staffRole: 'editor', refusals: { otherRegion: 403 }, allowed: EDITORS_HERE }));
