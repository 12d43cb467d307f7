import type { ReactElement } from 'react';
import { DateInput } from '@/platform/DateInput';
import type { DateInputProps } from '@/platform/DateInput.types';
import { IconButton } from './Button';
import { Field, FieldBox, type FieldProps } from './Field';

/** Give it a row of its own: on iOS the calendar unfolds inside it. */
export function DateField({ value, onChange, earliest, ...field }: FieldProps & DateInputProps): ReactElement {
  return (
    <Field {...field}>
      <FieldBox invalid={!!field.error}>
        <DateInput label={field.label} value={value} onChange={onChange} earliest={earliest} />
        {!field.required && value !== null && (
          <IconButton icon="close-circle" label={`Clear ${field.label.toLowerCase()}`} onPress={() => onChange(null)} />
        )}
      </FieldBox>
    </Field>
  );
}
