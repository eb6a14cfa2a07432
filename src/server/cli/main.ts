#!/usr/bin/env node
import { Command } from 'commander';
import { Problem } from '../../contract/problem.ts';
import { DAMAGE_ADVICE, isDamage } from '../db/damage.ts';
import '../language.ts';
import { reasonOf, SetupError } from '../setup-error.ts';
import { VERSION } from '../version.ts';
import { addBackupCommands } from './backup.ts';
import { addDemoCommand } from './demo.ts';
import { addDoctorCommand } from './doctor.ts';
import { addListingsCommands } from './listings.ts';
import { addRegionCommands } from './region.ts';
import { addServeCommand } from './serve.ts';
import { addTwilioCommands } from './twilio.ts';
import { addUserCommands } from './user.ts';

const program = new Command('travel-assistant')
  .description('Runs and manages a Travel Assistant service')
  .version(VERSION);
addDemoCommand(program);
addServeCommand(program);
addUserCommands(program);
addRegionCommands(program);
addListingsCommands(program);
addTwilioCommands(program);
addBackupCommands(program);
addDoctorCommand(program);

try {
  await program.parseAsync();
} catch (error) {
  if (isDamage(error)) program.error(`error: The database is damaged (${reasonOf(error)}). ${DAMAGE_ADVICE}`);
  if (!(error instanceof SetupError || error instanceof Problem)) throw error;
  program.error(`error: ${error.message}`);
}
