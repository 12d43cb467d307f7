import type { CalendarDate } from '@quotation/domain/calendar';
import type { ReactElement } from 'react';

export interface DateInputProps {
  label: string;
  value: CalendarDate | null;
  /** Null when the date is cleared or half typed. */
  onChange: (date: CalendarDate | null) => void;
  earliest?: CalendarDate;
}

/** The system's date picker, filling a field's box. */
export type DateInputView = (props: DateInputProps) => ReactElement;
