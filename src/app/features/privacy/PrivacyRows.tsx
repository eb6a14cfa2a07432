import { IonSpinner } from '@ionic/react';
import { downloadOutline, trashOutline } from 'ionicons/icons';
import { type ReactNode, useState } from 'react';
import { t } from '../../../contract/language/words.ts';
import { EXPORT_FILE_NAME, privacyApi } from '../../../contract/privacy.ts';
import { useAction } from '../../runtime/action.ts';
import { useSession } from '../../runtime/context.ts';
import { messageOf } from '../../runtime/errors.ts';
import { Row } from '../../ui/layout/List.tsx';
import { Sheet } from '../../ui/layout/Sheet.tsx';
import { DeleteForm } from './DeleteForm.tsx';

export default function PrivacyRows(): ReactNode {
  const { api, device } = useSession();
  const [isDeleting, setIsDeleting] = useState(false);
  const download = useAction(async () => device.saveFile(EXPORT_FILE_NAME, await api(privacyApi.exportMe)));
  return (
    <>
      <Row
        icon={downloadOutline}
        tone="plain"
        title={t('Export your data')}
        detail={download.error ? <span role="alert">{messageOf(download.error)}</span> : undefined}
        end={download.isBusy && <IonSpinner name="crescent" aria-label={t('Exporting')} />}
        onClick={() => download.isBusy || download.run()}
      />
      <Row icon={trashOutline} tone="caution" title={t('Delete account')} onClick={() => setIsDeleting(true)} />
      <Sheet title={t('Delete your account?')} isOpen={isDeleting} onClose={() => setIsDeleting(false)}>
        <DeleteForm />
      </Sheet>
    </>
  );
}
