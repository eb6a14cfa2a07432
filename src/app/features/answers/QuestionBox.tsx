import { arrowForward } from 'ionicons/icons';
import { type FormEvent, lazy, type ReactNode, Suspense, useEffect, useRef, useState } from 'react';
import * as z from 'zod';
import { MAX_MESSAGE_LENGTH } from '../../../contract/chat.ts';
import { currentVoice, t } from '../../../contract/language/words.ts';
import { useStore } from '../../runtime/context.ts';
import { useDraft } from '../../runtime/draft.ts';
import { useIsShown } from '../../runtime/shown.ts';
import { hasStarted } from '../../runtime/started.ts';
import { IconButton } from '../../ui/controls/Button.tsx';
import { Loading } from '../../ui/feedback/States.tsx';
import '../../ui/forms/Form.css';
import './answers.css';

const READY_AFTER_MS = 1000;
const AskedAnswer = lazy(() => import('./AskedAnswer.tsx'));
const Text = z.string();
// untranslated: answers understand only English
const EXAMPLE = { example: 'pharmacy' };

/** The code and the index behind it are made ready once Ask is at rest or the box is tapped, so Ask starts no slower. */
export function QuestionBox(): ReactNode {
  const [text = '', setText] = useDraft('question', Text, '');
  const [asked, setAsked] = useState<string>();
  const box = useRef<HTMLInputElement>(null);

  const isShown = useIsShown();
  const isStarted = useStore(hasStarted);
  useEffect(() => {
    if (!isShown || !isStarted) return;
    // Loaded first, so that code which fails to arrive breaks no screen for someone who never asked for it.
    const getReady = (): void =>
      void import('./AskedAnswer.tsx').then(
        () => setAsked((before) => before ?? ''),
        () => undefined,
      );
    const timer = setTimeout(getReady, READY_AFTER_MS);
    return () => clearTimeout(timer);
  }, [isShown, isStarted]);

  function submit(event: FormEvent): void {
    event.preventDefault();
    setAsked(text.trim());
    // The keyboard would cover the answer.
    if (matchMedia('(pointer: coarse)').matches) box.current?.blur();
  }

  function dismiss(): void {
    setAsked('');
    setText('');
  }

  return (
    <div className="stack">
      <form className="question-box" onSubmit={submit}>
        <input
          ref={box}
          className="input"
          dir="auto"
          enterKeyHint="search"
          autoComplete="off"
          maxLength={MAX_MESSAGE_LENGTH}
          aria-label={t('Your question')}
          placeholder={
            currentVoice().language === 'en'
              ? t('Just ask: “pharmacy open now”')
              : t('In English: “{example}”', EXAMPLE)
          }
          value={text}
          onFocus={() => setAsked(asked ?? '')}
          onChange={({ target }) => (target.value === '' ? dismiss() : setText(target.value))}
        />
        <IconButton
          look="main"
          type="submit"
          icon={arrowForward}
          label={t('Get an answer')}
          disabled={text.trim() === ''}
        />
      </form>
      <Suspense fallback={asked && <Loading />}>
        {asked !== undefined && <AskedAnswer q={asked} onDismiss={dismiss} />}
      </Suspense>
    </div>
  );
}
