import { type ReactNode, useState } from 'react';
import { Boundary } from '../../runtime/Boundary.tsx';
import { Slot } from '../../runtime/slots.tsx';
import { Button } from '../../ui/Button.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { CountryChoice } from './CountryChoice.tsx';
import { CallButtons, NumbersHeading } from './Numbers.tsx';
import { type LocalNumbers, useEmergencyNumbers } from './numbers.ts';
import { IsEmergencyScreen } from './SosButton.tsx';

const HOW_KNOWN: Record<LocalNumbers['from'], string> = {
  given: '',
  position: 'Country found from your position.',
  choice: 'Country chosen by you.',
  region: 'Country taken from your region.',
  'time zone': 'Country guessed from your time zone.',
};

/** Part of the first screen's code: nothing that it needs for the numbers is fetched. */
export function EmergencyScreen(): ReactNode {
  const local = useEmergencyNumbers();
  const { countryCode, from, numbers } = local;
  const [isChoosing, setIsChoosing] = useState(false);
  const toolbar = (
    <>
      <NumbersHeading of={local} />
      <CallButtons lines={numbers?.first ?? []} />
    </>
  );
  return (
    <IsEmergencyScreen value={true}>
      <Screen title="Emergency" back="/" toolbar={toolbar}>
        <div className="stack">
          <CallButtons lines={numbers?.others ?? []} minor />
          {numbers?.standing === 'unconfirmed' && (
            <p>Phones treat these as emergency numbers here, but we do not know which service answers.</p>
          )}
          {!numbers && <p>Many mobile networks put 112 through, but not all. Ask someone nearby if you can.</p>}
          {countryCode && (
            <div className="section-head">
              <p className="soft">{HOW_KNOWN[from]}</p>
              <Button look="quiet" small aria-expanded={isChoosing} onClick={() => setIsChoosing(!isChoosing)}>
                Change country
              </Button>
            </div>
          )}
          {(isChoosing || !countryCode) && <CountryChoice current={countryCode} onDone={() => setIsChoosing(false)} />}
        </div>
        <Boundary instead={<p>The request form did not load. Calls do not need it.</p>}>
          <Slot name="emergencyHelp" />
        </Boundary>
        {numbers && (
          <p className="soft call-source">
            Numbers {numbers.standing === 'confirmed' ? 'confirmed by' : 'from'} {numbers.source}.
          </p>
        )}
      </Screen>
    </IsEmergencyScreen>
  );
}
