import { Readable } from 'node:stream';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { chunk } from 'es-toolkit';
import { toTimestamp } from '../../../contract/endpoint.ts';
import type { Language } from '../../../contract/language/languages.ts';
import { msg } from '../../../contract/language/words.ts';
import { EXPORT_FILE_NAME } from '../../../contract/privacy.ts';
import { HOUR_MS } from '../../clock.ts';
import type { Context } from '../../context.ts';
import { type Quota, spendQuota } from '../../db/quotas.ts';
import type { ZipEntry } from '../../formats/write-zip.ts';
import type { FileAnswer } from '../../http/route.ts';
import { readUploads } from '../media/index.ts';

const EXPORTS: Quota = {
  name: 'export',
  max: 10,
  windowMs: HOUR_MS,
  refusal: msg('Your data was exported several times.'),
};

const ITEMS_PER_STEP = 500;

/** With a line for each item of a list. It pauses between steps, so that a long history holds up nobody's chat. */
async function* toJson(data: Record<string, unknown>): AsyncGenerator<Buffer> {
  for (const [index, [name, value]] of Object.entries(data).entries()) {
    const head = `${index === 0 ? '{' : ','}\n  ${JSON.stringify(name)}: `;
    if (!Array.isArray(value) || value.length === 0) {
      yield Buffer.from(head + JSON.stringify(value ?? null));
      continue;
    }
    for (const [step, items] of chunk(value, ITEMS_PER_STEP).entries()) {
      await nextTurn();
      yield Buffer.from((step === 0 ? `${head}[` : ',') + items.map((item) => `\n    ${JSON.stringify(item)}`).join());
    }
    yield Buffer.from('\n  ]');
  }
  yield Buffer.from('\n}\n');
}

export async function exportData(ctx: Context, userId: string, language: Language): Promise<FileAnswer> {
  await ctx.db.write((tx) => spendQuota(tx, EXPORTS, userId, ctx.clock.now()));
  const data = { exportedAt: toTimestamp(ctx.clock.now()) };
  for (const feature of ctx.features) Object.assign(data, await feature.personalData?.export(ctx, userId, language));

  async function* entries(): AsyncGenerator<ZipEntry> {
    yield { name: 'data.json', input: Readable.from(toJson(data)) };
    yield* readUploads(ctx, userId);
  }
  const { writeZip } = await import('../../formats/write-zip.ts');
  return {
    headers: { 'content-type': 'application/zip', 'content-disposition': `attachment; filename="${EXPORT_FILE_NAME}"` },
    content: writeZip(entries()),
  };
}
