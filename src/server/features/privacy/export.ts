import { toTimestamp } from '../../../contract/endpoint.ts';
import { EXPORT_FILE_NAME } from '../../../contract/privacy.ts';
import { HOUR_MS } from '../../clock.ts';
import type { Context } from '../../context.ts';
import { type Quota, spendQuota } from '../../db/quotas.ts';
import type { ZipEntry } from '../../formats/write-zip.ts';
import type { FileAnswer } from '../../http/route.ts';
import { readUploads } from '../media/index.ts';

const EXPORTS: Quota = { name: 'export', max: 10, windowMs: HOUR_MS, refusal: 'Your data was exported several times' };

export async function exportData(ctx: Context, userId: string): Promise<FileAnswer> {
  await ctx.db.write((tx) => spendQuota(tx, EXPORTS, userId, ctx.clock.now()));
  const data = { exportedAt: toTimestamp(ctx.clock.now()) };
  for (const feature of ctx.features) Object.assign(data, await feature.personalData?.export(ctx, userId));

  async function* entries(): AsyncGenerator<ZipEntry> {
    yield { name: 'data.json', input: JSON.stringify(data, null, 2) };
    yield* readUploads(ctx, userId);
  }
  const { writeZip } = await import('../../formats/write-zip.ts');
  return {
    headers: { 'content-type': 'application/zip', 'content-disposition': `attachment; filename="${EXPORT_FILE_NAME}"` },
    content: writeZip(entries()),
  };
}
