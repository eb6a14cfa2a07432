import { createHash } from 'node:crypto';
import { compileMessageOrThrow } from '@lingui/message-utils/compileMessage';
import { difference, pick } from 'es-toolkit';
import type { Plugin, Rolldown } from 'vite';
import { LANGUAGE_CODES } from '../../src/contract/language/languages.ts';
import { englishOf } from '../../src/contract/language/words.ts';
import { compileCatalogue, TRANSLATED } from './catalogues.ts';
import { messagesIn } from './messages.ts';

const DEVELOPMENT_FOLDER = '/languages';

/** The modules that load with the page. */
function firstModules(bundle: Rolldown.OutputBundle): string[] {
  const chunks = new Set(Object.values(bundle).filter((file) => file.type === 'chunk' && file.isEntry));
  const modules: string[] = [];
  for (const chunk of chunks) {
    if (chunk.type !== 'chunk') continue;
    modules.push(...chunk.moduleIds);
    for (const name of chunk.imports) if (bundle[name]) chunks.add(bundle[name]);
  }
  return modules;
}

/** Gives the app two files for each language: the first screen's messages, and the rest. */
export function catalogues(): Plugin {
  const idsByModule = new Map<string, string[]>();
  let folder = DEVELOPMENT_FOLDER;
  return {
    name: 'catalogues',
    enforce: 'pre',
    transform: {
      filter: { id: /\/src\/.*\.tsx?$/, code: '/words.ts' },
      handler(code, file) {
        const calls = messagesIn(file, code);
        idsByModule.set(
          file,
          calls.map(({ id }) => id),
        );
        // English comes with the code, so it is there when no catalogue is. The app has no compiler, so it comes compiled.
        const ends = calls.flatMap(({ id, call }) => (call.arguments[1] ? [{ id, at: call.arguments[1].end }] : []));
        return ends
          .sort((a, b) => b.at - a.at)
          .reduce(
            (text, { id, at }) =>
              `${text.slice(0, at)}, ${JSON.stringify(compileMessageOrThrow(englishOf(id)))}${text.slice(at)}`,
            code,
          );
      },
    },
    async generateBundle(_options, bundle) {
      const idsOf = (modules: string[]): string[] => modules.flatMap((file) => idsByModule.get(file) ?? []);
      const first = idsOf(firstModules(bundle));
      const parts = Object.entries({ first, rest: difference(idsOf([...idsByModule.keys()].sort()), first) });
      const files = new Map<string, string>();
      for (const language of TRANSLATED) {
        const messages = await compileCatalogue(language);
        for (const [part, ids] of parts) files.set(`${language}-${part}.json`, JSON.stringify(pick(messages, ids)));
      }
      folder = `/languages/${createHash('sha256')
        .update([...files.values()].join())
        .digest('hex')
        .slice(0, 10)}`;
      for (const [name, source] of files)
        this.emitFile({ type: 'asset', fileName: `${folder.slice(1)}/${name}`, source });
    },
    transformIndexHtml: () => [
      { tag: 'meta', attrs: { name: 'catalogues', content: folder, 'data-languages': LANGUAGE_CODES.join() } },
    ],
    configureServer({ middlewares }) {
      for (const language of TRANSLATED) {
        middlewares.use(`${folder}/${language}-rest.json`, (_request, response) => response.end('{}'));
        middlewares.use(`${folder}/${language}-first.json`, async (_request, response) =>
          response.end(JSON.stringify(await compileCatalogue(language))),
        );
      }
    },
  };
}
