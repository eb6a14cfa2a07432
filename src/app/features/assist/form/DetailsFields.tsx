import type { ReactNode } from 'react';
import { type Path, useController } from 'react-hook-form';
import type * as z from 'zod';
import { AssistType } from '../../../../contract/assist.ts';
import { type CheckedForm, TextField } from '../../../ui/forms/Form.tsx';
import { TYPES } from '../words.ts';
import { Choice } from './Choice.tsx';
import type { Typed } from './corrections.ts';

const OPTIONS = AssistType.options.map((value) => ({ value, ...TYPES[value] }));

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
      label="What happened?"
      options={OPTIONS}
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
      label="Callback number"
      hint="With its country code, such as +44."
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
        label="Note (optional)"
        hint="The road, the direction, who is with you."
        rows={2}
      />
      <div className="assist-pair">
        <TextField form={form} name="vehicle" label="Vehicle (optional)" placeholder="Blue Clio" />
        <TextField form={form} name="plate" label="Plate (optional)" autoCapitalize="characters" autoComplete="off" />
      </div>
    </>
  );
}
