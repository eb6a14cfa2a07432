import * as ionicons from 'ionicons/icons';
import type { Plugin } from 'vite';

const icons: Record<string, string> = ionicons;
const ICON_IMPORT = /import \{([^}]+)\} from ['"]ionicons\/icons['"];/g;
const ZOD_JSON_SCHEMA = /\/zod\/v4\/core\/(json-schema-processors|to-json-schema)\.js$/;
const EXPORT = /(?<=^export (?:const|function) )\w+/gm;

/** Ionicons is one module, so the icons of every screen would otherwise travel with the first. */
const inlineIcons: Plugin = {
  name: 'inline-icons',
  apply: 'build',
  transform: {
    filter: { id: /\/src\/app\/.*\.tsx?$/, code: 'ionicons/icons' },
    handler: (code) =>
      code.replace(ICON_IMPORT, (_line, list: string) =>
        [...list.matchAll(/(\w+)(?: as (\w+))?/g)]
          .map(([, name, alias = name]) => `const ${alias} = ${JSON.stringify(icons[name ?? ''])};`)
          .join(''),
      ),
  },
};

/** Every zod schema can describe itself as JSON Schema, which only the server asks for. */
const dropJsonSchema: Plugin = {
  name: 'drop-json-schema',
  apply: 'build',
  transform: {
    filter: { id: ZOD_JSON_SCHEMA },
    handler: (code) => (code.match(EXPORT) ?? []).map((name) => `export const ${name} = () => undefined;`).join('\n'),
  },
};

/** Keeps out of the first screen's JavaScript what the bundler cannot tell is unused there. */
export const slim = (): Plugin[] => [inlineIcons, dropJsonSchema];
