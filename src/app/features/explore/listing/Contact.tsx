import { callOutline, globeOutline, locateOutline, locationOutline } from 'ionicons/icons';
import type { ReactNode } from 'react';
import { phonesIn } from '../../../../contract/explore/phones.ts';
import type { Business } from '../../../../contract/explore.ts';
import { formatPosition } from '../../../../contract/geo.ts';
import { t } from '../../../../contract/language/words.ts';
import { List, Row, Section } from '../../../ui/layout/List.tsx';

export function Contact({ listing }: { listing: Business }): ReactNode {
  const site = /^https?:\/\/(?:www\.)?([^/?#]+)/i.exec(listing.website)?.[1];
  return (
    <Section title={t('Details')}>
      <List>
        {listing.address !== '' && <Row icon={locationOutline} title={listing.address} detail={t('Address')} />}
        {phonesIn(listing.phone).map(({ text, href }) => (
          <Row key={text} icon={callOutline} title={<bdi dir="ltr">{text}</bdi>} detail={t('Phone')} href={href} />
        ))}
        {site && <Row icon={globeOutline} title={site} detail={t('Website')} href={listing.website} />}
        <Row icon={locateOutline} title={<bdi dir="ltr">{formatPosition(listing)}</bdi>} detail={t('Coordinates')} />
      </List>
    </Section>
  );
}
