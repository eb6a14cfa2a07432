import { type ReactNode, useState } from 'react';
import type { ImportReport, RowRemark } from '../../../contract/editing.ts';
import { typeLabel } from '../../../contract/explore/types.ts';
import { formatPosition } from '../../../contract/geo.ts';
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
            <b dir="auto">{name ? `${where}: ${name}` : where}</b>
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
  const labels: Record<string, string> = LISTING.labels;
  const names = fields.map((field) => (labels[field] ?? LISTING.labels.position).toLowerCase());
  return `Changes ${[...new Set(names)].join(', ')}`;
}

export function ImportResult({ report }: { report: ImportReport }): ReactNode {
  const { dryRun, added, updated, unchanged, skipped, problems, preview } = report;
  const counts = [
    [dryRun ? 'To add' : 'Added', added],
    [dryRun ? 'To update' : 'Updated', updated],
    ['Unchanged', unchanged],
    ['Skipped', skipped],
  ] as const;
  return (
    <>
      <dl className="import-counts">
        {counts.map(([label, count]) => (
          <div key={label}>
            <dt className="soft">{label}</dt>
            <dd>{count.toLocaleString('en')}</dd>
          </div>
        ))}
      </dl>
      <Remarks
        title={problems.length < skipped ? `The first ${problems.length} skipped rows` : 'Skipped rows'}
        remarks={problems}
      />
      <Remarks title="Worth checking" remarks={report.warnings} />
      {dryRun && preview.length > 0 && (
        <Section title={preview.length < added + updated ? `Preview of the first ${preview.length}` : 'Preview'}>
          <List>
            {preview.map((row) => (
              <Row
                key={`${row.where} ${row.name} ${formatPosition(row)}`}
                icon={CATEGORY_ICONS[row.category]}
                title={row.name}
                detail={
                  row.outcome === 'updated'
                    ? describeChanges(row.changes)
                    : [typeLabel(row), formatPosition(row), row.hours, row.phone].filter(Boolean).join(' · ')
                }
                end={row.outcome === 'added' ? <Badge tone="good">New</Badge> : <Badge tone="info">Update</Badge>}
              />
            ))}
          </List>
        </Section>
      )}
      {report.notes.length > 0 && <p className="soft import-notes">{report.notes.join('\n')}</p>}
    </>
  );
}
