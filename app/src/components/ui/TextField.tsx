import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { Platform, StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { fonts, palette, sizes, space } from '@/constants/theme';
import { IconButton } from './Button';
import { Field, FieldBox, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';
import { HStack } from './Stacks';
import { Txt } from './Txt';

export interface TextFieldProps extends FieldProps, TextInputProps {
  icon?: IconName;
  /** A unit such as "%", or a control. */
  suffix?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hideLabel,
  required,
  error,
  hideError,
  hint,
  grow,
  icon,
  suffix,
  style,
  ...input
}: TextFieldProps): ReactElement {
  const [focused, setFocused] = useState(false);
  return (
    <Field {...{ label, hideLabel, required, error, hideError, hint, grow }}>
      <FieldBox focused={focused} invalid={!!error}>
        {icon && (
          <HStack style={styles.icon}>
            <Icon name={icon} size={18} />
          </HStack>
        )}
        <TextInput
          aria-label={label}
          aria-invalid={!!error}
          aria-required={required}
          placeholderTextColor={palette.inkMuted}
          maxFontSizeMultiplier={1.4}
          {...input}
          // react-native-web selects a moment late, which would swallow a quick typist's first digit.
          selectTextOnFocus={input.selectTextOnFocus && Platform.OS !== 'web'}
          onFocus={(event) => {
            if (input.selectTextOnFocus && Platform.OS === 'web') (event.target as unknown as HTMLInputElement).select();
            setFocused(true);
            input.onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            input.onBlur?.(event);
          }}
          style={[styles.input, input.multiline && styles.multiline, !input.value && styles.blank, style]}
        />
        {typeof suffix === 'string' ? (
          <Txt variant="meta" style={styles.unit}>
            {suffix}
          </Txt>
        ) : (
          suffix
        )}
      </FieldBox>
    </Field>
  );
}

/** Holds what was typed as text. Read it with `readNumber`. */
export function NumberField(props: TextFieldProps): ReactElement {
  return <TextField inputMode="decimal" autoComplete="off" autoCorrect={false} selectTextOnFocus {...props} />;
}

export function SearchField(props: TextFieldProps & { value: string; onChangeText: (text: string) => void }): ReactElement {
  const clear = props.value !== '' && (
    <IconButton icon="close-circle" label="Clear search" onPress={() => props.onChangeText('')} />
  );
  return (
    <TextField
      hideLabel
      icon="search-outline"
      placeholder={props.label}
      enterKeyHint="search"
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      suffix={clear}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  // Below 16, Safari zooms the page when a field takes focus.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.target,
    paddingHorizontal: space.md,
    paddingVertical: 0,
    fontFamily: fonts.semibold,
    fontSize: 16,
    color: palette.ink,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  blank: { fontFamily: fonts.regular },
  multiline: { minHeight: 88, paddingTop: 10, paddingBottom: 10, textAlignVertical: 'top' },
  icon: { paddingLeft: space.md, marginRight: -space.xs },
  unit: { paddingRight: 10 },
});
