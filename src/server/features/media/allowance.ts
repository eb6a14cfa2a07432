import { sumBy } from 'es-toolkit';
import { msg } from '../../../contract/language/words.ts';
import type { Photo } from '../../../contract/media.ts';
import { DAY_MS } from '../../clock.ts';
import type { Context } from '../../context.ts';
import { type Quota, spendQuota } from '../../db/quotas.ts';
import type { Upload } from '../../http/route.ts';
import { encode, storeEncoded } from './files.ts';

export const DAILY_PHOTO_KB: Quota = {
  name: 'photo-kb',
  max: 1_000_000,
  windowMs: DAY_MS,
  refusal: msg('You have reached today’s limit for photos, but can still send text.'),
  code: 'daily_limit',
};
/** Kept back so that a day of holiday pictures never stops the photo of an injury. */
const URGENT_RESERVE_KB = 50_000;
/** Twice what a camera's photo is stored in. A smaller or refused file counts as this, so a day has 1,000. */
const LEAST_KB = 1000;

/** Counts the size of the stored copies, so that one account cannot fill the disk. */
export async function storeWithinAllowance(ctx: Context, userId: string, file: Upload): Promise<Photo> {
  const emergencies = await Promise.all(ctx.features.map((feature) => feature.isInEmergency?.(ctx.db.sql, userId)));
  const max = DAILY_PHOTO_KB.max + (emergencies.includes(true) ? URGENT_RESERVE_KB : 0);
  const spend = (kb: number): Promise<void> =>
    ctx.db.write((tx) => spendQuota(tx, { ...DAILY_PHOTO_KB, max }, userId, ctx.clock.now(), kb));
  await spend(LEAST_KB);
  const photo = await encode(await file.read());
  // So that a store that hangs fails each upload at its deadline, and not one after another.
  file.release();
  const kb = Math.ceil(sumBy(photo.copies, ({ length }) => length) / 1000);
  if (kb > LEAST_KB) await spend(kb - LEAST_KB);
  return storeEncoded(ctx, userId, photo);
}
