import { accountApi, type User } from '../../../contract/account.ts';
import { currentVoice } from '../../../contract/language/words.ts';
import { downloadCatalogue } from '../../runtime/language/catalogue.ts';
import { type Choice, currentChoice, languageFor, rememberChoice, toChoice } from '../../runtime/language/choice.ts';
import type { Session } from '../../runtime/session.ts';

/** Holds a choice that its account has not stored yet. With no user, it is for whoever signs in next. */
const unsentKey = (userId = ''): string => `unsent language ${userId}`;

export function choose(choice: Choice, userId: string | undefined): void {
  rememberChoice(choice);
  localStorage.setItem(unsentKey(userId), choice);
}

const choiceOf = ({ language, languageChosen }: User): Choice => (languageChosen && language ? language : 'device');

/** Keeps this device's language and the account's in step. A choice that was just made here wins, else the account's. */
export function followAccount({ api, user, updateUser, live, ended }: Session): { send(): void } {
  const key = unsentKey(user.get().id);
  let hasReported = false;
  let hasTyped = false;

  async function store(choice: Choice): Promise<void> {
    const body = { language: languageFor(choice), languageChosen: choice !== 'device' };
    const { language, languageChosen } = await api(accountApi.updateMe, { body });
    updateUser({ ...user.get(), language, languageChosen });
  }

  async function send(): Promise<void> {
    const unsent = localStorage.getItem(key);
    if (unsent) {
      await store(toChoice(unsent));
      if (localStorage.getItem(key) === unsent) localStorage.removeItem(key);
    } else if (!hasReported && !user.get().languageChosen && user.get().language !== languageFor('device')) {
      // The saved account may be older than a choice on another device.
      if (!(await api(accountApi.getMe)).languageChosen) await store('device');
    }
    // Once only, or two devices in different languages would take turns.
    hasReported = true;
  }

  function wanted(): Choice {
    const unsent = localStorage.getItem(key);
    return unsent ? toChoice(unsent) : choiceOf(user.get());
  }

  /** Gets the account's language ready for the next start, and tells whether it is not the one in use. */
  async function adopt(): Promise<boolean> {
    const choice = wanted();
    const isOther = languageFor(choice) !== currentVoice().language;
    if (isOther) await downloadCatalogue(languageFor(choice));
    if (ended.aborted || choice !== wanted()) return false;
    rememberChoice(choice);
    return isOther;
  }

  const trySending = (): void => void send().catch(() => undefined);
  const tryAdopting = (): void => void (wanted() !== currentChoice() && adopt().catch(() => undefined));

  const beforeSignIn = localStorage.getItem(unsentKey());
  if (beforeSignIn) localStorage.setItem(key, beforeSignIn);
  localStorage.removeItem(unsentKey());

  // Only the start of a session reloads the app, so a change on another device interrupts nothing here.
  function noteTyping(): void {
    hasTyped = true;
  }
  document.addEventListener('input', noteTyping, { once: true, signal: ended });
  adopt().then(
    (isOther) => isOther && !hasTyped && location.pathname !== '/emergency' && location.reload(),
    () => undefined,
  );
  trySending();
  user.subscribe(tryAdopting);
  live.onCatchUp(trySending);
  return { send: trySending };
}
