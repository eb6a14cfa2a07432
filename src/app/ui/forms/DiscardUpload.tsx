import { type ReactNode, useState } from 'react';
import { t } from '../../../contract/language/words.ts';
import { Button } from '../controls/Button.tsx';
import { Confirm } from '../layout/Sheet.tsx';

export function DiscardUpload({ asksFirst = true, onDiscard }: { asksFirst?: boolean; onDiscard(): void }): ReactNode {
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <Button look="quiet" small onClick={asksFirst ? () => setIsAsking(true) : onDiscard}>
        {t('Discard')}
      </Button>
      <Confirm
        title={t('Discard this upload?')}
        action={t('Discard it [an upload]')}
        isOpen={isAsking}
        onClose={() => setIsAsking(false)}
        onConfirm={async () => onDiscard()}
      >
        {t('It has not been saved, so it will be lost.')}
      </Confirm>
    </>
  );
}
