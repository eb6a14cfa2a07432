import { callOutline, carOutline, heart, heartOutline, mapOutline, navigateOutline } from 'ionicons/icons';
import type { ReactNode } from 'react';
import { useParams } from 'react-router-dom';
import { facilitiesOf } from '../../../../contract/explore/facilities.ts';
import { readersNameOf } from '../../../../contract/explore/names.ts';
import { phonesIn } from '../../../../contract/explore/phones.ts';
import { foodLabel, listingTitle, typeLabel } from '../../../../contract/explore/types.ts';
import { type Business, LISTING_CATEGORY_LABELS, listingPath } from '../../../../contract/explore.ts';
import { distanceM, formatDistance } from '../../../../contract/geo.ts';
import { t } from '../../../../contract/language/words.ts';
import { useServices } from '../../../runtime/context.ts';
import { Slot } from '../../../runtime/slots.tsx';
import { Button } from '../../../ui/controls/Button.tsx';
import { Icon } from '../../../ui/controls/Icon.tsx';
import { Pressable, type PressableProps } from '../../../ui/controls/Pressable.tsx';
import { Badge } from '../../../ui/feedback/Notice.tsx';
import { Card, Section } from '../../../ui/layout/List.tsx';
import { Screen } from '../../../ui/layout/Screen.tsx';
import { useRegion, useRegionId, useTimes } from '../../regions/index.ts';
import { useNear } from '../browse/near.ts';
import { GuideRows } from '../browse/Readings.tsx';
import { DataCredit } from '../DataCredit.tsx';
import { useFavourites } from '../favourites.ts';
import { iconOf } from '../icons.ts';
import { Missing } from '../Missing.tsx';
import { useCatalogue, useRegionOf } from '../queries.ts';
import { Contact } from './Contact.tsx';
import { useHours } from './hours.ts';
import { WeekHours } from './WeekHours.tsx';
import '../browse/explore.css';
import './listing.css';

function Heading({ listing }: { listing: Business }): ReactNode {
  const title = listingTitle(listing);
  const readersName = readersNameOf(listing);
  const state = useHours(listing.regionId)?.stateOf(listing.hours);
  const { fix } = useNear(listing.regionId);
  const region = useRegion(listing.regionId);
  const elsewhere = useRegionId() === listing.regionId ? [] : [region?.name];
  const kinds = new Set([LISTING_CATEGORY_LABELS[listing.category](), typeLabel(listing), ...elsewhere]);
  return (
    <div className="panel tiled">
      <p className="listing-kind">
        <Icon icon={iconOf(listing)} />
        {[...kinds].join(' · ')}
      </p>
      <h2 dir="auto">{title}</h2>
      {readersName && (
        <p>
          <bdi>{readersName}</bdi>
        </p>
      )}
      <p className="cluster listing-state">
        {state && (
          <Badge tone={state.isOpen ? 'good' : 'caution'}>
            {state.next
              ? state.isOpen
                ? t('Open [a shop is open now]')
                : t('Closed [a shop is closed]')
              : state.summary}
          </Badge>
        )}
        {[state?.next, fix && t('{distance} away', { distance: formatDistance(distanceM(fix, listing)) })]
          .filter(Boolean)
          .join(' · ')}
      </p>
    </div>
  );
}

function Action({ icon, children, ...press }: PressableProps & { icon: string }): ReactNode {
  return (
    <Pressable className="listing-action" {...press}>
      <Icon icon={icon} />
      {children}
    </Pressable>
  );
}

function Actions({ listing }: { listing: Business }): ReactNode {
  const favourites = useFavourites();
  const isOnMap = useRegionId() === listing.regionId;
  const isFavourite = favourites.ids.has(listing.id);
  const call = phonesIn(listing.phone).find((phone) => phone.href);
  return (
    <div className="listing-actions">
      {call && (
        <Action icon={callOutline} href={call.href}>
          {t('Call [verb: telephone a place]')}
        </Action>
      )}
      {isOnMap && (
        <Action icon={mapOutline} to={`/map?listing=${encodeURIComponent(listing.id)}`}>
          {t('Show on map')}
        </Action>
      )}
      <Action icon={carOutline} to={`${listingPath(listing.id)}/driver`}>
        {t('Show a driver')}
      </Action>
      <Action icon={isFavourite ? heart : heartOutline} onClick={() => favourites.set(listing.id, !isFavourite)}>
        {isFavourite ? t('Saved [among my favourites]') : t('Save [add to my favourites]')}
      </Action>
    </div>
  );
}

export default function ListingScreen(): ReactNode {
  const { id = '' } = useParams();
  const { device } = useServices();
  const { regionId } = useRegionOf(id);
  const { zoneNote } = useTimes(regionId);
  const catalogue = useCatalogue(regionId).data;
  const listing = catalogue?.listing(id);
  if (!catalogue || !listing) return <Missing id={id} what="place" />;

  const title = listingTitle(listing);
  const tags = [...new Set([...listing.cuisine, ...listing.diet])];
  const facilities = facilitiesOf(listing);
  const guides = catalogue.guides.filter((guide) => guide.businessIds.includes(id));
  const directions = (
    <Button icon={navigateOutline} onClick={() => device.openDirections(listing, title)}>
      {t('Directions')}
    </Button>
  );
  return (
    <Screen title={title} back="/explore" footer={directions}>
      <div className="stack">
        <Heading listing={listing} />
        <Actions listing={listing} />
        {listing.audioUrl && (
          <Slot name="walkabouts.AudioGuide" audioUrl={listing.audioUrl} title={title} path={listingPath(id)} />
        )}
      </div>
      {(listing.description !== '' || tags.length + facilities.length > 0) && (
        <div className="stack listing-story">
          <p dir="auto">{listing.description}</p>
          <p className="cluster">
            {facilities.map(({ label, isGood }) => (
              <Badge key={label} tone={isGood ? 'good' : 'caution'}>
                {label}
              </Badge>
            ))}
            {tags.map((tag) => (
              <Badge key={tag}>{foodLabel(tag)}</Badge>
            ))}
          </p>
        </div>
      )}
      <Section title={t('Opening hours')} action={listing.hours !== '' && <span className="soft">{zoneNote}</span>}>
        {listing.hours === '' ? (
          <p className="soft">{t('Not known.')}</p>
        ) : (
          <Card>
            <WeekHours text={listing.hours} regionId={regionId} />
          </Card>
        )}
      </Section>
      <Contact listing={listing} />
      <Slot name="private-walks.AskAboutPlace" listing={listing} />
      {guides.length > 0 && (
        <Section title={t('In these guides')}>
          <GuideRows guides={guides} />
        </Section>
      )}
      {listing.sourceId && <DataCredit osmDate={catalogue.osmDate} />}
    </Screen>
  );
}
