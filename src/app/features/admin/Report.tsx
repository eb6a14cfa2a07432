import { round, sum } from 'es-toolkit';
import type { ReactNode } from 'react';
import type { ServiceReport } from '../../../contract/admin.ts';
import { formatDate, formatNumber } from '../../../contract/language/formats.ts';
import { msg, t } from '../../../contract/language/words.ts';
import { describeDuration } from '../../../contract/staffing.ts';
import { HOUR_MS, MINUTE_MS } from '../../../contract/values/time.ts';
import { Card, Section } from '../../ui/layout/List.tsx';
import { type Column, Columns, evenTop } from './Columns.tsx';

type Day = ServiceReport['days'][number];

const inHours = (hours: number): string => t('{hours, number} h [short for hours]', { hours });
const percent = (value: number): string => formatNumber(value / 100, { style: 'percent' });

function hours(ms: number): string {
  return inHours(round(ms / HOUR_MS, ms < 10 * HOUR_MS ? 1 : 0));
}

function byDay(days: Day[], measure: (day: Day) => [value: number, text: string]): Column[] {
  const format = (day: string, options: Intl.DateTimeFormatOptions): string =>
    formatDate(new Date(day), { timeZone: 'UTC', ...options });
  // Arabic and Portuguese have no short names for weekdays.
  const weekday = days.every(({ day }) => format(day, { weekday: 'short' }).length <= 4) ? 'short' : 'narrow';
  return days.map((each) => {
    const [value, text] = measure(each);
    const label = format(each.day, days.length > 7 ? { day: 'numeric' } : { weekday });
    return {
      label,
      value,
      description: t('{day}: {value} [a column of a chart]', {
        day: format(each.day, { dateStyle: 'medium' }),
        value: text,
      }),
    };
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
    ms === null ? [0, t('no chat accepted')] : [ms / MINUTE_MS, describeDuration(ms)],
  );
  const counts = { [t('Chats')]: formatNumber(chats), [t('Never accepted [chats]')]: formatNumber(unanswered) };
  if (medianWaitMs === null) return <Figures figures={counts} />;
  const usual =
    medianWaitMs < MINUTE_MS
      ? t('{seconds} s [short for seconds]', { seconds: Math.round(medianWaitMs / 1000) })
      : describeDuration(medianWaitMs);
  return (
    <>
      <Figures figures={{ [t('Median wait')]: usual, ...counts }} />
      <Columns
        title={t('Median wait by day')}
        columns={columns}
        top={evenTop(columns.map(({ value }) => value))}
        format={(minutes) => t('{minutes} min', { minutes })}
      />
    </>
  );
}

function Ratings({ ratings }: ServiceReport): ReactNode {
  const count = sum(ratings);
  if (count === 0) return <p className="soft">{t('No chat was rated in this time.')}</p>;
  const mean = sum(ratings.map((chats, index) => chats * (index + 1))) / count;
  const columns = ratings.map((value, index) => ({
    value,
    label: `${index + 1} ★`,
    description: t('Rated {stars}: {chats} of {count}', { stars: index + 1, chats: value, count }),
  }));
  return (
    <>
      <Figures
        figures={{
          [t('Average')]: t('{rating} of 5', {
            rating: formatNumber(mean, { minimumFractionDigits: 1, maximumFractionDigits: 1 }),
          }),
          [t('Ratings')]: formatNumber(count),
        }}
      />
      <Columns title={t('Chats by rating')} tone="good" columns={columns} top={evenTop(ratings)} format={String} />
    </>
  );
}

function Uncovered({ uncoveredMs, days, uncoveredByHour }: ServiceReport): ReactNode {
  const daily = byDay(days, (day) => [day.uncoveredMs / HOUR_MS, hours(day.uncoveredMs)]);
  const hourly = uncoveredByHour.map((share, hour) => {
    const label = String(hour).padStart(2, '0');
    return {
      label,
      value: share * 100,
      description: t('From {time}: {share} [of an hour, with nobody on duty]', {
        time: `${label}:00`,
        share: percent(share * 100),
      }),
    };
  });
  return (
    <>
      <Figures figures={{ [t('With nobody on duty')]: hours(uncoveredMs) }} />
      <Columns title={t('By day [for each day]')} tone="caution" columns={daily} top={24} format={inHours} />
      <Columns title={t('By hour of the day')} tone="caution" columns={hourly} top={100} format={percent} />
    </>
  );
}

const PARTS = [
  [msg('Waiting times'), Waits],
  [msg('Ratings'), Ratings],
  [msg('Uncovered hours [with nobody on duty]'), Uncovered],
] as const;

export function Report({ report }: { report: ServiceReport }): ReactNode {
  return PARTS.map(([title, Part]) => (
    <Section key={title()} title={title()}>
      <Card>
        <Part {...report} />
      </Card>
    </Section>
  ));
}
