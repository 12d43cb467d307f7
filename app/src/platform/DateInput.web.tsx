import { showDate } from '@quotation/domain/calendar';
import { useState, type CSSProperties } from 'react';
import { fonts, palette, sizes, space } from '@/constants/theme';
import type { DateInputView } from './DateInput.types';

const TEXT: CSSProperties = { fontFamily: fonts.semibold, fontSize: 16, color: palette.ink, padding: `0 ${space.md}px` };
const INPUT: CSSProperties = { ...TEXT, flex: 1, minWidth: 0, height: sizes.target, border: 0, background: 'none' };
const SHOWN: CSSProperties = { ...TEXT, position: 'absolute', pointerEvents: 'none' };

// A browser spells dates by its own locale, so ours covers that except while the field is being edited.
export const DateInput: DateInputView = ({ label, value, onChange, earliest }) => {
  const [typed, setTyped] = useState<string | null>(null);
  return (
    <>
      <input
        type="date"
        aria-label={label}
        value={typed ?? value ?? ''}
        min={earliest}
        max="2999-12-31"
        style={typed === null ? { ...INPUT, color: 'transparent' } : INPUT}
        onFocus={() => setTyped(value ?? '')}
        onBlur={() => setTyped(null)}
        onChange={({ target }) => {
          setTyped(target.value);
          // While a year is typed it passes through 0002, 0020 and 0202.
          onChange(target.value >= '2000' ? target.value : null);
        }}
      />
      {typed === null && (
        <span aria-hidden style={value ? SHOWN : { ...SHOWN, color: palette.inkMuted }}>
          {value ? showDate(value) : 'Choose a date'}
        </span>
      )}
    </>
  );
};
