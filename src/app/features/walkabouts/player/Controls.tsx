import { pause, play, playSkipBack, playSkipForward } from 'ionicons/icons';
import type { ReactNode } from 'react';
import { formatClock } from '../../../../contract/audio.ts';
import { formatNumber } from '../../../../contract/language/formats.ts';
import { msg, t } from '../../../../contract/language/words.ts';
import { useEngine, useStore } from '../../../runtime/context.ts';
import { Button, IconButton } from '../../../ui/controls/Button.tsx';
import { Failure } from '../../../ui/feedback/Notice.tsx';
import type { Listening } from './playback.ts';
import { createPlayer } from './player.ts';
import './player.css';

const RATES = [1, 1.25, 1.5, 2, 0.75];
const REWIND_SEC = 15;

const TROUBLES = {
  unreachable: msg('The audio couldn’t be played. Check your connection, then press play.'),
  withdrawn: msg('This audio is no longer available.'),
};

interface ControlsProps {
  listening: Listening | undefined;
  atSec: number;
  /** The part of the programme that the slider covers. */
  span: { startSec: number; endSec: number };
  isBusy: boolean;
  onPlay(): void;
  /** Given for a walk. A missing step is greyed out. */
  skips?: { onPrevious?(): void; onNext?(): void };
}

export function Controls({
  listening,
  atSec,
  span: { startSec, endSec },
  isBusy,
  onPlay,
  skips,
}: ControlsProps): ReactNode {
  const player = useEngine(createPlayer);
  const rate = useStore(player.rate);
  const lengthSec = endSec - startSec;
  const inSec = Math.max(0, atSec - startSec);
  const isPlaying = listening?.isPlaying === true;
  return (
    <div className={listening ? 'player player-current' : 'player'}>
      <Failure error={listening?.trouble && TROUBLES[listening.trouble]()} />
      <div className="player-time soft" dir="ltr">
        <span>{formatClock(inSec)}</span>
        <input
          type="range"
          aria-label={t('Position [within a recording]')}
          aria-valuetext={t('{elapsed} of {length} [of a recording]', {
            elapsed: formatClock(inSec),
            length: formatClock(lengthSec),
          })}
          max={Math.max(0, Math.ceil(lengthSec) - 1)}
          value={Math.floor(inSec)}
          disabled={!listening}
          onChange={(event) => player.seek(startSec + event.target.valueAsNumber)}
        />
        <span>{lengthSec > 0 ? formatClock(lengthSec) : '–:––'}</span>
      </div>
      <div className="player-buttons" dir="ltr">
        <Button
          look="quiet"
          small
          aria-label={t('Speed: {rate, number}×', { rate })}
          onClick={() => player.setRate(RATES[RATES.indexOf(rate) + 1] ?? 1)}
        >
          {formatNumber(rate)}×
        </Button>
        {skips && (
          <IconButton
            icon={playSkipBack}
            label={t('Previous stop')}
            disabled={!skips.onPrevious}
            onClick={skips.onPrevious}
          />
        )}
        <span className="player-main">
          <IconButton
            look="main"
            icon={isPlaying ? pause : play}
            label={isPlaying ? t('Pause') : t('Play [audio]')}
            busy={isBusy}
            onClick={isPlaying ? player.pause : onPlay}
          />
        </span>
        {skips && (
          <IconButton icon={playSkipForward} label={t('Next stop')} disabled={!skips.onNext} onClick={skips.onNext} />
        )}
        <Button
          look="quiet"
          small
          aria-label={t('{seconds, plural, one {Back # second} other {Back # seconds}}', { seconds: REWIND_SEC })}
          disabled={!listening}
          onClick={() => player.seek(startSec + Math.max(0, inSec - REWIND_SEC))}
        >
          {t('−{seconds} s [rewind by seconds; very short]', { seconds: REWIND_SEC })}
        </Button>
      </div>
    </div>
  );
}
