import { cloudOfflineOutline, helpCircleOutline } from 'ionicons/icons';
import { type ReactNode, useEffect, useEffectEvent, useRef } from 'react';
import { useController } from 'react-hook-form';
import { PHONE_RULE, toInternational } from '../../../contract/assist/phone.ts';
import { AssistDetails, AssistType, areaServing, isUrgent, OUT_OF_AREA } from '../../../contract/assist.ts';
import type { Position } from '../../../contract/geo.ts';
import { HOUR_MS } from '../../../contract/time.ts';
import { useIsOnline, useUser } from '../../runtime/context.ts';
import { Button } from '../../ui/Button.tsx';
import { Form, TextField, useCheckedForm } from '../../ui/Form.tsx';
import { Section } from '../../ui/List.tsx';
import { Failure, Notice } from '../../ui/Notice.tsx';
import { useServiceAreas } from '../emergency/index.ts';
import { CallFirst } from './CallFirst.tsx';
import { Choice } from './Choice.tsx';
import type { Draft } from './draft.ts';
import { useLocating } from './locating.ts';
import { PositionField } from './PositionField.tsx';
import { useSending } from './sending.ts';
import { TYPES } from './words.ts';

/** An older pin in a draft marks where the traveller was, not where they are. */
const PIN_KEPT_MS = HOUR_MS;
const OPTIONS = AssistType.options.map((value) => ({ value, ...TYPES[value] }));
const Typed = AssistDetails.extend({ phone: AssistDetails.shape.phone.refine(toInternational, PHONE_RULE) });

interface RequestFormProps {
  draft: Draft;
  onDraft(draft: Draft): void;
  onConfirmed(id: string): void;
}

export function RequestForm({ draft, onDraft, onConfirmed }: RequestFormProps): ReactNode {
  const isOnline = useIsOnline();
  const areas = useServiceAreas(useUser().regionId);
  const locating = useLocating();
  // A reply comes long after the render that sent for it, and must not undo what was typed since.
  const latest = useRef(draft);
  latest.current = draft;
  const save = (changes: Partial<Draft>): void => onDraft({ ...latest.current, ...changes });
  const sending = useSending({ sentAs: draft.sentAs, onSentAs: (sentAs) => save({ sentAs }), onConfirmed });

  const pin = draft.pin && Date.now() - draft.pin.placedAt < PIN_KEPT_MS ? draft.pin : undefined;
  const position = pin ?? locating.fix;
  const isOutOfArea = position && areas && !areaServing(areas, position);

  const { type: chosen, note, phone, vehicle, plate } = draft;
  const form = useCheckedForm(Typed, { type: chosen, note, phone, vehicle, plate }, async (details) => {
    if (!position) return;
    const accuracyM = pin ? null : locating.fix?.accuracyM;
    await sending.send({
      ...details,
      lat: position.lat,
      lon: position.lon,
      accuracyM,
      placedByHand: pin !== undefined,
    });
  });
  const type = useController({ control: form.fields.control, name: 'type' });
  const onTyped = useEffectEvent(save);
  useEffect(() => form.fields.watch((values) => onTyped(values)).unsubscribe, [form.fields]);

  function choose(value: AssistType): void {
    type.field.onChange(value);
    if (!isUrgent(value) && !position && !locating.trouble) locating.search();
  }

  function place(at: Position | undefined): void {
    save({ pin: at && { lat: at.lat, lon: at.lon, placedAt: Date.now() } });
  }

  const isUnconfirmed = draft.sentAs !== undefined && !form.isBusy;
  return (
    <Section title="Request assistance">
      <Form form={form}>
        {!isOnline && !isUnconfirmed && (
          <Notice tone="caution" icon={cloudOfflineOutline}>
            A request can’t be sent offline. What you typed is kept. In danger, call the number above and read out your
            position.
          </Notice>
        )}
        <Choice
          ref={type.field.ref}
          label="What happened?"
          options={OPTIONS}
          value={type.field.value}
          onChange={choose}
          error={type.fieldState.error?.message}
        />
        {chosen && isUrgent(chosen) && <CallFirst />}
        <PositionField areas={areas ?? []} locating={locating} pin={pin} onPin={place} />
        <Failure error={isOutOfArea && OUT_OF_AREA} />
        <TextField
          form={form}
          name="phone"
          label="Callback number"
          hint="With its country code, such as +44."
          type="tel"
          autoComplete="tel"
        />
        <TextField
          form={form}
          name="note"
          label="Note (optional)"
          hint="The road, the direction, who is with you."
          rows={2}
        />
        <div className="assist-pair">
          <TextField form={form} name="vehicle" label="Vehicle (optional)" placeholder="Blue Clio" />
          <TextField form={form} name="plate" label="Plate (optional)" autoCapitalize="characters" autoComplete="off" />
        </div>
        <Failure error={sending.error} />
        {isUnconfirmed && (
          <Notice tone="caution" icon={helpCircleOutline} role="alert">
            <strong>Your request is not confirmed.</strong> It may not have reached us.{' '}
            {sending.isRetrying ? 'Trying again…' : 'Send it again, or call the emergency number.'}
          </Notice>
        )}
        <Button type="submit" busy={form.isBusy} disabled={!isOnline || !position || Boolean(isOutOfArea)}>
          Send request
        </Button>
        {!position && <p className="soft">To send, use your position or place a pin.</p>}
      </Form>
    </Section>
  );
}
