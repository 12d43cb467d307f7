import { showDate, type CalendarDate } from '@quotation/domain/calendar';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Keyboard, Platform, Pressable, StyleSheet, Text, View } from 'react-native';
import { palette, sizes, space, typeScale } from '@/constants/theme';
import type { DateInputView } from './DateInput.types';

// The pickers work in the phone's own time zone. Noon keeps clear of daylight-saving changes.
function localNoon(date: CalendarDate): Date {
  return new Date(`${date}T12:00:00`);
}

function localDay(date: Date): CalendarDate {
  return new Date(Date.UTC(date.getFullYear(), date.getMonth(), date.getDate())).toISOString().slice(0, 10);
}

export const DateInput: DateInputView = ({ label, value, onChange, earliest }) => {
  const [unfolded, setUnfolded] = useState(false);
  const opening = value ?? earliest ?? localDay(new Date());
  const picker = {
    mode: 'date' as const,
    value: localNoon(earliest && opening < earliest ? earliest : opening),
    minimumDate: earliest ? localNoon(earliest) : undefined,
    onValueChange: (_event: unknown, date: Date): void => {
      setUnfolded(false);
      onChange(localDay(date));
    },
  };
  const open = (): void => {
    Keyboard.dismiss();
    if (Platform.OS === 'android') return DateTimePickerAndroid.open(picker);
    // The iOS calendar reports no tap on the day that it opens on, so that day is taken at once.
    if (!unfolded && localDay(picker.value) !== value) onChange(localDay(picker.value));
    setUnfolded(!unfolded);
  };
  const shown = value ? showDate(value) : 'Choose a date';
  return (
    <View style={styles.fill}>
      <Pressable role="button" aria-label={`${label}, ${shown}`} onPress={open} style={styles.button}>
        <Text style={[typeScale.body, { fontSize: 16, color: value ? palette.ink : palette.inkMuted }]}>{shown}</Text>
      </Pressable>
      {unfolded && <DateTimePicker {...picker} display="inline" themeVariant="light" accentColor={palette.accent} />}
    </View>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  button: { minHeight: sizes.target, justifyContent: 'center', paddingHorizontal: space.md },
});
