import { bulbOutline } from 'ionicons/icons';
import { type ReactNode, useState } from 'react';
import { msg, t } from '../../../contract/language/words.ts';
import { type Tip, tipsApi } from '../../../contract/tips.ts';
import { useAction } from '../../runtime/action.ts';
import { useSession, useUser } from '../../runtime/context.ts';
import { refetch, useApi } from '../../runtime/queries.ts';
import { Button } from '../../ui/controls/Button.tsx';
import { Failure } from '../../ui/feedback/Notice.tsx';
import { Empty, Loaded } from '../../ui/feedback/States.tsx';
import { List, Section } from '../../ui/layout/List.tsx';
import { Screen } from '../../ui/layout/Screen.tsx';
import { Confirm } from '../../ui/layout/Sheet.tsx';
import { TipRow } from './TipRow.tsx';

const SECTIONS = {
  offered: msg('Waiting for approval'),
  approved: msg('In instant answers'),
  declined: msg('Declined'),
};

const REMOVALS = {
  decline: { button: msg('Decline [a tip]'), question: msg('Decline this tip?'), action: msg('Decline tip') },
  takeDown: { button: msg('Take down [a tip]'), question: msg('Take down this tip?'), action: msg('Take down tip') },
  withdraw: { button: msg('Withdraw [a tip]'), question: msg('Withdraw this tip?'), action: msg('Withdraw tip') },
};

function Decisions({ tip: { id, status }, isEditor }: { tip: Tip; isEditor: boolean }): ReactNode {
  const session = useSession();
  const [isAsking, setIsAsking] = useState(false);
  const params = { id };
  const refresh = (): Promise<void> => refetch(session, tipsApi.list, tipsApi.approved);
  const review = (decision: 'approved' | 'declined'): Promise<unknown> =>
    session.api(tipsApi.review, { params, body: { decision } }).then(refresh);
  const approve = useAction(() => review('approved'));
  const remove = (): Promise<unknown> =>
    isEditor ? review('declined') : session.api(tipsApi.withdraw, { params }).then(refresh);
  const removal = REMOVALS[isEditor ? (status === 'offered' ? 'decline' : 'takeDown') : 'withdraw'];
  return (
    <>
      <Failure error={approve.error} />
      <div className="cluster">
        {isEditor && status === 'offered' && (
          <Button small busy={approve.isBusy} onClick={approve.run}>
            {t('Approve')}
          </Button>
        )}
        <Button small look="outline" onClick={() => setIsAsking(true)}>
          {removal.button()}
        </Button>
      </div>
      <Confirm
        title={removal.question()}
        action={removal.action()}
        isOpen={isAsking}
        onClose={() => setIsAsking(false)}
        onConfirm={remove}
      >
        {t('Travellers will not see it.')}
      </Confirm>
    </>
  );
}

export default function TipsScreen(): ReactNode {
  const isEditor = useUser().role === 'editor';
  const tips = useApi(tipsApi.list, {}, { live: true });
  const none = (
    <Empty icon={bulbOutline} title={t('No tips yet')}>
      {isEditor
        ? t('Local experts can offer their replies as tips. Those that you approve appear in instant answers.')
        : t('Tap “Offer as a tip” under a reply of yours that would help other travellers.')}
    </Empty>
  );
  return (
    <Screen title={isEditor ? t('Tips [pieces of advice]') : t('Your tips')} back="/staff">
      <Loaded from={tips}>
        {({ items }) =>
          items.length === 0
            ? none
            : Object.entries(SECTIONS).map(([status, title]) => {
                const rows = items
                  .filter((tip) => tip.status === status)
                  .map((tip) => (
                    <TipRow key={tip.id} tip={tip}>
                      <Decisions tip={tip} isEditor={isEditor} />
                    </TipRow>
                  ));
                return (
                  rows.length > 0 && (
                    <Section key={status} title={title()}>
                      <List>{rows}</List>
                    </Section>
                  )
                );
              })
        }
      </Loaded>
    </Screen>
  );
}
