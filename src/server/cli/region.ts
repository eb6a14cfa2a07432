import { type Command, Option } from 'commander';
import * as z from 'zod';
import { parseInput } from '../../contract/problem.ts';
import { CountryCode, countryName, REGION_REACH_M, Region } from '../../contract/regions.ts';
import type { Context } from '../context.ts';
import type { Transaction } from '../db/db.ts';
import { findMap, type OsmSource } from '../features/map/index.ts';
import { addRegion, listRegions, loadRegion, planRegion } from '../features/regions/index.ts';
import { SetupError } from '../setup-error.ts';
import { addResultCommand, printResult, type ResultOptions, toTable, withContext } from './command.ts';
import { describeImport, importWithProgress, sourceOf } from './import-osm.ts';

const MAX_RADIUS_KM = REGION_REACH_M / 1000;
const RADIUS_RULE = `Give a number of kilometres from 0.5 to ${MAX_RADIUS_KM}.`;

const Options = z.object({
  country: CountryCode.optional(),
  osm: z.string().min(1, 'Name a file or an address.').optional(),
  download: z.boolean().optional(),
  radius: z.coerce
    .number(RADIUS_RULE)
    .min(0.5, RADIUS_RULE)
    .max(MAX_RADIUS_KM, RADIUS_RULE)
    .transform((km) => km * 1000)
    .optional(),
});

function withOsmOptions(command: Command): Command {
  return command
    .option('--osm <file-or-url>', 'OpenStreetMap data, as .osm.pbf or .osm; a larger extract is clipped')
    .addOption(new Option('--download', 'download the city from Overpass without asking').conflicts('osm'))
    .option('--radius <km>', 'how far from the centre to keep data (default: 25 for a file, 5 for a download)');
}

async function chooseSource(
  { settings }: Context,
  name: string,
  { osm, download }: z.output<typeof Options>,
): Promise<OsmSource | undefined> {
  if (osm) return sourceOf(osm);
  if (download) return 'overpass';
  if (!process.stdin.isTTY || !process.stderr.isTTY) return undefined;
  const { default: confirm } = await import('@inquirer/confirm');
  const message = `Download ${name}’s places and streets from ${new URL(settings.OVERPASS_URL).host}?`;
  const isWanted = await confirm({ message }, { output: process.stderr }).catch(() => {
    throw new SetupError('Stopped. Nothing was changed.');
  });
  return isWanted ? 'overpass' : undefined;
}

async function add(ctx: Context, name: string, flags: ResultOptions): Promise<void> {
  const options = parseInput(Options, flags);
  const planned = await planRegion(ctx.db.sql, name, options.country);
  const place = `${planned.name}, ${countryName(planned.countryCode)}`;
  const source = await chooseSource(ctx, place, options);
  const prepare = (tx: Transaction): Promise<unknown> => addRegion(tx, planned);
  const imported = source && (await importWithProgress(ctx, planned, source, { radiusM: options.radius, prepare }));
  if (!imported) await ctx.db.write(prepare);

  const added = Region.parse(await loadRegion(ctx.db.sql, planned.id));
  const hint = `It has no listings or street map yet. Run “region update ${added.id}” with --download or --osm FILE.`;
  printResult(flags, { ...added, ...imported }, [
    `Added ${place} (${added.timezone}) as the region “${added.id}”.`,
    ...(imported ? describeImport(imported) : [hint]),
  ]);
}

async function update(ctx: Context, id: string, flags: ResultOptions): Promise<void> {
  const options = parseInput(Options, flags);
  const region = await loadRegion(ctx.db.sql, id);
  const source = await chooseSource(ctx, region.name, options);
  if (!source) throw new SetupError('Nothing was changed. Name the data with --osm FILE or URL, or use --download.');
  const imported = await importWithProgress(ctx, region, source, { radiusM: options.radius });
  printResult(flags, { ...Region.parse(region), ...imported }, [
    `Updated ${region.name}.`,
    ...describeImport(imported),
  ]);
}

async function list({ db }: Context, flags: ResultOptions): Promise<void> {
  const items = z.array(Region).parse(await listRegions(db.sql));
  const rows = [];
  for (const { id, name, countryCode, timezone } of items) {
    const map = await findMap(db.sql, id);
    rows.push([id, name, countryCode, timezone, map ? (map.dataDate ?? 'undated') : 'none']);
  }
  const lines = toTable([['ID', 'NAME', 'COUNTRY', 'TIME ZONE', 'MAP DATA'], ...rows]);
  printResult(flags, { items, next: null }, rows.length > 0 ? lines : ['No regions yet. Add one with “region add”.']);
}

export function addRegionCommands(program: Command): void {
  const region = program.command('region').description('Regions and their map data');

  withOsmOptions(addResultCommand(region, 'add <name>', 'Serve a city, found by any of its names'))
    .option('--country <cc>', 'the two-letter country code, where several cities share the name')
    .action((name: string, flags: ResultOptions) => withContext(flags, (ctx) => add(ctx, name, flags)));

  withOsmOptions(
    addResultCommand(region, 'update <id>', 'Refresh its listings and map, keeping editors’ changes'),
  ).action((id: string, flags: ResultOptions) => withContext(flags, (ctx) => update(ctx, id, flags)));

  addResultCommand(region, 'list', 'List the served regions').action((flags: ResultOptions) =>
    withContext(flags, (ctx) => list(ctx, flags)),
  );
}
