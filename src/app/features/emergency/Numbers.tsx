import { call } from 'ionicons/icons';
import type { ReactNode } from 'react';
import type { EmergencyNumber } from '../../../contract/emergency.ts';
import { countryName } from '../../../contract/regions.ts';
import { Button } from '../../ui/Button.tsx';
import { Badge } from '../../ui/Notice.tsx';
import { type Elsewhere, type LocalNumbers, useEmergencyNumbers } from './numbers.ts';
import './emergency.css';

export function CallButtons({ lines, minor }: { lines: EmergencyNumber[]; minor?: boolean }): ReactNode {
  if (lines.length === 0) return null;
  const isAlone = lines.length === 1 && !minor;
  return (
    <div className={`call-buttons ${minor ? 'call-minor' : ''}`}>
      {lines.map(({ number, label }) => (
        <Button
          key={number}
          look={minor ? 'outline' : 'emergency'}
          icon={isAlone ? call : undefined}
          href={`tel:${number}`}
        >
          <strong>
            <span className={isAlone ? '' : 'unseen'}>Call </span>
            {number}
          </strong>
          {label && <small> {label}</small>}
        </Button>
      ))}
    </div>
  );
}

export function NumbersHeading({ of: { countryCode, numbers } }: { of: LocalNumbers }): ReactNode {
  if (!countryCode) return <p className="call-country">Choose your country to see its emergency numbers</p>;
  if (!numbers) return <p className="call-country">No emergency number is known for {countryName(countryCode)}</p>;
  return (
    <p className="call-country">
      Emergency services in {countryName(countryCode)}{' '}
      {numbers.standing === 'unconfirmed' && <Badge tone="caution">Unconfirmed</Badge>}
    </p>
  );
}

/** The country's name and a call button for each of its numbers. By default, where this device is. */
export function EmergencyNumbers({ of }: { of?: Elsewhere }): ReactNode {
  const local = useEmergencyNumbers(of);
  return (
    <div className="call-numbers">
      {local.countryCode ? (
        <NumbersHeading of={local} />
      ) : (
        <Button look="emergency" to="/emergency">
          Find the emergency number
        </Button>
      )}
      <CallButtons lines={local.numbers?.first ?? []} />
      <CallButtons lines={local.numbers?.others ?? []} minor />
    </div>
  );
}

/** For a tight spot. Where there is no single number, it leads to all of them. */
export function CallButton(): ReactNode {
  const [only, ...more] = useEmergencyNumbers().numbers?.first ?? [];
  const target = only && more.length === 0 ? { href: `tel:${only.number}` } : { to: '/emergency' };
  return (
    <Button look="emergency" small icon={call} {...target}>
      {target.href ? `Call ${only?.number}` : 'Emergency call'}
    </Button>
  );
}
