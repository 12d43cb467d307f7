import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { palette, radii, sizes } from '@/constants/theme';
import { VStack } from './Stacks';
import { Txt } from './Txt';

export interface FieldProps {
  label: string;
  /** The label is then only read out. */
  hideLabel?: boolean;
  required?: boolean;
  error?: string;
  /** The error then only marks the control. Show its words under the row of narrow fields. */
  hideError?: boolean;
  hint?: string;
  /** For fields side by side, in an HStack with `align="flex-start"`. */
  grow?: boolean;
}

/** A label above a control, and its error or hint below. */
export function Field({
  label,
  hideLabel,
  required,
  error,
  hideError,
  hint,
  grow,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  return (
    <VStack gap={5} grow={grow}>
      {!hideLabel && (
        <Txt variant="meta" color={palette.inkMiddle}>
          {label}
          {required && (
            <Txt variant="meta" color={palette.danger} aria-hidden>
              {' '}
              *
            </Txt>
          )}
        </Txt>
      )}
      {children}
      {!hideError && <FieldError message={error} />}
      {!error && !!hint && <Txt variant="meta">{hint}</Txt>}
    </VStack>
  );
}

export function FieldError({ message }: { message: string | null | undefined }): ReactElement | null {
  if (!message) return null;
  return (
    <Txt variant="meta" color={palette.danger} role="alert">
      {message}
    </Txt>
  );
}

interface FieldBoxProps {
  focused?: boolean;
  invalid?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function FieldBox({ focused, invalid, style, children }: FieldBoxProps): ReactElement {
  const edge = invalid ? palette.danger : focused ? palette.accent : palette.fieldEdge;
  return (
    <View style={[styles.box, { borderColor: edge }, focused && { boxShadow: `0 0 0 1px ${edge}` }, style]}>{children}</View>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: radii.field,
    backgroundColor: palette.fieldFill,
  },
});
