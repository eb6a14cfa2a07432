import type { ReactNode } from 'react';
import type { Conversation } from '../../../contract/chat.ts';
import { t } from '../../../contract/language/words.ts';
import { useUser } from '../../runtime/context.ts';
import { Button } from '../../ui/controls/Button.tsx';
import { CallButton } from '../emergency/index.ts';
import { MedicalTop } from './escalation/MedicalTop.tsx';
import { useLiveRequestOf } from './queries.ts';
import { STATUSES } from './words.ts';
import './assist.css';

function RoadsideTop({ conversation: { travellerId } }: { conversation: Conversation }): ReactNode {
  const isTraveller = useUser().id === travellerId;
  const request = useLiveRequestOf(travellerId);
  if (!request && !isTraveller) return null;
  return (
    <div className="assist-bar assist-pair">
      {request ? (
        <Button look="outline" small to={`/assist/${request.id}`}>
          {STATUSES[request.status].link()}
        </Button>
      ) : (
        <Button small to="/emergency">
          {t('Request assistance')}
        </Button>
      )}
      {isTraveller && <CallButton />}
    </div>
  );
}

export default function ChatTop({ conversation }: { conversation: Conversation }): ReactNode {
  if (conversation.category === 'medical') return <MedicalTop conversation={conversation} />;
  return conversation.category === 'roadside' && <RoadsideTop conversation={conversation} />;
}
