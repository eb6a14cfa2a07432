import { locationOutline } from 'ionicons/icons';
import { type ReactNode, useState } from 'react';
import { sentenceGap } from '../../../contract/language/sentences.ts';
import { t } from '../../../contract/language/words.ts';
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
      {!first && <p role="status">{t('No city was found. Check the spelling, or try a larger town nearby.')}</p>}
      {uncovered && (
        <Card>
          <p role="status">
            <strong>{t('{city} is not covered yet.', { city: uncovered.name })}</strong>
            {sentenceGap()}
            {t('You can choose one of the regions below.')}
          </p>
          <UncoveredCity city={uncovered} />
        </Card>
      )}
      <List>
        {found.items.map((city) => {
          const region = regionCovering(regions, city);
          const country = countryName(city.countryCode);
          return (
            <Row
              key={`${city.lat} ${city.lon} ${city.name}`}
              icon={locationOutline}
              tone={region ? 'info' : 'plain'}
              title={city.name}
              detail={
                region && region.name !== city.name
                  ? t('{country} · served from {city}', { country, city: region.name })
                  : country
              }
              end={!region && <Badge>{t('Not covered')}</Badge>}
              onClick={() => (region ? onPick(region) : setTapped(city))}
            />
          );
        })}
      </List>
      <p className="soft">{found.attribution}</p>
    </Section>
  );
}
