import type { Command } from 'commander';
import * as z from 'zod';
import { DisplayName, Email, NewPassword, ROLE_NAMES, type User } from '../../contract/account.ts';
import { Id, ROLES, Role } from '../../contract/endpoint.ts';
import { parseInput } from '../../contract/problem.ts';
import type { Context } from '../context.ts';
import type { UserRow } from '../db/tables/account.ts';
import {
  changeUser,
  createUser,
  findUserByEmail,
  isLockedForGood,
  issueResetLink,
  setPassword,
  toUser,
} from '../features/account/index.ts';
import { auditRoleChange } from '../features/admin/index.ts';
import { SetupError } from '../setup-error.ts';
import { addResultCommand, printResult, type ResultOptions, toTable, withContext } from './command.ts';
import { addInviteCommands, oneRegion } from './user-invite.ts';

const SetOptions = z.object({
  email: Email,
  name: DisplayName.optional(),
  password: NewPassword.optional(),
  role: Role.optional(),
  region: Id.optional(),
  admin: z.boolean().optional(),
});
const AddOptions = SetOptions.extend({ name: DisplayName });

async function askForPassword(): Promise<string> {
  if (!process.stdin.isTTY)
    throw new SetupError('Give a password with --password, since there is no terminal to ask in.');
  const { default: ask } = await import('@inquirer/password');
  const validate = (text: string): string | true => NewPassword.safeParse(text).error?.issues[0]?.message ?? true;
  return ask({ message: 'Password', mask: true, validate }, { output: process.stderr });
}

async function loadByEmail({ db }: Context, email: string): Promise<UserRow> {
  const user = await findUserByEmail(db.sql, email);
  if (!user) throw new SetupError(`There is no account with the address ${email}.`);
  return user;
}

function describe({ displayName, email, role, admin, dutyRegionId }: User): string {
  const duty =
    role === 'traveller' ? '' : dutyRegionId ? ` in ${dutyRegionId}` : ' with no duty region (give --region)';
  return `${displayName} <${email}>: ${ROLE_NAMES[role]().toLowerCase()}${duty}${admin ? ', administrator' : ''}.`;
}

function withAccountOptions(command: Command): Command {
  return command
    .requiredOption('--email <address>', 'the account’s e-mail address')
    .option('--name <name>', 'the name that others see')
    .option('--password <password>', 'at least 8 characters')
    .option('--role <role>', ROLES.join(', '))
    .option('--region <id>', 'a staff member’s duty region', oneRegion)
    .option('--admin', 'let them manage regions and staff');
}

export function addUserCommands(program: Command): void {
  const user = program.command('user').description('Accounts and roles');

  withAccountOptions(addResultCommand(user, 'add', 'Create an account')).action(async (options: ResultOptions) => {
    const { name, region, password = await askForPassword(), ...details } = parseInput(AddOptions, options);
    await withContext(options, async (ctx) => {
      const row = await createUser(ctx, { ...details, password, displayName: name, dutyRegionId: region });
      await ctx.db.write((tx) => auditRoleChange(ctx, tx, null, row));
      const added = toUser(row);
      printResult(options, added, [`Added ${describe(added)}`]);
    });
  });

  withAccountOptions(addResultCommand(user, 'set', 'Change an account'))
    .option('--no-admin', 'take administration away')
    .action((options: ResultOptions) =>
      withContext(options, async (ctx) => {
        const { email, name, region, password, role, admin } = parseInput(SetOptions, options);
        const before = await loadByEmail(ctx, email);
        const { id } = before;
        const changes = { displayName: name, dutyRegionId: region, role, admin };
        const changed = await ctx.db.write(async (tx) => {
          const after = await changeUser(ctx, tx, id, changes);
          await auditRoleChange(ctx, tx, null, after, before);
          return toUser(after);
        });
        if (password) await setPassword(ctx, id, password);
        printResult(options, changed, [describe(changed)]);
      }),
    );

  addInviteCommands(user);

  addResultCommand(user, 'reset-link', 'Print a link that lets someone choose a new password within an hour')
    .requiredOption('--email <address>', 'the account’s e-mail address')
    .action((options: ResultOptions) =>
      withContext(options, async (ctx) => {
        const { id } = await loadByEmail(ctx, parseInput(SetOptions, options).email);
        const url = await issueResetLink(ctx, id);
        printResult(options, { url }, [url]);
      }),
    );

  addResultCommand(user, 'list', 'List the accounts').action((options: ResultOptions) =>
    withContext(options, async ({ db }) => {
      const accounts = await db.sql.selectFrom('users').selectAll().orderBy('email').execute();
      const items = accounts.filter((account) => !isLockedForGood(account)).map(toUser);
      const rows = items.map((each) => [
        each.email,
        each.displayName,
        each.role,
        each.dutyRegionId ?? '',
        each.admin ? 'yes' : '',
      ]);
      printResult(
        options,
        { items, next: null },
        toTable([['E-MAIL', 'NAME', 'ROLE', 'DUTY REGION', 'ADMIN'], ...rows]),
      );
    }),
  );
}
