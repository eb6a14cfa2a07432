import { useQuery } from '@tanstack/react-query';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { displayName } from '../../../contract/language/formats.ts';
import { currentVoice, t } from '../../../contract/language/words.ts';
import { Problem } from '../../../contract/problem.ts';
import { hasWords } from '../../../contract/translation.ts';
import { useAction } from '../../runtime/action.ts';
import { useEngine, useIsOnline, useSession } from '../../runtime/context.ts';
import { Pressable } from '../../ui/controls/Pressable.tsx';
import { createTranslations, type Original } from './translations.ts';
import './translation.css';

const QUERY = 'translation';

interface Props extends Original {
  /** The original, as it is shown with no translation. */
  children: ReactNode;
  show(translation: string): ReactNode;
}

function Download({ download }: { download(): Promise<unknown> }): ReactNode {
  const { queries } = useSession();
  const { run, isBusy, error } = useAction(() =>
    download().then(() => queries.invalidateQueries({ queryKey: [QUERY] })),
  );
  if (isBusy) return <p className="translation-note">{t('Downloading the language…')}</p>;
  return (
    <p className="translation-note">
      {error !== undefined && <span>{t('This could not be translated just now.')}</span>}
      <Pressable onClick={run}>{t('Translate on this device')}</Pressable>
    </p>
  );
}

function Offered({ children, show, ...original }: Props): ReactNode {
  const { read } = useEngine(createTranslations);
  const { queries } = useSession();
  const isOnline = useIsOnline();
  const [wantsOriginal, setWantsOriginal] = useState(false);
  const [isSeen, setIsSeen] = useState(false);
  const box = useRef<HTMLDivElement>(null);
  // Only what is scrolled to uses up the reader's allowance.
  useEffect(() => {
    const observer = new IntersectionObserver(
      (changes) => changes.some((each) => each.isIntersecting) && setIsSeen(true),
    );
    if (box.current) observer.observe(box.current);
    return () => observer.disconnect();
  }, []);
  // In memory and under the original's words, so it is never saved, and never shown once they have changed or gone.
  const {
    data,
    error: latestError,
    isFetching,
  } = useQuery({
    queryKey: [QUERY, original],
    queryFn: ({ signal }) => read(original, signal),
    enabled: isSeen,
    staleTime: Number.POSITIVE_INFINITY,
  });
  // A query forgets its error while it tries again, which would make the note blink.
  const [error, setError] = useState(latestError);
  if (latestError && latestError !== error) setError(latestError);
  const translation = data?.outcome === 'translated' ? data : undefined;
  const retryAll = (): void =>
    void queries.invalidateQueries({ queryKey: [QUERY], predicate: ({ state }) => state.status === 'error' });
  const isCapped = error instanceof Problem && error.code === 'daily_limit';
  return (
    <div ref={box} className="translatable">
      {translation && !wantsOriginal && <div lang={currentVoice().language}>{show(translation.text)}</div>}
      {translation && original.isSensitive && <p className="translation-note">{describeSource(translation.from)}</p>}
      {(!translation || wantsOriginal || original.isSensitive) && (
        <div
          lang={translation?.from ?? undefined}
          className={translation && original.isSensitive ? 'translation-original' : undefined}
        >
          {children}
        </div>
      )}
      {translation && !original.isSensitive && (
        <p className="translation-note">
          {!wantsOriginal && <span>{describeSource(translation.from)}</span>}
          <Pressable onClick={() => setWantsOriginal(!wantsOriginal)}>
            {wantsOriginal ? t('Show translation') : t('Show original')}
          </Pressable>
        </p>
      )}
      {data?.outcome === 'downloadable' && <Download download={data.download} />}
      {!data && error && isOnline && (
        <p className="translation-note">
          <span>{isCapped ? error.message : t('This could not be translated just now.')}</span>
          {!isCapped && (
            <Pressable disabled={isFetching} onClick={retryAll}>
              {t('Try again')}
            </Pressable>
          )}
        </p>
      )}
    </div>
  );
}

function describeSource(from: string | null): string {
  return from
    ? t('Machine-translated from {language}', { language: displayName('language', from) })
    : t('Machine-translated');
}

/** Someone else's words. They show at once as they were written, and in the reader's language when that is ready. */
export function Translatable(props: Props): ReactNode {
  const { isOffered } = useEngine(createTranslations);
  return hasWords(props.text) && isOffered(props) ? <Offered {...props} /> : props.children;
}
