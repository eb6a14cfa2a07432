import type { ReactNode } from 'react';
import { useParams } from 'react-router-dom';
import { guidePath } from '../../../../contract/explore.ts';
import { t } from '../../../../contract/language/words.ts';
import { Slot } from '../../../runtime/slots.tsx';
import { OtherLanguage } from '../../../ui/feedback/OtherLanguage.tsx';
import { List, Section } from '../../../ui/layout/List.tsx';
import { Screen } from '../../../ui/layout/Screen.tsx';
import { ListingRow } from '../browse/ListingRow.tsx';
import { useNear } from '../browse/near.ts';
import { useHours } from '../listing/hours.ts';
import { Missing } from '../Missing.tsx';
import { useCatalogue, useRegionOf } from '../queries.ts';
import GuideBody from './GuideBody.tsx';
import { GuidePicture } from './GuidePicture.tsx';

export default function GuideScreen(): ReactNode {
  const { id = '' } = useParams();
  const { regionId } = useRegionOf(id);
  const hours = useHours(regionId);
  const { fix } = useNear(regionId);
  const catalogue = useCatalogue(regionId).data;
  const guide = catalogue?.guides.find((each) => each.id === id);
  if (!catalogue || !guide) return <Missing id={id} what="guide" />;

  const places = guide.businessIds.flatMap((placeId) => catalogue.listing(placeId) ?? []);
  return (
    <Screen title={guide.title} back="/explore">
      <div className="stack guide-heading">
        {guide.imageUrls.length > 0 && <GuidePicture url={guide.imageUrls[0]} />}
        <h2 dir="auto" lang={guide.language}>
          {guide.title}
        </h2>
        {guide.summary !== '' && (
          <p dir="auto" lang={guide.language}>
            {guide.summary}
          </p>
        )}
        <OtherLanguage text={guide.language} audio={guide.audioUrl ? guide.originalLanguage : undefined} />
        {guide.audioUrl && (
          <Slot name="walkabouts.AudioGuide" audioUrl={guide.audioUrl} title={guide.title} path={guidePath(id)} />
        )}
      </div>
      <GuideBody guide={guide} />
      {places.length > 0 && (
        <Section title={t('Places in this guide')}>
          <List>
            {places.map((listing) => (
              <ListingRow key={listing.id} listing={listing} from={fix} hours={hours} />
            ))}
          </List>
        </Section>
      )}
    </Screen>
  );
}
