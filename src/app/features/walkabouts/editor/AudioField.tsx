import { useQuery } from '@tanstack/react-query';
import { cloudUploadOutline, micOutline, stop, trashOutline } from 'ionicons/icons';
import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react';
import { t } from '../../../../contract/language/words.ts';
import { mediaApi, mediaIdOf } from '../../../../contract/media.ts';
import { useAction } from '../../../runtime/action.ts';
import { useSession } from '../../../runtime/context.ts';
import type { FieldUpload } from '../../../runtime/form-uploads.ts';
import { useObjectUrl } from '../../../runtime/object-url.ts';
import { useIsOnTop } from '../../../runtime/shown.ts';
import { Button, IconButton } from '../../../ui/controls/Button.tsx';
import { FileButton } from '../../../ui/controls/FileButton.tsx';
import { Failure, Notice } from '../../../ui/feedback/Notice.tsx';
import { UploadState } from '../../../ui/forms/UploadState.tsx';
import { Confirm } from '../../../ui/layout/Sheet.tsx';
import './editor.css';

function Listen({ sound, label }: { sound: Blob | undefined; label: string }): ReactNode {
  // biome-ignore lint/a11y/useMediaCaption: the editor is checking their own recording
  return <audio controls aria-label={label} src={useObjectUrl(sound)} />;
}

/** An upload is private until it is published, and an `audio` element cannot send a token. */
function ListenTo({ url }: { url: string }): ReactNode {
  const { api } = useSession();
  const { data } = useQuery({
    queryKey: ['recording', url],
    queryFn: () => api(mediaApi.read, { params: { id: mediaIdOf(url) } }),
    staleTime: Number.POSITIVE_INFINITY,
  });
  return <Listen sound={data} label={t('The recording')} />;
}

/** Leaving frees the microphone and keeps what was said, also when the microphone opens only afterwards. */
function useRecordWhileHere({ record, finishRecording }: FieldUpload): () => Promise<void> {
  const isHere = useRef(false);
  const onLeave = useEffectEvent(finishRecording);
  const isOnTop = useIsOnTop();
  useEffect(() => {
    if (!isOnTop) return;
    isHere.current = true;
    return () => {
      isHere.current = false;
      onLeave();
    };
  }, [isOnTop]);
  return () => record().then(() => (isHere.current ? undefined : finishRecording()));
}

interface AudioFieldProps {
  audioUrl: string | null;
  upload: FieldUpload;
  onRemove(): void;
}

export default function AudioField({ audioUrl, upload, onRemove }: AudioFieldProps): ReactNode {
  const [isRemoving, setIsRemoving] = useState(false);
  const record = useAction(useRecordWhileHere(upload));
  const { state, file } = upload.current ?? {};
  const isRecording = state === 'recording';
  // A new take would push out one that is nowhere else yet.
  const isHeld = state !== undefined && !isRecording && state !== 'refused';
  return (
    <fieldset className="walk-field stack">
      <legend>{t('Audio')}</legend>
      {isHeld && (
        <div className="walk-audio">
          <Listen sound={file} label={t('The new recording')} />
        </div>
      )}
      {audioUrl && !isHeld && (
        <div className="walk-audio">
          <ListenTo url={audioUrl} />
          <IconButton icon={trashOutline} label={t('Remove the audio')} onClick={() => setIsRemoving(true)} />
        </div>
      )}
      <Confirm
        title={t('Remove this audio?')}
        action={t('Remove it')}
        isOpen={isRemoving}
        onClose={() => setIsRemoving(false)}
        onConfirm={async () => onRemove()}
      >
        {t('You would have to record or upload it again.')}
      </Confirm>
      <UploadState upload={upload} />
      <Failure error={record.error} />
      {isRecording && <Notice icon={micOutline}>{t('Recording…')}</Notice>}
      {!isHeld && (
        <div className="cluster">
          <Button
            look={isRecording ? 'main' : 'outline'}
            small
            icon={isRecording ? stop : micOutline}
            disabled={record.isBusy}
            onClick={isRecording ? upload.finishRecording : record.run}
          >
            {isRecording ? t('Stop recording') : t('Record [verb: record audio]')}
          </Button>
          {!isRecording && (
            <FileButton
              look="outline"
              small
              icon={cloudUploadOutline}
              accept="audio/*,.mp3,.m4a,.wav,.ogg,.opus,.webm"
              onPick={upload.add}
            >
              {t('Upload audio')}
            </FileButton>
          )}
        </div>
      )}
    </fieldset>
  );
}
