import type { ReactNode } from 'react';
import { t } from '../../../../contract/language/words.ts';
import { useHours } from './hours.ts';
import './week.css';

/** The next seven days, or the text as it was typed when it cannot be read. */
export function WeekHours({ text, regionId }: { text: string; regionId?: string | null }): ReactNode {
  const week = useHours(regionId)?.weekOf(text);
  if (!week) return <p dir="auto">{text}</p>;
  return (
    <table className="week">
      <tbody>
        {week.map(({ day, times }, index) => (
          <tr key={day} aria-current={index === 0 ? 'date' : undefined}>
            <th scope="row">{day}</th>
            <td className={times.length === 0 ? 'week-closed' : ''}>
              {times.join('\n') || t('Closed [a shop is closed]')}
            </td>
          </tr>
        ))}
      </tbody>
    </table>
  );
}
