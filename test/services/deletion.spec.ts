import { accountApi } from '../../src/contract/account.ts';
import { bubbles } from '../e2e/chat-steps.ts';
import { requestHelp } from '../support/assist.ts';
import { button, expect, field, openTab, test } from '../support/browser.ts';
import { PASSWORD } from '../support/people.ts';
import { firebaseToken } from '../support/services/firebase.ts';

test('an account deleted in the app leaves Firebase and Twilio, though Twilio is down at first', async ({
  world,
  phone,
  services: { firebase, twilio },
}) => {
  const { traveller, expert, chat } = await world.activeChat();
  const credentials = { email: traveller.email, password: PASSWORD };
  await traveller.send(chat, 'Where can I eat?');
  await requestHelp(traveller);
  const [page, staff] = await Promise.all([phone(traveller), phone(expert)]);
  await button(staff, new RegExp(traveller.displayName)).click();
  await expect.poll(() => twilio.membersOf(`user-${traveller.id}`)).toEqual([traveller.id]);

  const { intercept: asUsual } = twilio;
  twilio.intercept = () => [503, { status: 503, code: 20503, message: 'Service Unavailable' }];
  await openTab(page, 'Profile');
  await button(page, 'Delete account').click();
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Delete my account').click();
  await expect(button(page, 'Sign in')).toBeVisible();
  await expect(traveller.api(accountApi.getMe)).rejects.toMatchObject({ status: 401 });
  // The expert's socket is still open and carries nothing, so only the poll can bring this.
  await expect(staff.getByRole('heading', { name: 'Deleted user' })).toBeVisible({ timeout: 30_000 });
  await expect(bubbles(staff)).toHaveText([/Where can I eat/]);
  expect(await firebaseToken(firebase.environment, credentials)).toBeUndefined();

  twilio.intercept = asUsual;
  // A try that is failing just now would count its next wait from the moved clock.
  await world.advance();
  await world.advance(120_000);
  expect(twilio.store.all().flatMap((each) => each.members())).toEqual([expert.id]);
  expect(twilio.store.users).not.toContain(traveller.id);

  const token = await firebaseToken(firebase.environment, credentials, 'signUp');
  expect((await world.api(accountApi.enter, { body: { token } })).id).not.toBe(traveller.id);
});
