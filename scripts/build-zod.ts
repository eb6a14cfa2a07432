import type { Plugin } from 'vite';

const DESCRIBES_ITSELF = /^ *inst\._zod\.processJSONSchema = .*;$/gm;
const MAKES_JSON_SCHEMA = /create(Standard|To)JSONSchemaMethod\([^()]*\)/g;

/** Every zod schema can describe itself as JSON Schema. Only the server asks, and the code would load with the first screen. */
export const withoutJsonSchema: Plugin = {
  name: 'without-json-schema',
  apply: 'build',
  transform: {
    filter: { id: /\/zod\/v4\/classic\/schemas\.js$/ },
    handler: (code) =>
      code
        .replace(DESCRIBES_ITSELF, '')
        .replace(MAKES_JSON_SCHEMA, '(() => { throw new Error("JSON Schema is left out of the app"); })'),
  },
};
