import type { Command } from 'commander';
import { describePost, INVITATION_DAYS, NewInvitation } from '../../contract/account/invitations.ts';
import { ROLES } from '../../contract/endpoint.ts';
import { parseInput } from '../../contract/problem.ts';
import { issueInvitation, listInvitations, withdrawInvitation } from '../features/invitations/index.ts';
import { SetupError } from '../setup-error.ts';
import { addResultCommand, printResult, type ResultOptions, toTable, withContext } from './command.ts';

/** Commander would keep the last of several in silence. */
export function oneRegion(id: string, earlier: string | undefined): string {
  if (earlier !== undefined) throw new SetupError('A member of staff has one duty region. Give --region once.');
  return id;
}

export function addInviteCommands(user: Command): void {
  addResultCommand(
    user,
    'invite',
    `Print a link with which one person can join the staff within ${INVITATION_DAYS} days`,
  )
    .option('--role <role>', ROLES.filter((role) => role !== 'traveller').join(', '))
    .option('--region <id>', 'their duty region', oneRegion)
    .option('--admin', 'let them manage regions and staff')
    .option('--note <text>', 'whom it is for, shown to administrators')
    .action(async (options: ResultOptions & { role?: string; region?: string }) => {
      const post = parseInput(NewInvitation, { role: 'traveller', ...options, dutyRegionId: options.region });
      await withContext(options, async (ctx) => {
        const invitation = await issueInvitation(ctx, null, post);
        printResult(options, invitation, [invitation.url]);
      });
    });

  addResultCommand(user, 'invitations', 'List the invitations that can still be accepted').action(
    (options: ResultOptions) =>
      withContext(options, async (ctx) => {
        const items = await listInvitations(ctx);
        const rows = items.map((each) => [each.id, describePost(each), each.expiresAt, each.note]);
        printResult(options, { items, next: null }, toTable([['ID', 'POST', 'EXPIRES', 'NOTE'], ...rows]));
      }),
  );

  addResultCommand(user, 'withdraw <id>', 'Withdraw an invitation').action((id: string, options: ResultOptions) =>
    withContext(options, async (ctx) => {
      if (!(await withdrawInvitation(ctx, null, id)))
        throw new SetupError(`There is no invitation ${id}. See: travel-assistant user invitations`);
      printResult(options, { id }, ['Withdrawn. Its link no longer works.']);
    }),
  );
}
