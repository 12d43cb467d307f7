import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { palette, radii, shadows, sizes, space } from '@/constants/theme';
import { useIsWide } from '@/hooks/useIsWide';
import { Icon } from './Icon';
import { VStack } from './Stacks';
import { Tappable, type TappableProps } from './Tappable';
import { Txt } from './Txt';

export interface Choice<T> {
  value: T;
  title: string;
  count?: number;
}

interface ChoicesProps<T> {
  /** Read out only. Wrap the control in a Field to show one. */
  label: string;
  choices: readonly Choice<T>[];
  value: T;
  onChange: (value: T) => void;
}

/** "All", and then each status with its count. */
export function statusChoices<S extends string>(
  statuses: readonly S[],
  looks: Record<S, { title: string }>,
  countOf: (status: S) => number,
): Choice<S | null>[] {
  const each = statuses.map((value) => ({ value, title: looks[value].title, count: countOf(value) }));
  return [{ value: null, title: 'All', count: each.reduce((sum, { count }) => sum + count, 0) }, ...each];
}

function radio<T>(choice: Choice<T>, { value, onChange }: ChoicesProps<T>): TappableProps {
  return { role: 'radio', 'aria-checked': choice.value === value, onPress: () => onChange(choice.value) };
}

/** Two to four choices on one track. */
export function Segmented<T>(props: ChoicesProps<T>): ReactElement {
  return (
    <View role="radiogroup" aria-label={props.label} style={styles.track}>
      {props.choices.map((choice) => {
        const chosen = choice.value === props.value;
        return (
          <Tappable key={choice.title} {...radio(choice, props)} style={[styles.segment, chosen && styles.chosenSegment]}>
            <Txt color={chosen ? palette.accent : palette.inkMuted} align="center">
              {choice.title}
            </Txt>
          </Tappable>
        );
      })}
    </View>
  );
}

/** Filters in a row that scrolls sideways, out to the screen's edges. At a desk they wrap, since a mouse cannot drag them. */
export function Chips<T>(props: ChoicesProps<T>): ReactElement {
  const wide = useIsWide();
  const chips = (
    <View role="radiogroup" aria-label={props.label} style={[styles.chips, wide ? styles.wrapped : styles.inset]}>
      {props.choices.map((choice) => (
        <Tappable key={choice.title} {...radio(choice, props)} style={styles.target}>
          <View style={[styles.chip, choice.value === props.value && styles.chosenChip]}>
            <Txt color={choice.value === props.value ? palette.onAccent : palette.inkMiddle}>
              {choice.count === undefined ? choice.title : `${choice.title} ${choice.count}`}
            </Txt>
          </View>
        </Tappable>
      ))}
    </View>
  );
  if (wide) return chips;
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} keyboardShouldPersistTaps="handled" style={styles.scroller}>
      {chips}
    </ScrollView>
  );
}

interface CheckboxProps {
  title: string;
  hint?: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
}

export function Tick({ checked }: { checked: boolean }): ReactElement {
  return <Icon name={checked ? 'checkbox' : 'square-outline'} size={24} color={checked ? palette.accent : palette.inkMuted} />;
}

export function Checkbox({ title, hint, checked, onChange }: CheckboxProps): ReactElement {
  return (
    <Tappable role="checkbox" label={title} aria-checked={checked} onPress={() => onChange(!checked)} style={styles.checkbox}>
      <Tick checked={checked} />
      <VStack grow gap={0}>
        <Txt>{title}</Txt>
        {hint !== undefined && <Txt variant="meta">{hint}</Txt>}
      </VStack>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radii.button, backgroundColor: palette.track },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: sizes.target + 2,
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radii.button,
    borderWidth: 3,
    borderColor: palette.track,
  },
  chosenSegment: { backgroundColor: palette.card, boxShadow: `inset 0 0 0 1px ${palette.accentPale}, ${shadows.card}` },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.md },
  chips: { flexDirection: 'row', columnGap: 6 },
  wrapped: { flexWrap: 'wrap' },
  inset: { paddingHorizontal: space.md },
  target: { minHeight: sizes.target, justifyContent: 'center' },
  chip: {
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: palette.fieldEdge,
    backgroundColor: palette.card,
  },
  chosenChip: { backgroundColor: palette.accent, borderColor: palette.accent },
  checkbox: { minHeight: sizes.target, flexDirection: 'row', alignItems: 'center', gap: 10 },
});
