import { type ReactNode, useEffect } from 'react';
import * as z from 'zod';
import { sentenceGap } from '../../../contract/language/sentences.ts';
import { msg, t } from '../../../contract/language/words.ts';
import { safetyApi } from '../../../contract/safety.ts';
import { textUpTo } from '../../../contract/values/text.ts';
import { useEngine, useSession } from '../../runtime/context.ts';
import { Button } from '../../ui/controls/Button.tsx';
import { showToast } from '../../ui/feedback/toast.ts';
import { Form, TextField, useCheckedForm } from '../../ui/forms/Form.tsx';
import { Sheet } from '../../ui/layout/Sheet.tsx';
import { joinReason, REASONS } from './reasons.ts';
import './safety.css';

const TITLES = { post: msg('Report this post'), user: msg('Report this user'), chat: msg('Report this chat') };
const ENDPOINTS = { post: safetyApi.reportPost, user: safetyApi.reportUser, chat: safetyApi.reportChat };
const Answers = z.object({ choice: z.string().min(1, { error: msg('Choose a reason.') }), details: textUpTo(300) });

/** What was typed, by subject, for a sheet that is closed by a stray tap and opened again. */
const createUnsent = (): Map<string, z.infer<typeof Answers>> => new Map();

interface ReportSheetProps {
  about: keyof typeof ENDPOINTS;
  id: string;
  /** What else the editor gets to see. */
  note?: string;
  onSent?(): void;
  onClose(): void;
}

export default function ReportSheet({ about, id, note, onSent, onClose }: ReportSheetProps): ReactNode {
  const { api } = useSession();
  const unsent = useEngine(createUnsent);
  const subject = `${about} ${id}`;
  const form = useCheckedForm(
    Answers,
    unsent.get(subject) ?? { choice: '', details: '' },
    async ({ choice, details }) => {
      await api(ENDPOINTS[about], { params: { id }, body: { reason: joinReason(choice, details) } });
      unsent.delete(subject);
      showToast(t('Thank you. An editor will look at it.'));
      onClose();
      onSent?.();
    },
  );
  const { watch, getValues } = form.fields;
  useEffect(() => watch(() => unsent.set(subject, getValues())).unsubscribe, [watch, getValues, unsent, subject]);
  return (
    <Sheet title={TITLES[about]()} isOpen onClose={onClose}>
      <Form form={form}>
        <fieldset className="reasons">
          <legend className="soft">
            {t('Your name is not shown with the report.')}
            {sentenceGap()}
            {note}
          </legend>
          {Object.entries(REASONS).map(([reason, label]) => (
            <label key={reason}>
              <input type="radio" value={reason} {...form.fields.register('choice')} />
              {label()}
            </label>
          ))}
          <p className="field-error" aria-live="polite">
            {form.fields.formState.errors.choice?.message}
          </p>
        </fieldset>
        <TextField form={form} name="details" label={t('Details (optional)')} rows={2} />
        <Button type="submit" busy={form.isBusy}>
          {t('Send report')}
        </Button>
      </Form>
    </Sheet>
  );
}
