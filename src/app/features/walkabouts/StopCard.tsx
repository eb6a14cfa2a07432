import { useQuery } from '@tanstack/react-query';
import { chatbubbleEllipsesOutline } from 'ionicons/icons';
import type { ReactNode } from 'react';
import { isStaff } from '../../../contract/account.ts';
import { sentenceGap } from '../../../contract/language/sentences.ts';
import { t } from '../../../contract/language/words.ts';
import { mediaApi, mediaIdOf } from '../../../contract/media.ts';
import { STOP_PICTURE_PX, type Stop, type Walkabout } from '../../../contract/walkabouts.ts';
import { useSession, useUser } from '../../runtime/context.ts';
import { useObjectUrl } from '../../runtime/object-url.ts';
import { Button } from '../../ui/controls/Button.tsx';
import { Failure } from '../../ui/feedback/Notice.tsx';
import { OtherLanguage } from '../../ui/feedback/OtherLanguage.tsx';
import { Card } from '../../ui/layout/List.tsx';
import { useAskLocal } from '../chat/index.ts';

/** From the device if it is downloaded. Otherwise through the client, since a draft's pictures need a token. */
export function StopPicture({ url, storedAs, title }: { url: string; storedAs?: string; title: string }): ReactNode {
  const { api, device } = useSession();
  const { data } = useQuery({
    queryKey: ['stop picture', url],
    queryFn: async () =>
      (storedAs && (await (await device.files()).read(storedAs))) ||
      api(mediaApi.read, { params: { id: mediaIdOf(url) }, query: { size: STOP_PICTURE_PX } }),
    staleTime: Number.POSITIVE_INFINITY,
  });
  const source = useObjectUrl(data);
  return <div className="walk-picture">{source && <img src={source} alt={title} />}</div>;
}

export function StopCard({ walk, stop }: { walk: Walkabout; stop: Stop }): ReactNode {
  const { title, lat, lon, imageUrl, transcript } = stop;
  const askLocal = useAskLocal();
  const ask = (): void =>
    askLocal.run({
      text:
        t('I have a question about {stop}, on the walk “{walk}”.', { stop: title, walk: walk.title }) + sentenceGap(),
      place: { name: title, lat, lon },
    });
  return (
    <Card>
      {imageUrl && (
        <StopPicture url={imageUrl} storedAs={walk.files.find(({ url }) => url === imageUrl)?.sha256} title={title} />
      )}
      <h2 dir="auto">
        {stop.order}. {title}
      </h2>
      <OtherLanguage text={stop.textLanguage} audio={stop.audioLanguage} readers={walk.language} />
      {transcript && (
        <p
          className="walk-transcript"
          dir="auto"
          lang={walk.isPrivate ? undefined : (stop.textLanguage ?? walk.language)}
        >
          {transcript}
        </p>
      )}
      <Failure error={askLocal.error} />
      {!isStaff(useUser()) && (
        <Button look="outline" icon={chatbubbleEllipsesOutline} busy={askLocal.isBusy} onClick={ask}>
          {t('Ask a local about this stop')}
        </Button>
      )}
    </Card>
  );
}
