import { isPlatform } from '@ionic/react';
import type { ReactNode } from 'react';
import { t } from '../../../contract/language/words.ts';
import { useServices } from '../../runtime/context.ts';
import { Button } from './Button.tsx';

/** The way on after a refused permission. A browser's settings cannot be opened, so there it shows nothing. */
export function OpenSettings(): ReactNode {
  const { device } = useServices();
  if (!isPlatform('hybrid')) return null;
  return (
    <Button small look="quiet" onClick={() => void device.openSettings()}>
      {t('Open settings')}
    </Button>
  );
}
