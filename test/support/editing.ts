import { randomUUID } from 'node:crypto';
import { editingApi } from '../../src/contract/editing.ts';
import { PORTO } from './world.ts';

export const csvFile = (...lines) => new Blob([lines.join('\n')]);

export const saveListing = (editor, listing) =>
  editor.api(editingApi.saveListing, { params: { id: listing.id }, body: listing });
export const saveGuide = (editor, guide) => editor.api(editingApi.saveGuide, { params: { id: guide.id }, body: guide });

const fresh = () => ({ id: randomUUID(), regionId: 'porto', version: null });

export const addListing = (editor, fields = {}) =>
  saveListing(editor, { ...fresh(), name: 'Test café', category: 'food', ...PORTO, ...fields });
export const addGuide = (editor, fields = {}) =>
  saveGuide(editor, { ...fresh(), title: 'Test guide', body: 'Walk downhill.', ...fields });
