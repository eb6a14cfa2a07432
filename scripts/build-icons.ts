import * as ionicons from 'ionicons/icons';
import type { Plugin } from 'vite';

const icons: Record<string, string> = ionicons;
const ICON_IMPORT = /import \{([^}]+)\} from ['"]ionicons\/icons['"];/g;

/** Ionicons is one module, so the icons of every screen would otherwise travel with the first. */
export const inlineIcons: Plugin = {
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
