import { type ReactNode, useState } from 'react';
import type { ImportReport, RowRemark } from '../../../contract/editing.ts';
import { typeLabel } from '../../../contract/explore/types.ts';
import { formatPosition } from '../../../contract/geo.ts';
import { formatList, formatNumber } from '../../../contract/language/formats.ts';
import { currentVoice, t, type Words } from '../../../contract/language/words.ts';
import { Badge } from '../../ui/feedback/Notice.tsx';
import { List, Row, Section, ShowMore } from '../../ui/layout/List.tsx';
import { CATEGORY_ICONS } from '../explore/index.ts';
import { LISTING } from './kinds.ts';

const FIRST_REMARKS = 5;

function Remarks({ title, remarks }: { title: string; remarks: RowRemark[] }): ReactNode {
  const [isWhole, setIsWhole] = useState(false);
  if (remarks.length === 0) return null;
  const shown = isWhole ? remarks : remarks.slice(0, FIRST_REMARKS);
  return (
    <Section title={title}>
      <ul className="list import-remarks">
        {shown.map(({ where, name, reason }, index) => (
          // biome-ignore lint/suspicious/noArrayIndexKey: places may share a line, and the list never changes
          <li key={index} className="row">
            <b>{name ? t('{row}: {name} [a row of a file]', { row: where, name }) : where}</b>
            <span className="soft">{reason}</span>
          </li>
        ))}
      </ul>
      <ShowMore
        of={{ hasMore: shown.length < remarks.length, isLoadingMore: false, loadMore: () => setIsWhole(true) }}
      />
    </Section>
  );
}

function describeChanges(fields: string[]): string {
  const labels: Record<string, Words> = LISTING.labels;
  const names = fields.map((field) => (labels[field] ?? LISTING.labels.position)());
  const list = formatList([...new Set(names)], 'unit');
  // Only English is known to write these labels in lower case within a sentence.
  return t('Changes {fields} [a row changes these fields of a listing]', {
    fields: currentVoice().language === 'en' ? list.toLowerCase() : list,
  });
}

function Facts(row: ImportReport['preview'][number]): ReactNode {
  return (
    <>
      {typeLabel(row)} · <bdi dir="ltr">{[formatPosition(row), row.hours, row.phone].filter(Boolean).join(' · ')}</bdi>
    </>
  );
}

export function ImportResult({ report }: { report: ImportReport }): ReactNode {
  const { dryRun, added, updated, unchanged, skipped, problems, preview } = report;
  const counts = [
    [dryRun ? t('To add [heading of a number of rows]') : t('Added [heading of a number of rows]'), added],
    [dryRun ? t('To update [heading of a number of rows]') : t('Updated [heading of a number of rows]'), updated],
    [t('Unchanged [heading of a number of rows]'), unchanged],
    [t('Skipped [heading of a number of rows]'), skipped],
  ] as const;
  return (
    <>
      <dl className="import-counts">
        {counts.map(([label, count]) => (
          <div key={label}>
            <dt className="soft">{label}</dt>
            <dd>{formatNumber(count)}</dd>
          </div>
        ))}
      </dl>
      <Remarks
        title={
          problems.length < skipped
            ? t('{count, plural, one {The first skipped row} other {The first # skipped rows}}', {
                count: problems.length,
              })
            : t('Skipped rows')
        }
        remarks={problems}
      />
      <Remarks title={t('Worth checking')} remarks={report.warnings} />
      {dryRun && preview.length > 0 && (
        <Section
          title={
            preview.length < added + updated
              ? t('Preview of the first {count} [rows]', { count: preview.length })
              : t('Preview')
          }
        >
          <List>
            {preview.map((row) => (
              <Row
                key={`${row.where} ${row.name} ${formatPosition(row)}`}
                icon={CATEGORY_ICONS[row.category]}
                title={row.name}
                detail={row.outcome === 'updated' ? describeChanges(row.changes) : <Facts {...row} />}
                end={
                  row.outcome === 'added' ? (
                    <Badge tone="good">{t('New [a listing]')}</Badge>
                  ) : (
                    <Badge tone="info">{t('Update [noun: a changed listing]')}</Badge>
                  )
                }
              />
            ))}
          </List>
        </Section>
      )}
      {report.notes.length > 0 && <p className="soft import-notes">{report.notes.join('\n')}</p>}
    </>
  );
}
