import type { FieldErrors } from '@quotation/domain/errors';
import type { NumberKind } from '@quotation/domain/numberRules';
import { readNumber } from '@quotation/domain/typedNumber';
import { useState, type RefCallback } from 'react';
import type { TextInput } from 'react-native';
import { problemOf } from '@/services/problemOf';
import { useAction } from './useAction';

type TextKey<V> = { [K in keyof V]: V[K] extends string ? (string extends V[K] ? K : never) : never }[keyof V] & string;

/** Reads a typed number. Blank gives null. Bad text gives NaN, which every schema refuses, and marks its field. */
export type NumberReader<V> = (name: TextKey<V>, kind: NumberKind, label: string) => number | null;

interface BoundText {
  value: string;
  onChangeText: (text: string) => void;
  error: string | undefined;
  ref: RefCallback<TextInput> | undefined;
}

export interface Form<V> {
  values: V;
  /** The values that the form opened with. */
  initial: V;
  errors: FieldErrors;
  /** A failure that belongs to no field, such as an unreachable server. */
  failure: string | null;
  busy: boolean;
  /** Something was changed and is not saved. */
  dirty: boolean;
  set: <K extends keyof V & string>(name: K, value: V[K]) => void;
  /** Props for a TextField or NumberField. */
  text: (name: TextKey<V>) => BoundText;
  /** Runs `save`, puts a refusal's messages on their fields, and goes to the first of them. True on success. */
  submit: (save: (values: V, number: NumberReader<V>) => Promise<unknown>) => Promise<boolean>;
}

/** React hands out refs from the top of the screen down. Taking the focus scrolls a field into sight. */
function focusFirstOnly(): RefCallback<TextInput> {
  let taken = false;
  return (input) => {
    if (!input || taken) return;
    taken = true;
    input.focus();
  };
}

/** Name the fields as the record does. The rules are the shared schemas', which run when the form saves. */
export function useForm<V extends object>(opening: V): Form<V> {
  const [initial] = useState(opening);
  const [saved, setSaved] = useState(opening);
  const [values, setValues] = useState(opening);
  const [errors, setErrors] = useState<FieldErrors>({});
  const [failure, setFailure] = useState<string | null>(null);
  const [markedRef, setMarkedRef] = useState<RefCallback<TextInput>>();
  const { busy, run } = useAction();

  const change = (name: string, value: unknown): void => {
    setValues((current) => ({ ...current, [name]: value }));
    setErrors((current) => Object.fromEntries(Object.entries(current).filter(([field]) => field !== name)));
  };

  const submit: Form<V>['submit'] = (save) => {
    const unreadable: FieldErrors = {};
    const number: NumberReader<V> = (name, kind, label) => {
      const reading = readNumber(String(values[name]), kind, label);
      if (!reading.ok) unreadable[name] = reading.message;
      return reading.ok ? reading.value : NaN;
    };
    const showRefusal = (error: unknown): void => {
      const { message, fieldErrors } = problemOf(error);
      const all = { ...fieldErrors, ...unreadable };
      setErrors(all);
      setMarkedRef(() => focusFirstOnly());
      setFailure(Object.keys(all).some((field) => field in values) ? null : message);
    };
    return run(async () => {
      setFailure(null);
      await save(values, number);
      setErrors({});
      setSaved(values);
    }, showRefusal);
  };

  return {
    values,
    initial,
    errors,
    failure,
    busy,
    dirty: JSON.stringify(values) !== JSON.stringify(saved),
    set: change,
    text: (name) => ({
      value: String(values[name]),
      onChangeText: (text) => change(name, text),
      error: errors[name],
      ref: errors[name] ? markedRef : undefined,
    }),
    submit,
  };
}
