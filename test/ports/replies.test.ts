import { isPlainObject, mapValues } from 'es-toolkit';
import fc from 'fast-check';
import { expect } from 'vitest';
import * as z from 'zod';
import { assistApi } from '../../src/contract/assist.ts';
import { addressOf } from '../../src/contract/client.ts';
import { FileReply, NoReply } from '../../src/contract/endpoint.ts';
import { fitting } from '../api/generated/inputs.ts';
import { test } from '../support/api.ts';

function fixPatterns({ jsonSchema }) {
  if (!jsonSchema.pattern) return;
  [jsonSchema.const] = fc.sample(fc.stringMatching(new RegExp(jsonSchema.pattern)), { seed: 2027, numRuns: 1 });
}

function withSecrets(value) {
  if (Array.isArray(value)) return value.map(withSecrets);
  return isPlainObject(value) ? { ...mapValues(value, withSecrets), passwordHash: 'secret' } : value;
}

test('every reply’s compiled parser drops undeclared fields, and agrees with the plain one', async ({ world }) => {
  const endpoints = world.ctx.features.flatMap(({ routes }) => routes.map(({ endpoint }) => endpoint));
  const [neverValid, leaking] = [[], []];
  for (const { method, path, reply } of endpoints.filter(({ reply }) => reply !== FileReply && reply !== NoReply)) {
    const shape = z.toJSONSchema(reply, { io: 'input', unrepresentable: 'any', override: fixPatterns });
    const answers = fc.sample(fitting(shape, undefined, 'https://example.org/'), { seed: 2027, numRuns: 30 });
    const compiled = z.compile(reply);
    const parsed = answers.map(withSecrets).flatMap((answer) => {
      const { data } = compiled.safeParse(answer);
      expect(data, path).toStrictEqual(reply.safeParse(answer).data);
      return data ?? [];
    });
    if (parsed.length === 0) neverValid.push(`${method} ${path}`);
    if (JSON.stringify(parsed).includes('passwordHash')) leaking.push(`${method} ${path}`);
  }
  expect({ neverValid, leaking }).toEqual({ neverValid: [], leaking: ['GET /openapi.json'] });
});

test('a handler’s whole row does not reach the wire', async ({ world }) => {
  const [asking, colleague] = [await world.person('operator'), await world.person('operator', { name: 'Rui' })];
  const headers = { authorization: `Bearer ${await asking.getToken()}` };
  const reply = await fetch(world.url + addressOf(assistApi.colleagues), { headers });
  expect(await reply.json()).toStrictEqual({ items: [{ id: colleague.id, displayName: 'Rui' }], next: null });
});
