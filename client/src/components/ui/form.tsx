import type { Parsed } from '@chalet/core/input/parsed';
import type { ReactElement } from 'react';
import {
  get,
  useController,
  useFormState,
  type Control,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { useLanguage } from '../../i18n/use-language';
import { failureOf } from '../../lib/failure';
import { Notice } from './notice';
import { TextField, type TextFieldProps } from './text-field';

interface FormFieldProps<Values extends FieldValues> extends TextFieldProps {
  control: Control<Values>;
  name: FieldPath<Values>;
  /** The rule from `core` that the server applies too. The form keeps the text as typed. */
  parse: (typed: string) => Parsed<unknown>;
  /** Reshapes the text on each change, as a phone or IBAN mask does. */
  mask?: (typed: string) => string;
}

export function FormField<Values extends FieldValues>({
  control,
  name,
  parse,
  mask,
  onChangeText,
  ...props
}: FormFieldProps<Values>): ReactElement {
  const language = useLanguage();

  function validate(typed: string = ''): true | string {
    if (props.optional && typed.trim() === '') return true;
    const parsed = parse(typed);
    return parsed.ok || parsed.problem[language];
  }

  const { field, fieldState } = useController({ control, name, rules: { validate } });

  function change(typed: string): void {
    const text = mask ? mask(typed) : typed;
    field.onChange(text);
    onChangeText?.(text);
  }

  return (
    <TextField
      ref={field.ref}
      value={field.value ?? ''}
      error={fieldState.error?.message}
      onChangeText={change}
      onBlur={field.onBlur}
      {...props}
    />
  );
}

/** The clean value of a field that has passed its rule. */
export function valueOf<Value>(parsed: Parsed<Value>): Value {
  if (!parsed.ok) throw new Error(parsed.problem.en);
  return parsed.value;
}

/** A button is disabled while its form is on its way, but the keyboard's Enter is not. */
const underWay = new WeakSet<object>();

/**
 * A form's submit handler. If `save` throws, the server's `fields` mark the fields of the same
 * names, and any other failure goes to `FormError`.
 */
export function submitter<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  save: (values: Values) => unknown,
): () => Promise<void> {
  const submit = form.handleSubmit(async (values) => {
    try {
      await save(values);
    } catch (error) {
      const { code, message, fields = {} } = failureOf(error);
      if (Object.keys(fields).length === 0) form.setError('root', { type: code, message });
      for (const [name, problem] of Object.entries(fields)) {
        const place = get(values, name) === undefined ? 'root' : (name as FieldPath<Values>);
        form.setError(place, { message: problem }, { shouldFocus: true });
      }
    }
  });
  return async () => {
    if (underWay.has(form.control)) return;
    underWay.add(form.control);
    await submit().finally(() => underWay.delete(form.control));
  };
}

interface FormErrorProps<Values extends FieldValues> {
  control: Control<Values>;
  /** Offered when the server could not be reached. */
  onRetry?: () => unknown;
}

export function FormError<Values extends FieldValues>({
  control,
  onRetry,
}: FormErrorProps<Values>): ReactElement | null {
  const { root } = useFormState({ control }).errors;
  if (!root?.message) return null;
  return (
    <Notice
      tone="danger"
      text={root.message}
      onRetry={root.type === 'unreachable' ? onRetry : undefined}
    />
  );
}
