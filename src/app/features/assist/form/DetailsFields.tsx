import type { ReactNode } from 'react';
import { type Path, useController } from 'react-hook-form';
import type * as z from 'zod';
import { AssistType } from '../../../../contract/assist.ts';
import { t } from '../../../../contract/language/words.ts';
import { type CheckedForm, TextField } from '../../../ui/forms/Form.tsx';
import { TYPES } from '../words.ts';
import { Choice } from './Choice.tsx';
import type { Typed } from './corrections.ts';

type DetailsForm = CheckedForm<z.input<typeof Typed>, z.output<typeof Typed>>;

export function TypeField({ form, onChoose }: { form: DetailsForm; onChoose?(type: AssistType): void }): ReactNode {
  const { field, fieldState } = useController({ control: form.fields.control, name: 'type' });
  function choose(type: AssistType): void {
    field.onChange(type);
    onChoose?.(type);
  }
  return (
    <Choice
      ref={field.ref}
      label={t('What happened?')}
      options={AssistType.options.map((value) => ({ value, icon: TYPES[value].icon, label: TYPES[value].label() }))}
      value={field.value}
      onChange={choose}
      error={fieldState.error?.message}
    />
  );
}

export function PhoneField<Input extends { phone: string }, Output>({
  form,
}: {
  form: CheckedForm<Input, Output>;
}): ReactNode {
  return (
    <TextField
      form={form}
      name={'phone' as Path<Input>}
      label={t('Callback number')}
      hint={t('With its country code, such as {example}.', { example: '+44' })}
      type="tel"
      autoComplete="tel"
    />
  );
}

export function TextFields({ form }: { form: DetailsForm }): ReactNode {
  return (
    <>
      <PhoneField form={form} />
      <TextField
        form={form}
        name="note"
        label={t('Note (optional)')}
        hint={t('The road, the direction, who is with you.')}
        rows={2}
      />
      <div className="assist-pair">
        <TextField
          form={form}
          name="vehicle"
          label={t('Vehicle (optional)')}
          placeholder={t('Blue Clio [an example of a car]')}
        />
        <TextField
          form={form}
          name="plate"
          label={t('Plate (optional)')}
          autoCapitalize="characters"
          autoComplete="off"
        />
      </div>
    </>
  );
}
