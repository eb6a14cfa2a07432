import { headsetOutline } from 'ionicons/icons';
import type { ReactNode } from 'react';
import { t } from '../../../../contract/language/words.ts';
import { useAction } from '../../../runtime/action.ts';
import { useEngine } from '../../../runtime/context.ts';
import { Button } from '../../../ui/controls/Button.tsx';
import { Card } from '../../../ui/layout/List.tsx';
import { Controls } from './Controls.tsx';
import { useListening } from './listening.ts';
import { createPlayer } from './player.ts';

/** The audio of a listing or a guide. */
export default function AudioGuide({
  title,
  audioUrl,
  path,
}: {
  title: string;
  audioUrl: string;
  path: string;
}): ReactNode {
  const player = useEngine(createPlayer);
  const programme = { path, edition: audioUrl, title, streamUrl: audioUrl, fileNames: [], chapters: [] };
  const listening = useListening(programme);
  const start = useAction(async () => {
    await player.open(programme);
    player.play();
  });
  if (!listening) {
    return (
      <Button look="outline" icon={headsetOutline} onClick={start.run}>
        {t('Listen to the audio guide')}
      </Button>
    );
  }
  return (
    <Card>
      <h3>{t('Audio guide')}</h3>
      <Controls
        listening={listening}
        atSec={listening.atSec}
        span={{ startSec: 0, endSec: listening.durationSec }}
        isBusy={false}
        onPlay={player.play}
      />
    </Card>
  );
}
