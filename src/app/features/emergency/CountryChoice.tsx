import { locateOutline } from 'ionicons/icons';
import { type ReactNode, useMemo } from 'react';
import { COUNTRIES_WITH_NUMBERS } from '../../../contract/emergency.ts';
import { currentVoice, t } from '../../../contract/language/words.ts';
import { countryName } from '../../../contract/regions.ts';
import { DeviceError } from '../../ports/device/port.ts';
import { useAction } from '../../runtime/action.ts';
import { useServices } from '../../runtime/context.ts';
import { Button } from '../../ui/controls/Button.tsx';
import { Failure } from '../../ui/feedback/Notice.tsx';
import { Field } from '../../ui/forms/Form.tsx';
import { chooseCountry, trustPosition } from './country.ts';

export function CountrySelect({
  current = '',
  onChoose,
}: {
  current?: string;
  onChoose(countryCode: string): void;
}): ReactNode {
  const countries = useMemo(
    () =>
      COUNTRIES_WITH_NUMBERS.map((code) => ({ code, name: countryName(code) })).sort((a, b) =>
        a.name.localeCompare(b.name, currentVoice().locale),
      ),
    [],
  );
  return (
    <Field label={t('Country')}>
      {(control) => (
        <select {...control} value={current} onChange={({ target }) => onChoose(target.value)}>
          <option value="" disabled>
            {t('Choose a country')}
          </option>
          {countries.map(({ code, name }) => (
            <option key={code} value={code}>
              {name}
            </option>
          ))}
        </select>
      )}
    </Field>
  );
}

export function CountryChoice({ current, onDone }: { current?: string; onDone(): void }): ReactNode {
  const { location } = useServices().device;
  const locate = useAction(async () => {
    if (await trustPosition(await location.getFix())) return onDone();
    throw new DeviceError('unavailable', t('Your position is not in any country. Choose the nearest.'));
  });
  return (
    <>
      <CountrySelect current={current} onChoose={chooseCountry} />
      <Failure error={locate.error} />
      <Button look="outline" icon={locateOutline} busy={locate.isBusy} onClick={locate.run}>
        {t('Use my position')}
      </Button>
    </>
  );
}
