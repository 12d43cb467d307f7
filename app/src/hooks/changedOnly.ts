import type { Form } from './useForm';

/** Of a form's fields as they will be saved, those that the user changed. A colleague's change to any other then stands. */
export function changedOnly<V, F extends { [K in keyof V]?: unknown }>(
  { values, initial }: Pick<Form<V>, 'values' | 'initial'>,
  fields: F,
): Partial<F> {
  const changed = Object.entries(fields).filter(([name]) => values[name as keyof V] !== initial[name as keyof V]);
  return Object.fromEntries(changed) as Partial<F>;
}
