import { chatbubbleEllipsesOutline } from 'ionicons/icons';
import type { ReactNode } from 'react';
import { isStaff } from '../../../contract/account.ts';
import type { Business } from '../../../contract/explore.ts';
import { t } from '../../../contract/language/words.ts';
import { useUser } from '../../runtime/context.ts';
import { Button } from '../../ui/controls/Button.tsx';
import { Failure } from '../../ui/feedback/Notice.tsx';
import { useAskLocal } from '../chat/index.ts';
import { cardOf } from './cards.ts';

export default function AskAboutPlace({ listing }: { listing: Business }): ReactNode {
  const ask = useAskLocal();
  const user = useUser();
  // The chat would be with a local of the region being browsed.
  if (isStaff(user) || listing.regionId !== user.regionId) return null;
  return (
    <div className="stack">
      <Failure error={ask.error} />
      <Button
        look="outline"
        icon={chatbubbleEllipsesOutline}
        busy={ask.isBusy}
        onClick={() => ask.run({ text: '', card: cardOf(listing) })}
      >
        {t('Ask a local about this place')}
      </Button>
    </div>
  );
}
