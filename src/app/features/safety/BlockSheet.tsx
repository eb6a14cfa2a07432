import type { ReactNode } from 'react';
import { t } from '../../../contract/language/words.ts';
import { safetyApi } from '../../../contract/safety.ts';
import { useSession } from '../../runtime/context.ts';
import { refetch } from '../../runtime/queries.ts';
import { showToast } from '../../ui/feedback/toast.ts';
import { Confirm } from '../../ui/layout/Sheet.tsx';

interface BlockSheetProps {
  person: { id: string; displayName: string };
  onBlocked?(): void;
  onClose(): void;
}

export default function BlockSheet({ person, onBlocked, onClose }: BlockSheetProps): ReactNode {
  const session = useSession();
  async function block(): Promise<void> {
    await session.api(safetyApi.block, { params: { id: person.id } });
    void refetch(session, safetyApi.blocked);
    showToast(t('Blocked. You can undo this in Profile.'));
    onBlocked?.();
  }
  return (
    <Confirm
      title={t('Block {name}?', { name: person.displayName })}
      action={t('Block')}
      isOpen
      onClose={onClose}
      onConfirm={block}
    >
      {t(
        'You won’t see each other’s posts or meet in local advice, and an open local chat with them closes. Medical, roadside and emergency help are not affected.',
      )}
    </Confirm>
  );
}
