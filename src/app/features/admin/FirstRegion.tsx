import { add } from 'ionicons/icons';
import { type ReactNode, useState } from 'react';
import { t } from '../../../contract/language/words.ts';
import { useUser } from '../../runtime/context.ts';
import { Button } from '../../ui/controls/Button.tsx';
import { Sheet } from '../../ui/layout/Sheet.tsx';
import { AddRegion } from './AddRegion.tsx';

export default function FirstRegion(): ReactNode {
  const { admin, regionId } = useUser();
  const [isOpen, setIsOpen] = useState(false);
  if (!admin || regionId) return null;
  return (
    <>
      <Button look="outline" icon={add} onClick={() => setIsOpen(true)}>
        {t('Add a region')}
      </Button>
      <Sheet title={t('Add a region')} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <AddRegion onAdded={() => setIsOpen(false)} />
      </Sheet>
    </>
  );
}
