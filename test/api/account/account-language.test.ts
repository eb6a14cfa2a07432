import { expect } from 'vitest';
import { accountApi } from '../../../src/contract/account.ts';
import { createClient } from '../../../src/contract/client.ts';
import { test } from '../../support/api.ts';
import { PASSWORD } from '../../support/people.ts';

const DETAILS = { email: 'traveller@example.org', password: PASSWORD, displayName: 'Test traveller' };

test('an account starts in the language of its sign-up, and a language that is set counts as chosen', async ({
  world,
}) => {
  const headers = { 'content-type': 'application/json', 'accept-language': 'ko, ja-JP;q=0.8' };
  const reply = await fetch(`${world.url}/api/auth/sign-up`, {
    method: 'POST',
    headers,
    body: JSON.stringify(DETAILS),
  });
  const session = await reply.json();
  expect(session.user).toMatchObject({ language: 'ja', languageChosen: false });
  const change = (body) =>
    createClient({ serverUrl: world.url, getToken: async () => session.token })(accountApi.updateMe, { body });
  expect(await change({ language: 'ar' })).toMatchObject({ language: 'ar', languageChosen: true });
  expect(await change({ displayName: 'Renamed' })).toMatchObject({ language: 'ar', languageChosen: true });
  expect(await change({ language: null })).toMatchObject({ language: null, languageChosen: false });
  await expect(change({ language: 'ko' })).rejects.toMatchObject({ status: 400 });
});
