import { cloudUploadOutline } from 'ionicons/icons';
import type { ReactNode } from 'react';
import { useLocation } from 'react-router-dom';
import { msg, t } from '../../../../contract/language/words.ts';
import { useEngine, useOptionalSession, useStore, useUser } from '../../../runtime/context.ts';
import { createUploads } from '../../../runtime/uploads.ts';
import { Button } from '../../../ui/controls/Button.tsx';
import { Notice } from '../../../ui/feedback/Notice.tsx';
import { DiscardUpload } from '../../../ui/forms/DiscardUpload.tsx';

const WORDS = {
  audio: {
    uploaded: msg('Your recording is uploaded, but not saved yet.'),
    failed: msg('A recording has not been uploaded.'),
  },
  picture: {
    uploaded: msg('Your picture is uploaded, but not saved yet.'),
    failed: msg('A picture has not been uploaded.'),
  },
};

function Waiting({ isTab }: { isTab: boolean }): ReactNode {
  const { pathname } = useLocation();
  const uploads = useEngine(createUploads);
  const upload = useStore(uploads.all).find(
    ({ path, state, error }) =>
      path !== pathname && (state === 'uploaded' || state === 'cutShort' || error !== undefined),
  );
  if (!upload || !(isTab || pathname.startsWith('/staff/'))) return null;
  // Its form may have been deleted, so it can be discarded from here too.
  const actions = (
    <>
      <Button look="quiet" small to={upload.path}>
        {t('Open [verb]')}
      </Button>
      <DiscardUpload onDiscard={() => uploads.discard(upload)} />
    </>
  );
  return (
    <Notice banner tone={upload.stored ? 'info' : 'caution'} icon={cloudUploadOutline} action={actions}>
      {WORDS[upload.kind][upload.stored ? 'uploaded' : 'failed']()}
    </Notice>
  );
}

function ForEditors(props: { isTab: boolean }): ReactNode {
  return useUser().role === 'editor' && <Waiting {...props} />;
}

/** Leads back to a form whose upload ended after it was left. Being on every screen, it also resumes them at a start. */
export default function UploadsBanner(props: { isTab: boolean }): ReactNode {
  return useOptionalSession() && <ForEditors {...props} />;
}
