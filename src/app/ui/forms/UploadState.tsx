import { alertCircleOutline, cloudUploadOutline } from 'ionicons/icons';
import type { ReactNode } from 'react';
import { msg, t, type Words } from '../../../contract/language/words.ts';
import type { FieldUpload } from '../../runtime/form-uploads.ts';
import { needsAttention, type Upload } from '../../runtime/uploads.ts';
import { Button } from '../controls/Button.tsx';
import { Notice } from '../feedback/Notice.tsx';
import { DiscardUpload } from './DiscardUpload.tsx';

const WORDS: Partial<Record<Upload['state'], Words>> = {
  cutShort: msg('The app closed during this recording. The first part was kept.'),
  delayed: msg('Not uploaded yet. It is kept on this device until the server can be reached.'),
};

/** What has become of a field's take or file, until it is in the draft. */
export function UploadState({ upload: { current, add, discard } }: { upload: FieldUpload }): ReactNode {
  if (!current || current.state === 'recording') return null;
  const { state, error, file } = current;
  const isGoing = !needsAttention(state);
  return (
    <>
      {isGoing ? (
        <Notice icon={cloudUploadOutline}>{t('Uploading… You can carry on meanwhile.')}</Notice>
      ) : (
        <Notice tone="caution" icon={alertCircleOutline} role="alert">
          {WORDS[state]?.() ?? error}
        </Notice>
      )}
      <div className="cluster">
        {!isGoing && state !== 'refused' && (
          <Button look="outline" small onClick={() => add(file)}>
            {state === 'cutShort' ? t('Use it [a recording]') : t('Try again')}
          </Button>
        )}
        <DiscardUpload asksFirst={state !== 'refused'} onDiscard={discard} />
      </div>
    </>
  );
}
