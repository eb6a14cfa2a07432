import type { ReactNode } from 'react';
import { useLocation } from 'react-router-dom';
import { escalationApi } from '../../../../contract/assist/escalation.ts';
import { t } from '../../../../contract/language/words.ts';
import { useAction } from '../../../runtime/action.ts';
import { useOptionalSession, useSession } from '../../../runtime/context.ts';
import { refetch } from '../../../runtime/queries.ts';
import { useIsOnTop } from '../../../runtime/shown.ts';
import { Button } from '../../../ui/controls/Button.tsx';
import { Failure } from '../../../ui/feedback/Notice.tsx';
import { CallButton, EmergencyNumbers } from '../../emergency/index.ts';
import { useCallAdvice } from '../queries.ts';
import '../assist.css';

function Card({ isTab }: { isTab: boolean }): ReactNode {
  const session = useSession();
  const id = useCallAdvice();
  const { pathname } = useLocation();
  const dismiss = useAction(async (chatId: string) => {
    await session.api(escalationApi.dismiss, { params: { id: chatId } });
    await refetch(session, escalationApi.advice);
  });
  // Those two have the call buttons already.
  if (!id || [`/chat/${id}`, '/emergency'].includes(pathname)) return null;
  if (!isTab) {
    // Such a screen may need its room for a keyboard, as the chat with an operator does.
    return (
      <div className="assist-bar assist-urge">
        <strong role="alert">{t('Call emergency services now')}</strong>
        <CallButton />
      </div>
    );
  }
  return (
    <div className="assist-alarm assist-band assist-advice stack">
      <h2 role="alert">{t('Call emergency services now')}</h2>
      <EmergencyNumbers />
      <Failure error={dismiss.error} />
      <div className="assist-pair">
        <Button look="outline" small to={`/chat/${id}`}>
          {t('Open the chat')}
        </Button>
        <Button look="quiet" small busy={dismiss.isBusy} onClick={() => dismiss.run(id)}>
          {t('I have called')}
        </Button>
      </div>
      <p className="soft">{t('Your expert asks you to call. This app has not called an ambulance.')}</p>
    </div>
  );
}

/** On every screen, from the server's record, since the escalation may have come while the app was closed. */
export default function CallAdvice({ isTab }: { isTab: boolean }): ReactNode {
  const isOnTop = useIsOnTop();
  return useOptionalSession() && isOnTop && <Card isTab={isTab} />;
}
