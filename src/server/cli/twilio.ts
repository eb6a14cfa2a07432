import type { Command } from 'commander';
import { twilioAccountOf } from '../providers.ts';
import { SetupError } from '../setup-error.ts';
import { addResultCommand, printResult, type ResultOptions, settingsFrom, toTable } from './command.ts';

export function addTwilioCommands(program: Command): void {
  const twilio = program.command('twilio').description('Twilio Conversations');

  addResultCommand(twilio, 'set-up', 'Lock the service’s default roles down, and read them back').action(
    async (options: ResultOptions) => {
      const account = twilioAccountOf(settingsFrom(options));
      if (!account) {
        throw new SetupError('Set TWILIO_ACCOUNT_SID, TWILIO_API_KEY, TWILIO_API_SECRET and TWILIO_SERVICE_SID first.');
      }
      const items = await (await import('../ports/realtime/twilio.ts')).setUpTwilio(account);
      const rows = items.map(({ friendlyName, permissions }) => [friendlyName, permissions.join(', ')]);
      printResult(options, { items, next: null }, toTable([['ROLE', 'MAY ONLY'], ...rows]));
    },
  );
}
