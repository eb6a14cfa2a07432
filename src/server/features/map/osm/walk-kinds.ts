import type { Tags } from './items.ts';
import { isBuried } from './shape-kinds.ts';

const setOf = (values: string): ReadonlySet<string | undefined> => new Set(values.split(' '));

const ROADS =
  /^(?:(?:motorway|trunk|primary|secondary|tertiary)(?:_link)?|residential|unclassified|road|service|busway)$/;
const PATHS = setOf('living_street pedestrian footway path steps track cycleway bridleway platform corridor elevator');
/** Any other value of `access` or `foot` names who alone may pass, as `military` and `customers` do. */
const OPEN_TO_ALL = setOf('yes designated permissive destination official public unknown fixme');
const EASY_TRAILS = setOf('strolling hiking');
/** These stop only vehicles, whatever their `access` says. */
const WALKED_PAST = setOf('bollard block kerb cycle_barrier motorcycle_barrier bus_trap sump_buster height_restrictor');
const SOLID = setOf('wall fence hedge retaining_wall city_wall ditch');

function admits(value: string): boolean {
  return value.split(';').some((each) => OPEN_TO_ALL.has(each.trim()));
}

function isAlpine({ sac_scale, trail_visibility, via_ferrata_scale }: Tags): boolean {
  if (sac_scale && !EASY_TRAILS.has(sac_scale)) return true;
  return via_ferrata_scale !== undefined || trail_visibility === 'no' || trail_visibility === 'horrible';
}

function hasPavement(tags: Tags): boolean {
  const sides = [tags['sidewalk:both'], tags['sidewalk:left'], tags['sidewalk:right']];
  return /^(?:both|left|right|yes)$/.test(tags.sidewalk ?? '') || sides.includes('yes');
}

export function isWalkable(tags: Tags): boolean {
  const { highway = '', foot, access } = tags;
  const isRoad = ROADS.test(highway);
  if (!(isRoad || PATHS.has(highway)) || isAlpine(tags)) return false;
  if (foot) return admits(foot);
  if ((access && !admits(access)) || tags.motorroad === 'yes' || /^(?:motorway|busway)/.test(highway)) return false;
  return !(isRoad && isBuried(tags)) || hasPavement(tags);
}

/** Whether a point of a way, such as a gate or a door, keeps the public from walking on. */
export function stopsWalkers({ barrier, entrance, door, foot, access, locked }: Tags): boolean {
  if (!(barrier ?? entrance ?? door) || barrier === 'no') return false;
  if (WALKED_PAST.has(barrier)) return foot !== undefined && !admits(foot);
  if (locked === 'yes') return true;
  const rule = foot ?? access;
  return rule ? !admits(rule) : SOLID.has(barrier) || entrance === 'emergency';
}
