import { xor } from 'es-toolkit';
import { lockClosedOutline } from 'ionicons/icons';
import { type ReactNode, useState } from 'react';
import { PHONE_RULE, toInternational } from '../../../../contract/assist/phone.ts';
import { msg, t, type Words } from '../../../../contract/language/words.ts';
import { HEALTH_PARTS, type HealthPart } from '../../../../contract/phrases/health-card.ts';
import { idsUnder } from '../../../../contract/phrases/phrasebook.ts';
import { type HealthCard, MAX_CONTACT_LENGTH, MAX_NOTE_LENGTH } from '../../../../contract/phrases.ts';
import { useAction } from '../../../runtime/action.ts';
import { useNavigation } from '../../../runtime/navigation.tsx';
import { Button } from '../../../ui/controls/Button.tsx';
import { Chip } from '../../../ui/controls/Chips.tsx';
import { Failure, Notice } from '../../../ui/feedback/Notice.tsx';
import { Loaded } from '../../../ui/feedback/States.tsx';
import { Field } from '../../../ui/forms/Form.tsx';
import { Section } from '../../../ui/layout/List.tsx';
import { Screen } from '../../../ui/layout/Screen.tsx';
import { ENGLISH, useOwnBook } from '../books.ts';
import { useHealthCard } from './kept-card.ts';
import './health-card.css';

const PARTS: Record<HealthPart, { title: Words; other: Words }> = {
  allergy: { title: msg('Allergies'), other: msg('Other allergies') },
  diet: { title: msg('Diet [what someone does not eat]'), other: msg('Other dietary needs') },
  condition: { title: msg('Medical conditions'), other: msg('Other medical conditions') },
  medicine: { title: msg('Medicines'), other: msg('Other medicines, or names and doses') },
};

interface Editing {
  card: HealthCard;
  change(changes: Partial<HealthCard>): void;
}

function PartFields({ part, card: { terms, notes }, change }: Editing & { part: HealthPart }): ReactNode {
  const { book } = useOwnBook();
  const { title, other } = PARTS[part];
  return (
    <Section title={title()}>
      <fieldset className="health-terms" aria-label={title()}>
        {idsUnder(ENGLISH, part).map((id) => (
          <Chip key={id} isOn={terms.includes(id)} onChange={() => change({ terms: xor(terms, [id]) })}>
            {book[id]}
          </Chip>
        ))}
      </fieldset>
      <Field label={other()} hint={t('Shown as you type it, not translated.')}>
        {(control) => (
          <input
            {...control}
            dir="auto"
            autoComplete="off"
            maxLength={MAX_NOTE_LENGTH}
            value={notes[part]}
            onChange={({ target }) => change({ notes: { ...notes, [part]: target.value } })}
          />
        )}
      </Field>
    </Section>
  );
}

function ContactFields({ card: { contact }, change }: Editing): ReactNode {
  const [isTyping, setIsTyping] = useState(false);
  const isUnusable = !isTyping && contact.phone.trim() !== '' && !toInternational(contact.phone);
  const boxFor = (key: keyof typeof contact) => ({
    autoComplete: 'off',
    maxLength: MAX_CONTACT_LENGTH,
    value: contact[key],
    onChange: ({ target }: { target: HTMLInputElement }) => change({ contact: { ...contact, [key]: target.value } }),
  });
  return (
    <Section title={t('Emergency contact')}>
      <Field label={t('Contact’s name')}>{(control) => <input {...control} {...boxFor('name')} dir="auto" />}</Field>
      <Field label={t('Contact’s phone number')} hint={PHONE_RULE()} error={isUnusable ? PHONE_RULE() : undefined}>
        {(control) => (
          <input
            {...control}
            {...boxFor('phone')}
            type="tel"
            dir="ltr"
            onFocus={() => setIsTyping(true)}
            onBlur={() => setIsTyping(false)}
          />
        )}
      </Field>
    </Section>
  );
}

/** Each change is saved as it is made, so leaving loses nothing. */
export default function EditScreen(): ReactNode {
  const navigation = useNavigation();
  const own = useHealthCard();
  const save = useAction(own.save);
  const finish = useAction(async () => {
    if (own.data) await own.save(own.data);
    navigation.back('/health-card');
  });
  const footer = (
    <>
      <Failure error={finish.error ?? save.error} />
      <Button onClick={finish.run}>{t('Done')}</Button>
    </>
  );
  return (
    <Screen title={t('Health card')} back="/health-card" footer={footer}>
      <Notice icon={lockClosedOutline} role="note">
        {t('It stays on this device unless you send it in a medical chat. Signing out erases it.')}
      </Notice>
      <Loaded from={own}>
        {(card) => {
          const editing: Editing = { card, change: (changes) => save.run({ ...card, ...changes }) };
          return (
            <>
              {HEALTH_PARTS.map((part) => (
                <PartFields key={part} part={part} {...editing} />
              ))}
              <ContactFields {...editing} />
            </>
          );
        }}
      </Loaded>
    </Screen>
  );
}
