import { type ReactNode, useState } from 'react';
import { adminApi } from '../../../contract/admin.ts';
import { CHAT_CATEGORIES, type ChatCategory } from '../../../contract/chat.ts';
import { msg, t, type Words } from '../../../contract/language/words.ts';
import { useApi } from '../../runtime/queries.ts';
import { Chip, Chips } from '../../ui/controls/Chips.tsx';
import { Loaded } from '../../ui/feedback/States.tsx';
import { Select } from '../../ui/forms/Select.tsx';
import { useRegionId, useRegions } from '../regions/index.ts';
import { AdminScreen } from './AdminScreen.tsx';
import { Report } from './Report.tsx';

const QUEUES: Record<ChatCategory, Words> = {
  local: msg('Local advice'),
  medical: msg('Medical'),
  roadside: msg('Roadside'),
};
const PERIODS = { 7: msg('Last 7 days'), 30: msg('Last 30 days'), 90: msg('Last 90 days') };

export default function ReportScreen(): ReactNode {
  const regionNames = Object.fromEntries(useRegions().data?.map(({ id, name }) => [id, name]) ?? []);
  const [id, setId] = useState(useRegionId());
  const [category, setCategory] = useState<ChatCategory>('local');
  const [days, setDays] = useState('7');
  const report = useApi(adminApi.report, { params: { id }, query: { category, days } });
  return (
    <AdminScreen
      title={t('Reports [statistics]')}
      subtitle={regionNames[id] && t('In {city} time', { city: regionNames[id] })}
    >
      <div className="stack">
        <div className="report-choices">
          <Select label={t('Region')} options={regionNames} value={id} onChange={setId} />
          <Select<string> label={t('Period [of time]')} options={PERIODS} value={days} onChange={setDays} />
        </div>
        <Chips label={t('Queue')}>
          {CHAT_CATEGORIES.map((each) => (
            <Chip key={each} isOn={each === category} onChange={() => setCategory(each)}>
              {QUEUES[each]()}
            </Chip>
          ))}
        </Chips>
      </div>
      <Loaded from={report}>{(data) => <Report report={data} />}</Loaded>
    </AdminScreen>
  );
}
