import { QueryClient } from '@tanstack/react-query';
import { accountApi, accountChanged, isStaff, nameChanged, User } from '../../contract/account.ts';
import { createLive, type Live } from './live.ts';
import { readJson } from './local.ts';
import { COPIES, openSaved, type Saved } from './saved.ts';
import type { Services } from './services.ts';
import { createStore, type Store } from './store.ts';
import { ACCOUNT_KEY, lastUserKey, userKey } from './user-keys.ts';

/** All that belongs to one signed-in user. It ends as a whole, so nothing reaches the next one. */
export interface Session extends Services {
  user: Store<User>;
  updateUser(user: User): void;
  live: Live;
  queries: QueryClient;
  /** Removed at sign-out. */
  saved: Saved;
  ended: AbortSignal;
  /** The session's one instance of a long-lived part, such as the outbox. */
  engine<Engine>(create: (session: Session) => Engine): Engine;
}

export interface Sessions {
  current: Store<Session | undefined>;
  /** Whoever else was signed in here is signed out. */
  begin(user: User): void;
  /** For the demo, where one person plays several: the account before stays signed in for its other windows. */
  beginBeside(user: User): void;
  /** For refused tokens. Copies of chats and replies go. Unsent messages stay, for the same user's next sign-in. */
  expire(): void;
  signOut(): Promise<void>;
}

/** The prefix of every key. */
const EVERYTHING = [''];

function startSession(services: Services, first: User, ended: AbortSignal): Session {
  const user = createStore(first);
  const engines = new Map<unknown, unknown>();
  const live = createLive(services.realtime, services.connection.isOnline, ended);
  const queries = new QueryClient({
    defaultOptions: { queries: { retry: false, networkMode: 'always', staleTime: 5000 } },
  });
  const session: Session = {
    ...services,
    // The next user's token must never carry this user's late request.
    api: (endpoint, ...input) => (ended.aborted ? Promise.reject(ended.reason) : services.api(endpoint, ...input)),
    user,
    live,
    queries,
    ended,
    saved: openSaved(userKey(first.id), ended),
    updateUser(changed) {
      if (ended.aborted) return;
      localStorage.setItem(userKey(first.id), JSON.stringify(changed));
      const isRenamed = changed.displayName !== user.get().displayName;
      const hasLostRole = isStaff(user.get()) && changed.role !== user.get().role;
      user.set(changed);
      if (hasLostRole) void forgetReplies();
      if (isRenamed) refreshNames();
    },
    engine<Engine>(create: (session: Session) => Engine): Engine {
      if (!engines.has(create)) engines.set(create, create(session));
      return engines.get(create) as Engine;
    },
  };
  /** Any of them may have come with a role. What the user may still read is fetched again. */
  async function forgetReplies(): Promise<void> {
    await queries.cancelQueries();
    await session.saved.removeAll(COPIES.reply).catch(() => undefined);
    await queries.resetQueries();
  }
  /** Any reply may hold a name. */
  function refreshNames(): void {
    void queries.invalidateQueries();
    live.catchUp();
  }
  session.updateUser(first);
  live.on(nameChanged, refreshNames);
  live.on(accountChanged, session.updateUser);
  live.onCatchUp(() => {
    const before = user.get();
    session.api(accountApi.getMe).then(
      (fresh) => user.get() === before && session.updateUser(fresh),
      () => undefined,
    );
    void queries.invalidateQueries({
      predicate: (query) => query.meta?.live === true || query.state.status === 'error',
    });
  });
  return session;
}

export function createSessions(services: Services): Sessions {
  const current = createStore<Session | undefined>(undefined);
  let ending = new AbortController();

  /** Ends the session here and at the server, and removes what it saved under these prefixes. */
  async function leave(prefixes: readonly string[]): Promise<void> {
    const session = current.get();
    if (!session) return;
    const forgetting = services.identity.signOut();
    ending.abort();
    localStorage.removeItem(userKey(session.user.get().id));
    await Promise.all([forgetting, ...prefixes.map((prefix) => session.saved.removeAll(prefix))]);
  }

  function begin(user: User): void {
    if (current.get()?.user.get().id !== user.id) leave(EVERYTHING).catch(() => undefined);
    beginBeside(user);
  }

  function beginBeside(user: User): void {
    if (current.get()?.user.get().id === user.id) return;
    ending.abort();
    ending = new AbortController();
    services.identity.resume(user.id);
    for (const storage of [sessionStorage, localStorage]) storage.setItem(ACCOUNT_KEY, user.id);
    current.set(startSession(services, user, ending.signal));
  }

  function expire(): void {
    leave(Object.values(COPIES)).catch(() => undefined);
    current.set(undefined);
  }

  const last = readJson(localStorage.getItem(lastUserKey()), User);
  if (last) begin(last);
  // The same user signed out in another window. A window that slept may hear of it after they have signed in again.
  window.addEventListener('storage', ({ key }) => {
    if (key === userKey(current.get()?.user.get().id ?? '') && localStorage.getItem(key) === null) expire();
  });
  const { isOnline } = services.connection;
  void services.identity.sendSignOuts();
  isOnline.subscribe(() => isOnline.get() && void services.identity.sendSignOuts());

  return {
    current,
    begin,
    beginBeside,
    expire,
    signOut: () => leave(EVERYTHING).finally(() => current.set(undefined)),
  };
}
