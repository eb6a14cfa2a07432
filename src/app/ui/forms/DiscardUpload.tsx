import { type ReactNode, useState } from 'react';
import { Button } from '../controls/Button.tsx';
import { Confirm } from '../layout/Sheet.tsx';

export function DiscardUpload({ asksFirst = true, onDiscard }: { asksFirst?: boolean; onDiscard(): void }): ReactNode {
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <Button look="quiet" small onClick={asksFirst ? () => setIsAsking(true) : onDiscard}>
        Discard
      </Button>
      <Confirm
        title="Discard this upload?"
        action="Discard it"
        isOpen={isAsking}
        onClose={() => setIsAsking(false)}
        onConfirm={async () => onDiscard()}
      >
        It has not been saved, so it will be lost.
      </Confirm>
    </>
  );
}
