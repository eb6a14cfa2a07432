import { sum } from 'es-toolkit';
import type { ReactNode } from 'react';
import type { ServiceReport } from '../../../contract/admin.ts';
import { describeDuration } from '../../../contract/staffing.ts';
import { HOUR_MS, MINUTE_MS } from '../../../contract/values/time.ts';
import { Card, Section } from '../../ui/layout/List.tsx';
import { type Column, Columns, evenTop } from './Columns.tsx';

type Day = ServiceReport['days'][number];

function hours(ms: number): string {
  return `${(ms / HOUR_MS).toLocaleString('en', { maximumFractionDigits: ms < 10 * HOUR_MS ? 1 : 0 })} h`;
}

function byDay(days: Day[], measure: (day: Day) => [value: number, text: string]): Column[] {
  const format = (day: string, options: Intl.DateTimeFormatOptions): string =>
    new Date(day).toLocaleDateString('en-GB', { timeZone: 'UTC', ...options });
  return days.map((each) => {
    const [value, text] = measure(each);
    const label = format(each.day, days.length > 7 ? { day: 'numeric' } : { weekday: 'short' });
    return { label, value, description: `${format(each.day, { dateStyle: 'medium' })}: ${text}` };
  });
}

function Figures({ figures }: { figures: Record<string, ReactNode> }): ReactNode {
  return (
    <dl className="figures">
      {Object.entries(figures).map(([name, value]) => (
        <div key={name}>
          <dt className="soft">{name}</dt>
          <dd>{value}</dd>
        </div>
      ))}
    </dl>
  );
}

function Waits({ chats, unanswered, medianWaitMs, days }: ServiceReport): ReactNode {
  const columns = byDay(days, ({ medianWaitMs: ms }) =>
    ms === null ? [0, 'no chat accepted'] : [ms / MINUTE_MS, describeDuration(ms)],
  );
  if (medianWaitMs === null) return <Figures figures={{ Chats: chats, 'Never accepted': unanswered }} />;
  const usual = medianWaitMs < MINUTE_MS ? `${Math.round(medianWaitMs / 1000)} s` : describeDuration(medianWaitMs);
  return (
    <>
      <Figures figures={{ 'Median wait': usual, Chats: chats, 'Never accepted': unanswered }} />
      <Columns
        title="Median wait by day"
        columns={columns}
        top={evenTop(columns.map(({ value }) => value))}
        format={(minutes) => `${minutes} min`}
      />
    </>
  );
}

function Ratings({ ratings }: ServiceReport): ReactNode {
  const count = sum(ratings);
  if (count === 0) return <p className="soft">No chat was rated in this time.</p>;
  const mean = sum(ratings.map((chats, index) => chats * (index + 1))) / count;
  const columns = ratings.map((value, index) => ({
    value,
    label: `${index + 1} ★`,
    description: `Rated ${index + 1}: ${value} of ${count}`,
  }));
  return (
    <>
      <Figures figures={{ Average: `${mean.toFixed(1)} of 5`, Ratings: count }} />
      <Columns title="Chats by rating" tone="good" columns={columns} top={evenTop(ratings)} format={String} />
    </>
  );
}

function Uncovered({ uncoveredMs, days, uncoveredByHour }: ServiceReport): ReactNode {
  const daily = byDay(days, (day) => [day.uncoveredMs / HOUR_MS, hours(day.uncoveredMs)]);
  const hourly = uncoveredByHour.map((share, hour) => {
    const label = String(hour).padStart(2, '0');
    return { label, value: share * 100, description: `From ${label}:00: ${Math.round(share * 100)}%` };
  });
  return (
    <>
      <Figures figures={{ 'With nobody on duty': hours(uncoveredMs) }} />
      <Columns title="By day" tone="caution" columns={daily} top={24} format={(value) => `${value} h`} />
      <Columns title="By hour of the day" tone="caution" columns={hourly} top={100} format={(value) => `${value}%`} />
    </>
  );
}

export function Report({ report }: { report: ServiceReport }): ReactNode {
  return Object.entries({ 'Waiting times': Waits, Ratings, 'Uncovered hours': Uncovered }).map(([title, Part]) => (
    <Section key={title} title={title}>
      <Card>
        <Part {...report} />
      </Card>
    </Section>
  ));
}
