import { createClient } from '../../src/contract/client.ts';
import { changeUser, createUser, toUser } from '../../src/server/features/account/index.ts';
import { actAs, PASSWORD } from './people.ts';
import { firebaseToken } from './services/firebase.ts';

let savePassword = null;

/** Hashing is slow on purpose, and everyone here has the same password. */
function withSharedPassword(ctx) {
  if (ctx.identity.kind === 'hosted') return ctx;
  const preparePassword = () => {
    savePassword ??= ctx.identity.preparePassword(PASSWORD);
    return savePassword;
  };
  return { ...ctx, identity: { ...ctx.identity, preparePassword } };
}

/** Makes the people who use the server at `url`, through a context on the same database. */
export function populate(url, getCtx, environment) {
  let people = 0;
  const population = {
    /** A client with no token. */
    api: createClient({ serverUrl: url }),

    /** Staff start out available, with their region as their duty region. */
    async person(
      role = 'traveller',
      { region = 'porto', name = `Test ${role} ${people + 1}`, admin = false, available = role !== 'traveller' } = {},
    ) {
      const details = { email: `person${++people}@example.org`, displayName: name, password: PASSWORD };
      const made = await createUser(withSharedPassword(getCtx()), { ...details, role, admin, dutyRegionId: region });
      const user = available ? await getCtx().db.write((tx) => changeUser(getCtx(), tx, made.id, { available })) : made;
      const signIn = async () =>
        getCtx().identity.kind === 'hosted'
          ? firebaseToken(environment, { email: user.email, password: PASSWORD })
          : (await getCtx().db.write((tx) => getCtx().identity.startSession(tx, user))).token;
      let token = await signIn();
      return actAs(url, toUser(user), async (refused) => {
        if (refused) token = await signIn();
        return token;
      });
    },

    /** A traveller and the member of staff who has accepted their chat. */
    async activeChat(category = 'local') {
      const role = { local: 'local_expert', medical: 'medical_expert', roadside: 'operator' }[category];
      const traveller = await population.person('traveller');
      const expert = await population.person(role);
      return { traveller, expert, chat: await expert.accept(await traveller.ask(category)) };
    },
  };
  return population;
}
