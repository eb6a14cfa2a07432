import { callOutline, globeOutline, locateOutline, locationOutline } from 'ionicons/icons';
import type { ReactNode } from 'react';
import { phonesIn } from '../../../../contract/explore/phones.ts';
import type { Business } from '../../../../contract/explore.ts';
import { formatPosition } from '../../../../contract/geo.ts';
import { List, Row, Section } from '../../../ui/layout/List.tsx';

export function Contact({ listing }: { listing: Business }): ReactNode {
  const site = /^https?:\/\/(?:www\.)?([^/?#]+)/i.exec(listing.website)?.[1];
  return (
    <Section title="Details">
      <List>
        {listing.address !== '' && <Row icon={locationOutline} title={listing.address} detail="Address" />}
        {phonesIn(listing.phone).map(({ text, href }) => (
          <Row key={text} icon={callOutline} title={text} detail="Phone" href={href} />
        ))}
        {site && <Row icon={globeOutline} title={site} detail="Website" href={listing.website} />}
        <Row icon={locateOutline} title={formatPosition(listing)} detail="Coordinates" />
      </List>
    </Section>
  );
}
