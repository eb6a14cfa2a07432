import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import type { Messages } from '@lingui/core';
import { formatter } from '@lingui/format-po';
import { compileMessageOrThrow } from '@lingui/message-utils/compileMessage';
import { pick, union } from 'es-toolkit';
import { LANGUAGE_CODES, type Language } from '../../src/contract/language/languages.ts';
import { packagePath } from '../../src/server/paths.ts';
import { messagesIn } from './messages.ts';

export const TRANSLATED = LANGUAGE_CODES.filter((code) => code !== 'en');

const PO = formatter({ lineNumbers: false, explicitIdAsDefault: true });

export const catalogueFile = (language: Language): string => packagePath(`src/locales/${language}.po`);

export async function formatCatalogue(
  language: Language,
  origins: Map<string, string[]>,
  translations: Record<string, string>,
): Promise<string> {
  const entries = [...origins].map(([id, files]) => [
    id,
    { translation: translations[id] ?? '', origin: files.map((file) => [file]) },
  ]);
  const filename = catalogueFile(language);
  return PO.serialize(Object.fromEntries(entries), {
    locale: language,
    sourceLocale: 'en',
    filename,
    existing: readFileSync(filename, 'utf8'),
  });
}

/** Each translation by its message's id. One that is still empty is left out. */
export async function readCatalogue(language: Language): Promise<Record<string, string>> {
  const filename = catalogueFile(language);
  const entries = Object.entries(
    await PO.parse(readFileSync(filename, 'utf8'), { locale: language, sourceLocale: 'en', filename }),
  );
  return Object.fromEntries(
    entries.flatMap(([id, { translation, obsolete }]) => (translation && !obsolete ? [[id, translation]] : [])),
  );
}

export async function compileCatalogue(language: Language): Promise<Messages> {
  const entries = Object.entries(await readCatalogue(language));
  return Object.fromEntries(entries.map(([id, translation]) => [id, compileMessageOrThrow(translation)]));
}

/** The TypeScript files in these folders, by their path from the project's root. */
export function sourceFiles(...folders: string[]): string[] {
  return folders.flatMap((folder) =>
    readdirSync(packagePath(folder), { recursive: true, encoding: 'utf8' })
      .filter((name) => /\.tsx?$/.test(name) && !name.includes('node_modules'))
      .map((name) => `${folder}/${name}`),
  );
}

/** Each message's id, with the files that use it, in the order of the source. */
export function messagesBySource(...folders: string[]): Map<string, string[]> {
  const origins = new Map<string, string[]>();
  for (const file of sourceFiles(...folders).sort()) {
    for (const { id } of messagesIn(file, readFileSync(packagePath(file), 'utf8'))) {
      origins.set(id, union(origins.get(id) ?? [], [file]));
    }
  }
  return origins;
}

export async function buildServerCatalogues(): Promise<void> {
  const ids = [...messagesBySource('src/contract', 'src/server').keys()];
  mkdirSync(packagePath('dist/languages'), { recursive: true });
  for (const language of TRANSLATED) {
    writeFileSync(
      packagePath(`dist/languages/${language}.json`),
      JSON.stringify(pick(await compileCatalogue(language), ids)),
    );
  }
}
