import { useEffect, useEffectEvent, useRef } from 'react';
import { msg } from '../../contract/language/words.ts';
import { conflict } from '../../contract/problem.ts';
import { useEngine, useStore } from './context.ts';
import { createUploads, type Receiver, type Upload, type UploadTarget } from './uploads.ts';

/** One field's share of the uploads. */
export interface FieldUpload {
  /** Set from the start of a take or a file until it is in the draft. */
  current: Upload | undefined;
  add(file: Blob): void;
  record(): Promise<void>;
  finishRecording(): void;
  discard(): void;
}

export interface FormUploads {
  /** At this moment, also after an await. */
  hasAny(): boolean;
  at(place: string, kind: Upload['kind']): FieldUpload;
  /** To be awaited before saving. It resolves to the uploads that the draft still lacks, and fails if the form closes. */
  settle(): Promise<Upload[]>;
  /** Those of one place, or all. */
  discard(place?: string): void;
}

interface FormOptions extends Pick<UploadTarget, 'form' | 'path'> {
  /** False until the draft has been read, since nothing can be put into it before. */
  isReady: boolean;
  onBegin?(): void;
  onUploaded: Receiver;
}

export function useFormUploads({ form, path, isReady, onBegin, onUploaded }: FormOptions): FormUploads {
  const uploads = useEngine(createUploads);
  useStore(uploads.all);
  const own = (): Upload[] => uploads.all.get().filter((each) => each.form === form);
  const receiver = useEffectEvent(onUploaded);
  const openForm = useRef<string>(undefined);
  useEffect(() => {
    if (!isReady) return;
    openForm.current = form;
    const stop = uploads.receive(form, (target, stored) => receiver(target, stored));
    return () => {
      openForm.current = undefined;
      stop();
    };
  }, [uploads, form, isReady]);
  return {
    hasAny: () => own().length > 0,
    at(place, kind) {
      const target = { form, path, place, kind };
      return {
        current: own().find((each) => each.place === place && each.kind === kind),
        add(file) {
          onBegin?.();
          uploads.add(target, file);
        },
        record() {
          onBegin?.();
          return uploads.record(target);
        },
        finishRecording: () => uploads.finishRecording(target),
        discard: () => uploads.discard(target),
      };
    },
    async settle() {
      const lacking = await uploads.settle(form);
      // If it has been opened again, the upload went there, and these values still have the old file.
      if (openForm.current !== form) throw conflict('form_closed', msg('The form was closed before its upload ended.'));
      return lacking;
    },
    discard(place) {
      for (const each of own()) if (place === undefined || each.place === place) uploads.discard(each);
    },
  };
}
