import type { Command } from 'commander';
import * as z from 'zod';
import { parseInput } from '../../contract/problem.ts';
import { CountryCode, countryName, Region } from '../../contract/regions.ts';
import { addRegion, listRegions, planRegion } from '../features/regions/index.ts';
import { addResultCommand, printResult, type ResultOptions, toTable, withContext } from './command.ts';

const AddOptions = z.object({ country: CountryCode.optional() });

export function addRegionCommands(program: Command): void {
  const region = program.command('region').description('Regions and their map data');

  addResultCommand(region, 'add <name>', 'Serve a city, found by any of its names')
    .option('--country <cc>', 'the two-letter country code, where several cities share the name')
    .action((name: string, options: ResultOptions) =>
      withContext(options, async ({ db }) => {
        const planned = await planRegion(db.sql, name, parseInput(AddOptions, options).country);
        const added = Region.parse(await db.write((tx) => addRegion(tx, planned)));
        printResult(options, added, [
          `Added ${added.name}, ${countryName(added.countryCode)} (${added.timezone}) as the region “${added.id}”.`,
        ]);
      }),
    );

  addResultCommand(region, 'list', 'List the served regions').action((options: ResultOptions) =>
    withContext(options, async ({ db }) => {
      const items = z.array(Region).parse(await listRegions(db.sql));
      const rows = items.map(({ id, name, countryCode, timezone }) => [id, name, countryCode, timezone]);
      const lines = toTable([['ID', 'NAME', 'COUNTRY', 'TIME ZONE'], ...rows]);
      printResult(
        options,
        { items, next: null },
        rows.length > 0 ? lines : ['No regions yet. Add one with “region add”.'],
      );
    }),
  );
}
