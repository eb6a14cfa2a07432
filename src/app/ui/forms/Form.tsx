import { zodResolver } from '@hookform/resolvers/zod';
import { type FormEvent, type InputHTMLAttributes, type ReactNode, useId, useState } from 'react';
import {
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
  useController,
  useForm,
} from 'react-hook-form';
import type * as z from 'zod';
import { Problem } from '../../../contract/problem.ts';
import { supersedeFailures } from '../../runtime/failures.ts';
import { Failure } from '../feedback/Notice.tsx';
import './Form.css';

export interface CheckedForm<Input extends FieldValues, Output> {
  id: string;
  fields: UseFormReturn<Input, unknown, Output>;
  isBusy: boolean;
  /** Why it was not saved, where that concerns no one field. */
  failure: unknown;
  submit(event?: FormEvent): void;
}

/**
 * A control whose text cannot be read as a value says so with `setCustomValidity`. This goes to the first such one,
 * and nothing may be sent while there is one: it would not be what the person sees.
 */
export function pointOutUnreadable(within: Element | null): boolean {
  const unreadable = [...(within?.querySelectorAll('input') ?? [])].find(({ validity }) => validity.customError);
  unreadable?.focus();
  return unreadable?.checkValidity() === false;
}

/** Checks with the contract's own schema, and puts the server's refusal beside the field that it names. */
export function useCheckedForm<Input extends FieldValues, Output extends FieldValues>(
  schema: z.ZodType<Output, Input>,
  initial: DefaultValues<Input>,
  save: (values: Output) => Promise<unknown>,
): CheckedForm<Input, Output> {
  const fields = useForm<Input, unknown, Output>({ resolver: zodResolver(schema), defaultValues: initial });
  const [failure, setFailure] = useState<unknown>();
  const checkAndSave = fields.handleSubmit(async (values) => {
    const dismissEarlier = supersedeFailures();
    try {
      await save(values);
      dismissEarlier();
    } catch (error) {
      const named = error instanceof Problem ? error.errors.filter(({ field }) => field in initial) : [];
      for (const { field, message } of named) fields.setError(field as Path<Input>, { message }, { shouldFocus: true });
      if (named.length === 0) setFailure(error);
    }
  });
  const id = useId();
  function submit(event?: FormEvent): void {
    setFailure(undefined);
    if (pointOutUnreadable(document.getElementById(id))) event?.preventDefault();
    else void checkAndSave(event);
  }
  return { id, fields, isBusy: fields.formState.isSubmitting, failure, submit };
}

/** A button outside it, as in a screen's footer, submits it with `form={form.id}`. */
export function Form<Input extends FieldValues, Output>({
  form,
  children,
}: {
  form: CheckedForm<Input, Output>;
  children: ReactNode;
}): ReactNode {
  return (
    <form id={form.id} className="form" noValidate onSubmit={form.submit}>
      <Failure error={form.failure} />
      {children}
    </form>
  );
}

interface FieldProps {
  label: string;
  hint?: ReactNode;
  error?: string;
  children: (control: {
    id: string;
    className: string;
    'aria-describedby': string;
    'aria-invalid': boolean;
  }) => ReactNode;
}

/** The label, hint and error around any control. */
export function Field({ label, hint, error, children }: FieldProps): ReactNode {
  const id = useId();
  return (
    <div className="field">
      <label htmlFor={id}>{label}</label>
      {children({ id, className: 'input', 'aria-describedby': `${id}-note`, 'aria-invalid': error !== undefined })}
      <p id={`${id}-note`} className={error ? 'field-error' : 'soft'} aria-live="polite">
        {error ?? hint}
      </p>
    </div>
  );
}

interface TextFieldProps<Input extends FieldValues, Output>
  extends Pick<
    InputHTMLAttributes<HTMLElement>,
    'type' | 'autoComplete' | 'inputMode' | 'placeholder' | 'autoCapitalize'
  > {
  form: CheckedForm<Input, Output>;
  name: Path<Input>;
  label: string;
  hint?: ReactNode;
  /** Makes it a text area of at least this many lines. */
  rows?: number;
}

export function TextField<Input extends FieldValues, Output>({
  form,
  name,
  label,
  hint,
  ...rest
}: TextFieldProps<Input, Output>): ReactNode {
  const { field, fieldState } = useController({ control: form.fields.control, name });
  const Control = rest.rows ? 'textarea' : 'input';
  const dir = ['email', 'tel', 'url'].includes(rest.type ?? '') ? 'ltr' : 'auto';
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      {(control) => <Control dir={dir} {...control} {...rest} {...field} />}
    </Field>
  );
}

interface SwitchProps {
  label: string;
  detail?: ReactNode;
  checked: boolean;
  onChange(checked: boolean): void;
}

export function Switch({ label, detail, checked, onChange }: SwitchProps): ReactNode {
  const id = useId();
  return (
    <div className="switch">
      <div>
        <label htmlFor={id}>{label}</label>
        <p id={`${id}-detail`} className="soft">
          {detail}
        </p>
      </div>
      <button
        id={id}
        type="button"
        role="switch"
        aria-checked={checked}
        aria-describedby={`${id}-detail`}
        onClick={() => onChange(!checked)}
      />
    </div>
  );
}
