import { alertCircleOutline, checkmarkCircleOutline } from 'ionicons/icons';
import type { ReactNode } from 'react';
import * as z from 'zod';
import {
  Confirmation,
  EmergencyLines,
  emergencyApi,
  emergencyNumbersIn,
  listedLines,
  type ServiceArea,
} from '../../../contract/emergency.ts';
import { sentenceGap } from '../../../contract/language/sentences.ts';
import { t } from '../../../contract/language/words.ts';
import { countryName, regionsApi } from '../../../contract/regions.ts';
import { useSession } from '../../runtime/context.ts';
import { refetch, useApi } from '../../runtime/queries.ts';
import { Button } from '../../ui/controls/Button.tsx';
import { Notice } from '../../ui/feedback/Notice.tsx';
import { Loaded } from '../../ui/feedback/States.tsx';
import { showToast } from '../../ui/feedback/toast.ts';
import { Form, TextField, useCheckedForm } from '../../ui/forms/Form.tsx';
import { Card, Section } from '../../ui/layout/List.tsx';
import { refreshServiceAreas } from './areas.ts';

const Typed = EmergencyLines.extend({ serviceRadiusKm: z.string().transform(Number) }).pipe(Confirmation);

function Standing({ area }: { area: ServiceArea }): ReactNode {
  const numbers = emergencyNumbersIn(area.countryCode, [area]);
  if (area.confirmed) {
    return (
      <Notice tone="good" icon={checkmarkCircleOutline}>
        {t('Confirmed by {source}.', { source: numbers?.source ?? '' })}
      </Notice>
    );
  }
  const shown = [...(numbers?.first ?? []), ...(numbers?.others ?? [])].map(({ number }) => number).join(', ');
  return (
    <Notice tone="caution" icon={alertCircleOutline}>
      <strong>
        {t('Please confirm these against an official source for {country}.', {
          country: countryName(area.countryCode),
        })}
      </strong>
      {sentenceGap()}
      {numbers
        ? t('Until then travellers see {numbers}, from {source}.', { numbers: shown, source: numbers.source })
        : t('Until then travellers see no number.')}
    </Notice>
  );
}

function NumbersForm({ area }: { area: ServiceArea }): ReactNode {
  const session = useSession();
  const lines = area.confirmed ?? listedLines(area.countryCode) ?? { general: '', police: '', ambulance: '', fire: '' };
  const form = useCheckedForm(Typed, { ...lines, serviceRadiusKm: String(area.serviceRadiusKm) }, async (body) => {
    await session.api(emergencyApi.confirm, { params: { id: area.id }, body });
    await Promise.all([refreshServiceAreas(session.api), refetch(session, emergencyApi.areas, regionsApi.list)]);
    showToast(t('Emergency numbers confirmed'));
  });
  return (
    <Card>
      <Standing area={area} />
      <Form form={form}>
        <div className="call-fields">
          <TextField form={form} name="general" label={t('General number')} type="tel" />
          <TextField form={form} name="police" label={t('Police')} type="tel" />
          <TextField form={form} name="ambulance" label={t('Ambulance')} type="tel" />
          <TextField form={form} name="fire" label={t('Fire [the fire brigade]')} type="tel" />
        </div>
        <TextField
          form={form}
          name="serviceRadiusKm"
          label={t('Service radius in km')}
          hint={t('A request for assistance from further away is refused.')}
          inputMode="numeric"
        />
        <Button type="submit" busy={form.isBusy}>
          {t('Confirm numbers')}
        </Button>
      </Form>
    </Card>
  );
}

export default function ConfirmNumbers({ regionId }: { regionId: string }): ReactNode {
  return (
    <Section title={t('Emergency numbers')}>
      <Loaded from={useApi(emergencyApi.areas, {})}>
        {({ items }) => items.map((area) => area.id === regionId && <NumbersForm key={area.id} area={area} />)}
      </Loaded>
    </Section>
  );
}
