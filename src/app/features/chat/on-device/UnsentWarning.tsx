import type { ReactNode } from 'react';
import { sentenceGap } from '../../../../contract/language/sentences.ts';
import { t } from '../../../../contract/language/words.ts';
import { useEngine, useStore } from '../../../runtime/context.ts';
import { useUnsent } from '../queries.ts';
import { createChats } from './chats.ts';

/** Before the end of one's part in a chat. */
export function UnsentInChat({ id }: { id: string }): ReactNode {
  const { length } = useUnsent(id);
  if (length === 0) return null;
  return (
    <strong>
      {t(
        '{count, plural, one {# message of yours has not been sent yet, and will not reach this chat.} other {# messages of yours have not been sent yet, and will not reach this chat.}}',
        { count: length },
      )}
      {sentenceGap()}
    </strong>
  );
}

export default function UnsentWarning(): ReactNode {
  const { length } = useStore(useEngine(createChats).outbox.unsent);
  if (length === 0) return null;
  return (
    <strong>
      {t(
        '{count, plural, one {# message has not been sent and will be lost.} other {# messages have not been sent and will be lost.}}',
        { count: length },
      )}
    </strong>
  );
}
