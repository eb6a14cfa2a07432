import { type ReactNode, useState } from 'react';
import { countryName } from '../../../contract/regions.ts';
import { Boundary } from '../../runtime/Boundary.tsx';
import { Slot } from '../../runtime/slots.tsx';
import { Button } from '../../ui/controls/Button.tsx';
import { Screen } from '../../ui/layout/Screen.tsx';
import { CountryChoice } from './CountryChoice.tsx';
import { CallButtons, MainNumbers, OffTheMap } from './Numbers.tsx';
import { type CountryNumbers, useEmergencyNumbers } from './numbers.ts';
import { IsEmergencyScreen } from './SosButton.tsx';

const HOW_KNOWN: Record<CountryNumbers['from'], string> = {
  given: '',
  position: 'Country found from your position.',
  choice: 'Country chosen by you.',
  region: 'Country taken from your region.',
  'time zone': 'Country guessed from your time zone.',
};

const LAST_RESORT = 'Many mobile networks put 112 through, but not all. Ask someone nearby if you can.';

function howKnown(first: CountryNumbers, second: CountryNumbers | undefined): string {
  if (!second) return HOW_KNOWN[first.from];
  const [one, other] = [countryName(first.countryCode), countryName(second.countryCode)];
  return first.from === 'choice'
    ? `You chose ${one}, but your position was in ${other}.`
    : `Your time zone points to ${one}, and your region to ${other}.`;
}

function OtherLines({ of: { countryCode, numbers }, isNamed }: { of: CountryNumbers; isNamed: boolean }): ReactNode {
  if (!numbers) return <p>{LAST_RESORT}</p>;
  return (
    <>
      {isNamed && numbers.others.length > 0 && <p className="call-country">Also in {countryName(countryCode)}</p>}
      <CallButtons lines={numbers.others} minor />
      {numbers.standing === 'unconfirmed' && (
        <p>
          Phones treat these as emergency numbers in {countryName(countryCode)}, but we do not know which service
          answers.
        </p>
      )}
    </>
  );
}

function Source({ of: { countryCode, numbers } }: { of: CountryNumbers }): ReactNode {
  if (!numbers) return null;
  const country = countryName(countryCode);
  return numbers.standing === 'confirmed'
    ? `Numbers for ${country} confirmed by ${numbers.source}. `
    : `Numbers for ${country} from ${numbers.source}. `;
}

/** Part of the first screen's code: nothing that it needs for the numbers is fetched. */
export function EmergencyScreen(): ReactNode {
  const { countries, isOffTheMap } = useEmergencyNumbers();
  const [first, second] = countries;
  const [isChoosing, setIsChoosing] = useState(false);
  const toolbar = first ? (
    <MainNumbers of={countries} />
  ) : (
    <p className="call-country">Choose your country to see its emergency numbers</p>
  );
  return (
    <IsEmergencyScreen value={true}>
      <Screen title="Emergency" back="/" toolbar={toolbar}>
        <div className="stack">
          {first && isOffTheMap && <OffTheMap />}
          {countries.map((each) => (
            <OtherLines key={each.countryCode} of={each} isNamed={second !== undefined} />
          ))}
          {first ? (
            <div className="section-head">
              <p className="soft">{howKnown(first, second)}</p>
              <Button look="quiet" small aria-expanded={isChoosing} onClick={() => setIsChoosing(!isChoosing)}>
                Change country
              </Button>
            </div>
          ) : (
            <p>{LAST_RESORT}</p>
          )}
          {(isChoosing || !first) && (
            <CountryChoice
              current={second && first?.from !== 'choice' ? undefined : first?.countryCode}
              onDone={() => setIsChoosing(false)}
            />
          )}
        </div>
        <Boundary instead={<p>The request form did not load. Calls do not need it.</p>}>
          <Slot name="assist.AskForHelp" />
        </Boundary>
        <p className="soft call-source">
          {countries.map((each) => (
            <Source key={each.countryCode} of={each} />
          ))}
        </p>
      </Screen>
    </IsEmergencyScreen>
  );
}
