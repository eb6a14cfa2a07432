import type { ReactNode } from 'react';
import { formatPhone } from '../../../../contract/assist/phone.ts';
import type { AssistRequest } from '../../../../contract/assist.ts';
import { t } from '../../../../contract/language/words.ts';
import { MINUTE_MS } from '../../../../contract/values/time.ts';
import { PART, withPart } from '../../../runtime/language/with-part.tsx';
import { useNow } from '../../../runtime/now.ts';
import { Card } from '../../../ui/layout/List.tsx';
import { useTimes } from '../../regions/index.ts';
import { Coordinates, describeSource } from '../Coordinates.tsx';

export function Details({ request }: { request: AssistRequest }): ReactNode {
  const facts = [
    [t('Note'), request.note],
    [t('Callback number'), formatPhone(request.phone), 'ltr'],
    [t('Vehicle'), request.vehicle],
    [t('Plate [number plate of a vehicle]'), request.plate],
  ].filter(([, value]) => value);
  return (
    <Card>
      <Coordinates of={request} note={describeSource(request.accuracyM)} />
      <dl className="assist-facts">
        {facts.map(([name, value, dir]) => (
          <div key={name}>
            <dt className="soft">{name}</dt>
            <dd>
              <bdi dir={dir}>{value}</bdi>
            </dd>
          </div>
        ))}
      </dl>
    </Card>
  );
}

export function ArrivalCode({ code, children }: { code: string; children: ReactNode }): ReactNode {
  return (
    <Card className="assist-code">
      <h2>{t('Arrival code')}</h2>
      <p className="assist-digits" dir="ltr">
        {[...code].map((digit, place) => (
          // biome-ignore lint/suspicious/noArrayIndexKey: a digit is known by its place
          <span key={place}>{digit}</span>
        ))}
      </p>
      <p className="soft">{children}</p>
    </Card>
  );
}

export function Estimate({ request: { arrivesAt, regionId } }: { request: AssistRequest }): ReactNode {
  const now = useNow(10_000);
  const times = useTimes(regionId);
  if (!arrivesAt) return <p>{t('No arrival estimate yet.')}</p>;
  const minutes = Math.round((Date.parse(arrivesAt) - now) / MINUTE_MS);
  if (minutes < 1) return <p>{t('Was expected at {time}.', { time: times.moment(arrivesAt) })}</p>;
  return (
    <p>
      {withPart(
        t('Expected in about {duration}, at {time}.', { duration: PART, time: times.moment(arrivesAt) }),
        <strong>{t('{minutes} min', { minutes })}</strong>,
      )}
    </p>
  );
}
