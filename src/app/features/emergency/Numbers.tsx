import { call } from 'ionicons/icons';
import { Fragment, type ReactNode, useState } from 'react';
import type { EmergencyNumber } from '../../../contract/emergency.ts';
import { t } from '../../../contract/language/words.ts';
import { Button } from '../../ui/controls/Button.tsx';
import { Badge } from '../../ui/feedback/Notice.tsx';
import { CountrySelect } from './CountryChoice.tsx';
import { chooseCountry } from './country.ts';
import { callText, groupsOf } from './groups.ts';
import { type CountryNumbers, type Elsewhere, useEmergencyNumbers } from './numbers.ts';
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
          aria-label={`${callText(number)} ${label}`.trim()}
        >
          <strong>{isAlone ? callText(number) : <bdi dir="ltr">{number}</bdi>}</strong>
          {label && <small> {label}</small>}
        </Button>
      ))}
    </div>
  );
}

/** Each country's name and main numbers. `action` stands beside the first name. */
export function MainNumbers({ of, action }: { of: CountryNumbers[]; action?: ReactNode }): ReactNode {
  return groupsOf(of).map(({ heading, lines, isUnconfirmed }, index) => (
    <Fragment key={heading}>
      <div className="call-head">
        <p className="call-country">
          {heading} {isUnconfirmed && <Badge tone="caution">{t('Unconfirmed')}</Badge>}
        </p>
        {index === 0 && action}
      </div>
      <CallButtons lines={lines} />
    </Fragment>
  ));
}

export function OffTheMap(): ReactNode {
  return (
    <p className="call-note">{t('Your position is in no country that we have numbers for, so these may not work.')}</p>
  );
}

/** Each likely country by name, with its call buttons and a way to change it. By default, where this device is. */
export function EmergencyNumbers({ of }: { of?: Elsewhere }): ReactNode {
  // Somebody else's country is changed for this card alone.
  const [theirs, setTheirs] = useState<string>();
  const { countries, isOffTheMap } = useEmergencyNumbers(of && { ...of, countryCode: theirs ?? of.countryCode });
  const [isChoosing, setIsChoosing] = useState(false);
  const [first, second] = countries;
  if (!first) {
    return (
      <Button look="emergency" to="/emergency">
        {t('Find the emergency number')}
      </Button>
    );
  }
  const change = (
    <Button
      look="quiet"
      small
      aria-label={t('Change country')}
      aria-expanded={isChoosing}
      onClick={() => setIsChoosing(!isChoosing)}
    >
      {t('Change [verb]')}
    </Button>
  );
  function choose(countryCode: string): void {
    (of ? setTheirs : chooseCountry)(countryCode);
    setIsChoosing(false);
  }
  return (
    <div className="call-numbers">
      <MainNumbers of={countries} action={change} />
      {!second && <CallButtons lines={first.numbers?.others ?? []} minor />}
      {isOffTheMap && <OffTheMap />}
      {isChoosing && <CountrySelect current={second ? undefined : first.countryCode} onChoose={choose} />}
    </div>
  );
}

/** For a tight spot. Unless one number is sure to be right, it leads to all of them, each with its country. */
export function CallButton(): ReactNode {
  const { countries, isOffTheMap } = useEmergencyNumbers();
  const [only, ...more] = new Set(
    countries.flatMap(({ numbers }) => numbers?.first.map(({ number }) => number) ?? ['']),
  );
  const target = only && more.length === 0 && !isOffTheMap ? { href: `tel:${only}` } : { to: '/emergency' };
  return (
    <Button look="emergency" small icon={call} {...target}>
      {target.href && only ? callText(only) : t('Emergency call')}
    </Button>
  );
}
