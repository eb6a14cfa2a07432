import { type ReactNode, useState } from 'react';
import { msg, t, type Words } from '../../../contract/language/words.ts';
import { countryName } from '../../../contract/regions.ts';
import { Boundary } from '../../runtime/Boundary.tsx';
import { useOptionalSession } from '../../runtime/context.ts';
import { Slot } from '../../runtime/slots.tsx';
import { Button } from '../../ui/controls/Button.tsx';
import { Screen } from '../../ui/layout/Screen.tsx';
import { LanguageButton } from '../language/index.ts';
import { CountryChoice } from './CountryChoice.tsx';
import { CallButtons, MainNumbers, OffTheMap } from './Numbers.tsx';
import { type CountryNumbers, useEmergencyNumbers } from './numbers.ts';
import { IsEmergencyScreen } from './SosButton.tsx';

const HOW_KNOWN: Partial<Record<CountryNumbers['from'], Words>> = {
  position: msg('Country found from your position.'),
  choice: msg('Country chosen by you.'),
  region: msg('Country taken from your region.'),
  'time zone': msg('Country guessed from your time zone.'),
};

const LAST_RESORT = msg('Many mobile networks put 112 through, but not all. Ask someone nearby if you can.');

function howKnown(first: CountryNumbers, second: CountryNumbers | undefined): string {
  if (!second) return HOW_KNOWN[first.from]?.() ?? '';
  const [country, otherCountry] = [countryName(first.countryCode), countryName(second.countryCode)];
  return first.from === 'choice'
    ? t('You chose {country}, but your position was in {otherCountry}.', { country, otherCountry })
    : t('Your time zone points to {country}, and your region to {otherCountry}.', { country, otherCountry });
}

function OtherLines({ of: { countryCode, numbers }, isNamed }: { of: CountryNumbers; isNamed: boolean }): ReactNode {
  if (!numbers) return <p>{LAST_RESORT()}</p>;
  return (
    <>
      {isNamed && numbers.others.length > 0 && (
        <p className="call-country">{t('Also in {country}', { country: countryName(countryCode) })}</p>
      )}
      <CallButtons lines={numbers.others} minor />
      {numbers.standing === 'unconfirmed' && (
        <p>
          {t('Phones treat these as emergency numbers in {country}, but we do not know which service answers.', {
            country: countryName(countryCode),
          })}
        </p>
      )}
    </>
  );
}

function Source({ of: { countryCode, numbers } }: { of: CountryNumbers }): ReactNode {
  if (!numbers) return null;
  const values = { country: countryName(countryCode), source: numbers.source };
  const sentence =
    numbers.standing === 'confirmed'
      ? t('Numbers for {country} confirmed by {source}.', values)
      : t('Numbers for {country} from {source}.', values);
  return `${sentence} `;
}

/** Part of the first screen's code: nothing that it needs for the numbers is fetched. */
export function EmergencyScreen(): ReactNode {
  const { countries, isOffTheMap } = useEmergencyNumbers();
  const [first, second] = countries;
  const isSignedOut = !useOptionalSession();
  const [isChoosing, setIsChoosing] = useState(false);
  const toolbar = first ? (
    <MainNumbers of={countries} />
  ) : (
    <p className="call-country">{t('Choose your country to see its emergency numbers')}</p>
  );
  return (
    <IsEmergencyScreen value={true}>
      <Screen title={t('Emergency')} back="/" toolbar={toolbar}>
        <div className="stack">
          {first && isOffTheMap && <OffTheMap />}
          {countries.map((each) => (
            <OtherLines key={each.countryCode} of={each} isNamed={second !== undefined} />
          ))}
          {first ? (
            <div className="section-head">
              <p className="soft">{howKnown(first, second)}</p>
              <Button look="quiet" small aria-expanded={isChoosing} onClick={() => setIsChoosing(!isChoosing)}>
                {t('Change country')}
              </Button>
            </div>
          ) : (
            <p>{LAST_RESORT()}</p>
          )}
          {(isChoosing || !first) && (
            <CountryChoice
              current={second && first?.from !== 'choice' ? undefined : first?.countryCode}
              onDone={() => setIsChoosing(false)}
            />
          )}
        </div>
        <Boundary>
          <Slot name="phrases.SosLinks" />
        </Boundary>
        <Boundary instead={<p>{t('The request form did not load. Calls do not need it.')}</p>}>
          <Slot name="assist.AskForHelp" />
        </Boundary>
        <p className="soft call-source">
          {countries.map((each) => (
            <Source key={each.countryCode} of={each} />
          ))}
        </p>
        <Boundary>{isSignedOut && <LanguageButton />}</Boundary>
      </Screen>
    </IsEmergencyScreen>
  );
}
