import { locationOutline } from 'ionicons/icons';
import { type ReactNode, useState } from 'react';
import { type City, countryName, type Region, regionCovering } from '../../../contract/regions.ts';
import { Badge } from '../../ui/feedback/Notice.tsx';
import { Card, List, Row, Section } from '../../ui/layout/List.tsx';
import { UncoveredCity } from '../emergency/index.ts';

export interface Found {
  title: string;
  items: City[];
  attribution: string;
}

export function FoundCities({
  found,
  regions,
  onPick,
}: {
  found: Found;
  regions: Region[];
  onPick(region: Region): void;
}): ReactNode {
  const [tapped, setTapped] = useState<City>();
  const [first] = found.items;
  const uncovered = tapped ?? (first && !regionCovering(regions, first) ? first : undefined);
  return (
    <Section title={found.title}>
      {!first && <p role="status">No city was found. Check the spelling, or try a larger town nearby.</p>}
      {uncovered && (
        <Card>
          <p role="status">
            <strong>{uncovered.name} is not covered yet.</strong> You can choose one of the regions below.
          </p>
          <UncoveredCity city={uncovered} />
        </Card>
      )}
      <List>
        {found.items.map((city) => {
          const region = regionCovering(regions, city);
          const served = region && region.name !== city.name ? ` · served from ${region.name}` : '';
          return (
            <Row
              key={`${city.lat} ${city.lon} ${city.name}`}
              icon={locationOutline}
              tone={region ? 'info' : 'plain'}
              title={city.name}
              detail={countryName(city.countryCode) + served}
              end={!region && <Badge>Not covered</Badge>}
              onClick={() => (region ? onPick(region) : setTapped(city))}
            />
          );
        })}
      </List>
      <p className="soft">{found.attribution}</p>
    </Section>
  );
}
