import { isPlainObject, mapValues, pick } from 'es-toolkit';
import fc from 'fast-check';
import * as z from 'zod';

/** JSON that JavaScript cannot hold or print. */
export class RawJson {
  constructor(readonly text: string) {}
}

const cursorOf = (key) => Buffer.from(JSON.stringify(key)).toString('base64url');
const BIG_NUMBERS = [-1, 2 ** 31 - 1, 2 ** 31, 2 ** 53 - 1, -(2 ** 53 - 1), 1e308];
const CURSORS = BIG_NUMBERS.flatMap((n) => [n, [n, 'a'], [n, n, 'a'], [0, n, 'a'], [0, 0, '\0']]).map(cursorOf);

/** Tried in every field. */
const ALWAYS = ['a\0b', '\ud800', 2 ** 31, 1e308, new RawJson('['.repeat(20_000) + ']'.repeat(20_000))];
/** A few are drawn for each field. */
const SOMETIMES = [
  ...BIG_NUMBERS,
  ...[undefined, null, true, 0, 0.5, 5e-324, [], {}, ['a', 'b'], [null]],
  ...[
    '',
    ' ',
    '%',
    '_\\',
    '\'"; --',
    '<script>',
    '__proto__',
    'constructor',
    '../..',
    'a\r\nb: c',
    'İß\u202e𝒳',
    '\ufeff',
  ],
  ...['NaN', '-0', '0x10', '0000-00-00T00:00:00Z', '+275760-09-13T00:00:00Z', '9999-12-31T23:59:59Z'],
  ...['a'.repeat(129), 'é'.repeat(5000), `a${'\u0301'.repeat(1000)}`, ' '.repeat(5000).concat('a')],
  ...['1e999', '{"__proto__":{"admin":1}}', `${'{"a":'.repeat(20_000)}1${'}'.repeat(20_000)}`].map(
    (text) => new RawJson(text),
  ),
];

function textOf({ format, minLength = 0, maxLength = 40 }, address) {
  if (format === 'uuid') return fc.uuid({ version: 4 });
  if (format === 'uri') return fc.constant(address);
  if (format === 'email') return fc.nat().map((n) => `generated${n}@example.org`);
  if (format === 'date-time') return fc.date({ noInvalidDate: true }).map((date) => date.toISOString());
  const unit = fc.oneof(fc.constantFrom(...'ab1 -:+'), fc.string({ unit: 'grapheme', minLength: 1, maxLength: 1 }));
  // No text but `address` may name a host.
  return fc.string({ unit, minLength, maxLength: Math.min(maxLength, 40) }).filter((text) => !URL.canParse(text));
}

function numberOf({ type, exclusiveMinimum = -1e15, minimum = exclusiveMinimum, maximum = 1e15 }) {
  const between = fc.double({ min: minimum, max: maximum, noNaN: true });
  const small = fc.integer({ min: 0, max: 50 }).map((n) => Math.min(maximum, Math.max(minimum, n)));
  return fc.oneof(fc.constantFrom(minimum, maximum), small, type === 'integer' ? between.map(Math.trunc) : between);
}

/** Values that fit a JSON schema. Parts of `known`, which holds ids that exist, are kept more often than not. */
export function fitting(schema, known, address) {
  const inner = (part, value) => fitting(part, value, address);
  const byType = Array.isArray(schema.type) ? schema.type.map((type) => ({ ...schema, type })) : undefined;
  const choices = schema.anyOf ?? schema.oneOf ?? schema.allOf ?? byType;
  if (schema.type === 'object') {
    const fields = mapValues(schema.properties ?? {}, (field, name) => inner(field, known?.[name]));
    const kept = Object.keys(fields).filter((name) => schema.required?.includes(name) || known?.[name] !== undefined);
    return fc.record(fields, { requiredKeys: kept, noNullPrototype: true });
  }
  if (choices) return fc.oneof(...choices.map((choice) => inner(choice, known)));
  if ('const' in schema) return fc.constant(schema.const);
  const fresh = {
    string: () => (schema.enum ? fc.constantFrom(...schema.enum) : textOf(schema, address)),
    number: () => numberOf(schema),
    integer: () => numberOf(schema),
    boolean: () => fc.boolean(),
    null: () => fc.constant(null),
    array: () =>
      schema.prefixItems
        ? fc.tuple(...schema.prefixItems.map((item, index) => inner(item, known?.[index])))
        : fc.array(inner(schema.items, known?.[0]), {
            minLength: schema.minItems,
            maxLength: Math.min(schema.maxItems ?? 99, (schema.minItems ?? 0) + 3),
          }),
  }[schema.type]?.();
  const arbitrary = fresh ?? fc.jsonValue({ maxDepth: 1 });
  return known === undefined ? arbitrary : fc.oneof({ arbitrary: fc.constant(known), weight: 3 }, arbitrary);
}

function* pathsIn(value, path = []) {
  if (path.length > 0) yield path;
  if (Array.isArray(value) && value.length > 0) yield* pathsIn(value[0], [...path, 0]);
  if (isPlainObject(value)) for (const key of Object.keys(value)) yield* pathsIn(value[key], [...path, key]);
}

function replace(whole, [key, ...rest], value) {
  if (key === undefined) return value;
  return Object.assign(Array.isArray(whole) ? [...whole] : { ...whole }, { [key]: replace(whole?.[key], rest, value) });
}

/**
 * Ways to change an input that works, each a function of that input: into others that fit the endpoint's
 * schemas, and into ones with a hostile value in one field. `address` is the only address that they hold.
 */
export function variationsOf(endpoint, working, { seed, samples, draws, address }) {
  const shape = pick(endpoint, ['params', 'query', 'body']);
  if (Object.keys(shape).length === 0) return [];
  const schema = z.toJSONSchema(z.object(shape), { io: 'input', unrepresentable: 'any' });
  const redraw = (input, index) => ({
    ...input,
    ...fc.sample(fitting(schema, input, address), { seed: seed + index, numRuns: 1 })[0],
  });
  const fitters = Array.from({ length: samples }, (_, index) => (input) => redraw(input, index));

  const known = new Set(fitters.flatMap((vary) => [...pathsIn(pick(vary(working), Object.keys(shape)))].map(String)));
  const spoilers = [(input) => input, ...fitters].flatMap((base) =>
    [...pathsIn(base(working))].flatMap((path) => {
      // A path leaves the set once it has been tried.
      if (!known.delete(String(path)) || ['params', 'query'].includes(String(path))) return [];
      const pool = path.at(-1) === 'cursor' ? [...SOMETIMES, ...CURSORS] : SOMETIMES;
      const size = Math.min(draws, pool.length);
      const [drawn] = fc.sample(fc.shuffledSubarray(pool, { minLength: size, maxLength: size }), {
        seed: seed + known.size + endpoint.summary.length,
        numRuns: 1,
      });
      return [...ALWAYS, address, ...drawn].map((value) => (input) => replace(base(input), path, value));
    }),
  );
  return [...fitters, ...spoilers];
}

/** The file of a working input: empty, cut short, and with bytes overwritten. */
export async function damagedFiles(file, seed) {
  const bytes = Buffer.from(await file.arrayBuffer());
  const garbled = Buffer.from(bytes);
  for (const place of fc.sample(fc.nat(bytes.length - 1), { seed, numRuns: 8 })) garbled[place] = place % 2 ? 0 : 255;
  return [bytes.subarray(0, 0), bytes.subarray(0, bytes.length / 2), garbled].map((part) => new Blob([part]));
}
