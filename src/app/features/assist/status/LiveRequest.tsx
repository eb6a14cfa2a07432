import type { ReactNode } from 'react';
import { t } from '../../../../contract/language/words.ts';
import { useUser } from '../../../runtime/context.ts';
import { List, Section } from '../../../ui/layout/List.tsx';
import { useLiveRequestOf } from '../queries.ts';
import { STATUSES } from '../words.ts';
import { RequestRow } from './RequestRow.tsx';

export default function LiveRequest(): ReactNode {
  const request = useLiveRequestOf(useUser().id);
  if (!request) return null;
  return (
    <Section title={t('Your request')}>
      <List>
        <RequestRow request={request} detail={STATUSES[request.status].headline()} />
      </List>
    </Section>
  );
}
