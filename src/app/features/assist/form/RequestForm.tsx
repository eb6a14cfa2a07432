import { cloudOfflineOutline, helpCircleOutline, syncOutline } from 'ionicons/icons';
import { type ReactNode, useEffect, useState } from 'react';
import { type AssistType, areaServing, isUrgent, OUT_OF_AREA } from '../../../../contract/assist.ts';
import type { Position } from '../../../../contract/geo.ts';
import { sentenceGap } from '../../../../contract/language/sentences.ts';
import { t } from '../../../../contract/language/words.ts';
import { useEngine, useIsOnline, useStore, useUser } from '../../../runtime/context.ts';
import { Button } from '../../../ui/controls/Button.tsx';
import { Failure, Notice } from '../../../ui/feedback/Notice.tsx';
import { Form, useCheckedForm } from '../../../ui/forms/Form.tsx';
import { Section } from '../../../ui/layout/List.tsx';
import { useServiceAreas } from '../../emergency/index.ts';
import { CallFirst } from './CallFirst.tsx';
import { Typed } from './corrections.ts';
import { TextFields, TypeField } from './DetailsFields.tsx';
import { type Draft, pinOf } from './draft.ts';
import { useLocating } from './locating.ts';
import { PositionField } from './PositionField.tsx';
import { createSending, type SendingState } from './sending.ts';

function Unconfirmed({ landed, isRetrying }: SendingState): ReactNode {
  if (landed) {
    return (
      <Notice tone="caution" icon={syncOutline} role="alert">
        <strong>{t('Your request has reached us, but not all of your changes.')}</strong>
        {sentenceGap()}
        {t('They are sent as soon as they are complete.')}
      </Notice>
    );
  }
  return (
    <Notice tone="caution" icon={helpCircleOutline} role="alert">
      <strong>{t('Your request is not confirmed.')}</strong>
      {sentenceGap()}
      {t('It may not have reached us.')}
      {sentenceGap()}
      {isRetrying ? t('Trying again…') : t('Send it again, or call the emergency number.')}
    </Notice>
  );
}

export function RequestForm({ draft }: { draft: Draft }): ReactNode {
  const isOnline = useIsOnline();
  const areas = useServiceAreas(useUser().regionId);
  const locating = useLocating();
  const sending = useEngine(createSending);
  const state = useStore(sending.state);

  const pin = pinOf(draft);
  const { fix } = locating;
  const position = pin ?? fix;
  const isOutOfArea = position && areas && !areaServing(areas, position);

  const { type, note, phone, vehicle, plate } = draft;
  const form = useCheckedForm(Typed, { type, note, phone, vehicle, plate }, async (details) => {
    if (!position) return;
    const { lat, lon } = position;
    await sending.send({ ...details, lat, lon, accuracyM: pin ? null : fix?.accuracyM, placedByHand: Boolean(pin) });
  });
  useEffect(() => form.fields.watch((values) => sending.edit(values)).unsubscribe, [form.fields, sending]);

  // A fix replaces the position of an attempt under way only when it was asked for.
  const [wantsFix, setWantsFix] = useState(false);
  useEffect(() => {
    if (!wantsFix || !fix) return;
    setWantsFix(false);
    sending.edit({ fix: { lat: fix.lat, lon: fix.lon, accuracyM: fix.accuracyM } });
  }, [sending, wantsFix, fix]);

  function locate(): void {
    setWantsFix(true);
    locating.search();
  }

  function place(at: Position | undefined): void {
    setWantsFix(false);
    sending.edit({ pin: at && { lat: at.lat, lon: at.lon, placedAt: Date.now() }, fix: undefined });
  }

  function prepareFor(chosen: AssistType): void {
    if (!isUrgent(chosen) && !position && !locating.trouble) locating.search();
  }

  const isUnconfirmed = draft.sentAs !== undefined && !form.isBusy;
  return (
    <Section title={t('Request assistance')}>
      <Form form={form}>
        {!isOnline && !isUnconfirmed && (
          <Notice tone="caution" icon={cloudOfflineOutline}>
            {t(
              'A request can’t be sent offline. What you typed is kept. In danger, call the number above and read out your position.',
            )}
          </Notice>
        )}
        <TypeField form={form} onChoose={prepareFor} />
        {type && isUrgent(type) && <CallFirst />}
        <PositionField areas={areas ?? []} locating={{ ...locating, search: locate }} pin={pin} onPin={place} />
        <Failure error={isOutOfArea && OUT_OF_AREA()} />
        <TextFields form={form} />
        <Failure error={!isOutOfArea && state.error} />
        {isUnconfirmed && <Unconfirmed {...state} />}
        <Button type="submit" busy={form.isBusy} disabled={!isOnline || !position || Boolean(isOutOfArea)}>
          {state.landed ? t('Send changes') : t('Send request')}
        </Button>
        {!position && <p className="soft">{t('To send, use your position or place a pin.')}</p>}
        {state.landed && (
          <Button look="quiet" to={`/assist/${state.landed.id}`}>
            {t('See your request')}
          </Button>
        )}
      </Form>
    </Section>
  );
}
