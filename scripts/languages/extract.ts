import { writeFileSync } from 'node:fs';
import { catalogueFile, formatCatalogue, messagesBySource, readCatalogue, TRANSLATED } from './catalogues.ts';

// Brings each catalogue in line with the source. Lingui's own command cannot, without macros, and those need Babel.

const origins = messagesBySource('src');
for (const language of TRANSLATED) {
  const known = await readCatalogue(language);
  writeFileSync(catalogueFile(language), await formatCatalogue(language, origins, known));
  console.log(`${language}: ${[...origins.keys()].filter((id) => !known[id]).length} of ${origins.size} to translate`);
}
