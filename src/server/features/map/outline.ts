import { readFile } from 'node:fs/promises';
import type { Bounds } from '../../../contract/map.ts';
import type { Context } from '../../context.ts';
import type { Line } from './geometry.ts';
import { draftMap } from './store.ts';
import type { Shape } from './tiles.ts';

export const OUTLINE_UNITS_PER_DEGREE = 1e5;

/** A small map that ships with the package. Each line is its steps east and north, starting from the south-west corner. */
export interface Outline {
  credit: string;
  dataDate: string;
  bounds: Bounds;
  shapes: (Omit<Shape, 'lines'> & { lines: number[][]; isWalkable?: boolean })[];
}

function toLine(steps: number[], [west, south]: Bounds): Line {
  const line: Line = [];
  for (let [index, east, north] = [0, 0, 0]; index < steps.length; index += 2) {
    east += steps[index] ?? 0;
    north += steps[index + 1] ?? 0;
    line.push([west + east / OUTLINE_UNITS_PER_DEGREE, south + north / OUTLINE_UNITS_PER_DEGREE]);
  }
  return line;
}

export async function installOutline(ctx: Context, regionId: string, path: string): Promise<void> {
  const { bounds, dataDate, shapes: stored }: Outline = JSON.parse(await readFile(path, 'utf8'));
  const shapes = stored.map((shape) => ({ ...shape, lines: shape.lines.map((steps) => toLine(steps, bounds)) }));
  const footpaths = shapes.flatMap(({ isWalkable, lines }) => (isWalkable ? lines : []));
  const { packMap } = await import('./pack.ts');
  await draftMap(ctx, async (draft) => {
    const facts = await packMap({ shapes, footpaths, bounds }, draft.add);
    await ctx.db.write((tx) => draft.publish(tx, regionId, { ...facts, dataDate, radiusM: null }));
  });
}
