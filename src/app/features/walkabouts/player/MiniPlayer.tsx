import { close, pause, play } from 'ionicons/icons';
import type { ReactNode } from 'react';
import { useLocation } from 'react-router-dom';
import { t } from '../../../../contract/language/words.ts';
import { useEngine, useOptionalSession, useStore } from '../../../runtime/context.ts';
import { IconButton } from '../../../ui/controls/Button.tsx';
import { Pressable } from '../../../ui/controls/Pressable.tsx';
import { followArrivals } from './follow-arrivals.ts';
import type { Listening } from './playback.ts';
import { createPlayer } from './player.ts';
import { type Chapter, chapterAt } from './programme.ts';
import './player.css';

function captionOf({ programme, started, startsOnArrival, trouble }: Listening, chapter: Chapter | undefined): string {
  if (trouble)
    return trouble === 'withdrawn'
      ? t('This audio is no longer available.')
      : t('Couldn’t play. Check your connection.');
  if (!chapter) return t('Audio guide');
  if (startsOnArrival && !started.includes(chapter.order)) return t('Starts when you arrive');
  return t('Stop {number} · {walk}', { number: chapter.order, walk: programme.title });
}

function Bar(): ReactNode {
  useEngine(followArrivals);
  const player = useEngine(createPlayer);
  const now = useStore(player.listening);
  const { pathname } = useLocation();
  if (!now || now.isFinished) return null;
  const { programme, atSec, isPlaying } = now;
  const chapter = chapterAt(programme, atSec);
  const { startSec, endSec } = chapter ?? { startSec: 0, endSec: now.durationSec };
  return (
    <section className="mini-player" aria-label={t('Now playing')}>
      <span className="mini-player-line" style={{ scale: `${endSec && (atSec - startSec) / (endSec - startSec)} 1` }} />
      <IconButton
        icon={isPlaying ? pause : play}
        label={isPlaying ? t('Pause') : t('Play [audio]')}
        onClick={isPlaying ? player.pause : player.play}
      />
      <Pressable className="mini-player-text" to={pathname === programme.path ? undefined : programme.path}>
        <strong dir="auto">{chapter?.title ?? programme.title}</strong>
        <span>{captionOf(now, chapter)}</span>
      </Pressable>
      <IconButton icon={close} label={t('Close the player')} onClick={player.close} />
    </section>
  );
}

export default function MiniPlayer(): ReactNode {
  return useOptionalSession() && <Bar />;
}
