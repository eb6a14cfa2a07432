import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { packagePath } from '../../../src/server/paths.ts';

export const readProjectFile = (path) => readFileSync(packagePath(path), 'utf8');
const manifestOf = (name) => JSON.parse(readProjectFile(`node_modules/${name}/package.json`));
const { dependencies, devDependencies } = JSON.parse(readProjectFile('package.json'));

/** Found as Capacitor finds them. */
export const PLUGIN_PACKAGES = Object.keys({ ...dependencies, ...devDependencies }).filter(
  (name) => manifestOf(name).capacitor?.android,
);

export function nativeSourceOf(name, platform) {
  const folder = packagePath(`node_modules/${name}/${platform}`);
  return readdirSync(folder, { recursive: true })
    .filter((file) => /\.(java|kt|swift|m)$/.test(file) && !/test/i.test(file))
    .map((file) => readFileSync(join(folder, file), 'utf8'))
    .join('\n');
}

const METHOD = {
  android:
    /@PluginMethod(?<type>\([^)]*\))?\s+(?:@\w+(?:\([^)]*\))?\s+)*(?:public |override )*(?:void|fun) (?<name>\w+)/g,
  ios: /(?:CAPPluginMethod\(\s*name: "|\.init\(name: "|\.init\(#selector\(|CAP_PLUGIN_METHOD\()(?<name>\w+)(?<type>[^)]*)/g,
};
/** Every plugin inherits these. */
const INHERITED = {
  addListener: undefined,
  removeListener: undefined,
  checkPermissions: 'promise',
  requestPermissions: 'promise',
};

/** Each plugin's methods, as the platform would announce them to the page, and a check of what passes between them. */
export function readPlugins(platform) {
  const plugins = PLUGIN_PACKAGES.map((packageName) => {
    const [android, ios] = ['android', 'ios'].map((each) => nativeSourceOf(packageName, each));
    const own = { android, ios }[platform];
    const { name } = android.match(/@CapacitorPlugin\(\s*name = "(?<name>\w+)"/).groups;
    const declared = [...own.matchAll(METHOD[platform])].map(({ groups }) => [
      groups.name,
      /callback/i.test(groups.type ?? '') ? 'callback' : 'promise',
    ]);
    const methods = Object.entries({ ...Object.fromEntries(declared), ...INHERITED });
    // Error codes are put together from parts, and listed whole only in the README.
    const texts = { own, either: android + ios, readme: readProjectFile(`node_modules/${packageName}/README.md`) };
    return { name, methods: methods.map(([method, rtype]) => ({ name: method, rtype })), texts };
  });

  const keysOf = (value) =>
    Object.entries(typeof value === 'object' ? (value ?? {}) : {}).flatMap(([key, inner]) => [
      ...(Array.isArray(value) ? [] : [key]),
      ...(key === 'data' ? [] : keysOf(inner)),
    ]);

  return {
    headers: plugins.map(({ name, methods }) => ({ name, methods })),
    /** The names that the plugin's native code does not have. An option may be for the other platform alone. */
    unknownIn(pluginId, { event, fields, error }) {
      const { own, either, readme } = plugins.find(({ name }) => name === pluginId).texts;
      return [
        ...[event, error?.message].filter((words) => words && !own.includes(`"${words}"`)),
        ...[error?.code].filter((code) => code && !readme.includes(code)),
        ...keysOf(fields).filter((key) => !either.includes(`"${key}"`)),
      ].map((name) => `${pluginId} on ${platform} has no "${name}"`);
    },
  };
}
