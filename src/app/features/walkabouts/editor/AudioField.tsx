import { useQuery } from '@tanstack/react-query';
import { cloudUploadOutline, micOutline, stop, trashOutline } from 'ionicons/icons';
import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react';
import { audioApi, MAX_AUDIO_BYTES, type Recording } from '../../../../contract/audio.ts';
import { isTemporary } from '../../../../contract/client.ts';
import { mediaApi, mediaIdOf } from '../../../../contract/media.ts';
import { invalid } from '../../../../contract/problem.ts';
import type { Recorder } from '../../../ports/device/audio.ts';
import { useAction } from '../../../runtime/action.ts';
import { useSession } from '../../../runtime/context.ts';
import { useObjectUrl } from '../../../runtime/object-url.ts';
import { useIsOnTop } from '../../../runtime/shown.ts';
import { Button, IconButton } from '../../../ui/Button.tsx';
import { FileButton } from '../../../ui/FileButton.tsx';
import { Failure, Notice } from '../../../ui/Notice.tsx';
import { Confirm } from '../../../ui/Sheet.tsx';
import './editor.css';

/** An upload is private until it is published, and an `audio` element cannot send a token. */
function Listen({ url }: { url: string }): ReactNode {
  const { api } = useSession();
  const { data } = useQuery({
    queryKey: ['recording', url],
    queryFn: () => api(mediaApi.read, { params: { id: mediaIdOf(url) } }),
    staleTime: Number.POSITIVE_INFINITY,
  });
  // biome-ignore lint/a11y/useMediaCaption: the editor is checking their own recording
  return <audio controls aria-label="The recording" src={useObjectUrl(data)} />;
}

interface AudioFieldProps {
  audioUrl: string | null;
  onChange(recording: Recording | null): void;
}

export default function AudioField({ audioUrl, onChange }: AudioFieldProps): ReactNode {
  const { api, device } = useSession();
  const [recorder, setRecorder] = useState<Recorder>();
  const [isRemoving, setIsRemoving] = useState(false);
  const lastSound = useRef(new Blob());
  // The form may have changed by the time an upload ends.
  const latestOnChange = useRef(onChange);
  latestOnChange.current = onChange;

  const upload = useAction(async (sound: Blob | Promise<Blob>) => {
    const file = await sound;
    lastSound.current = file;
    if (file.size > MAX_AUDIO_BYTES) throw invalid('file', `Audio can be at most ${MAX_AUDIO_BYTES / 1e6} MB.`);
    const recording = await api(audioApi.upload, { file });
    latestOnChange.current(recording);
  });
  const record = useAction(async () => setRecorder(await device.startRecording()));

  function finish(): void {
    if (recorder) upload.run(recorder.stop());
    setRecorder(undefined);
  }
  // Leaving frees the microphone and keeps what was said.
  const onLeave = useEffectEvent(finish);
  const isOnTop = useIsOnTop();
  useEffect(() => (isOnTop ? () => onLeave() : undefined), [isOnTop]);

  const again = isTemporary(upload.error) && (
    <Button look="quiet" small onClick={() => upload.run(lastSound.current)}>
      Try again
    </Button>
  );
  return (
    <fieldset className="walk-field stack">
      <legend>Audio</legend>
      {audioUrl && (
        <div className="walk-audio">
          <Listen url={audioUrl} />
          <IconButton icon={trashOutline} label="Remove the audio" onClick={() => setIsRemoving(true)} />
        </div>
      )}
      <Confirm
        title="Remove this audio?"
        action="Remove it"
        isOpen={isRemoving}
        onClose={() => setIsRemoving(false)}
        onConfirm={async () => onChange(null)}
      >
        You would have to record or upload it again.
      </Confirm>
      <Failure error={upload.error ?? record.error} action={again} />
      {recorder && <Notice icon={micOutline}>Recording…</Notice>}
      <div className="cluster">
        <Button
          look={recorder ? 'main' : 'outline'}
          small
          icon={recorder ? stop : micOutline}
          disabled={upload.isBusy || record.isBusy}
          onClick={recorder ? finish : record.run}
        >
          {recorder ? 'Stop recording' : 'Record'}
        </Button>
        {!recorder && (
          <FileButton
            look="outline"
            small
            icon={cloudUploadOutline}
            accept="audio/*,.mp3,.m4a,.wav,.ogg,.opus,.webm"
            busy={upload.isBusy}
            onPick={upload.run}
          >
            Upload audio
          </FileButton>
        )}
      </div>
    </fieldset>
  );
}
