import { type ReactNode, useState } from 'react';
import { describePost, type Invitation, invitationsApi } from '../../../contract/account/invitations.ts';
import { t } from '../../../contract/language/words.ts';
import { dutyChanged } from '../../../contract/staffing.ts';
import { useEvent, useSession } from '../../runtime/context.ts';
import { refetch, useApi } from '../../runtime/queries.ts';
import { Button } from '../../ui/controls/Button.tsx';
import { List, Row, Section } from '../../ui/layout/List.tsx';
import { Confirm } from '../../ui/layout/Sheet.tsx';
import { useTimes } from '../regions/index.ts';

export function OpenInvitations(): ReactNode {
  const session = useSession();
  const times = useTimes();
  const { data, retry } = useApi(invitationsApi.list, {}, { live: true });
  useEvent(dutyChanged, retry);
  const [chosen, setChosen] = useState<Invitation>();
  async function withdraw(): Promise<void> {
    if (chosen) await session.api(invitationsApi.withdraw, { params: chosen });
    await refetch(session, invitationsApi.list);
  }
  return (
    <>
      {data && data.items.length > 0 && (
        <Section title={t('Invited [heading of a list of people]')}>
          <div className="invitations">
            <List>
              {data.items.map((each) => (
                <Row
                  key={each.id}
                  title={each.note || describePost(each)}
                  detail={
                    <>
                      {each.note && (
                        <>
                          {describePost(each)}
                          <br />
                        </>
                      )}
                      {t('Works until {day} [an invitation]', { day: times.day(each.expiresAt) })}
                    </>
                  }
                  action={
                    <Button look="quiet" small onClick={() => setChosen(each)}>
                      {t('Withdraw [an invitation]')}
                    </Button>
                  }
                />
              ))}
            </List>
          </div>
        </Section>
      )}
      <Confirm
        title={t('Withdraw the invitation?')}
        action={t('Withdraw it [an invitation]')}
        isOpen={chosen !== undefined}
        onClose={() => setChosen(undefined)}
        onConfirm={withdraw}
      >
        <strong>{chosen && (chosen.note || describePost(chosen))}</strong>
        <br />
        {t('Its link stops working at once.')}
      </Confirm>
    </>
  );
}
