import type { ReactElement, Ref } from 'react';
import { Platform, Pressable, type PressableProps, type StyleProp, type View, type ViewStyle } from 'react-native';

export interface TappableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  /** Needed when the content is not text that says what a tap does. */
  label?: string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
}

/** Whatever can be tapped. It has a role, and shows that it is pressed. */
export function Tappable({ label, onPress, style, role = 'button', disabled, ...rest }: TappableProps): ReactElement {
  // react-native-web answers the space bar on buttons only.
  const spaceBar = Platform.OS === 'web' &&
    role !== 'button' &&
    !disabled && {
      onKeyDown: (event: KeyboardEvent): void => {
        if (event.key !== ' ') return;
        event.preventDefault();
        onPress();
      },
    };
  return (
    <Pressable
      {...(spaceBar as object)}
      {...rest}
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [style, pressed && { opacity: 0.6 }, disabled && { opacity: 0.45 }]}
    />
  );
}
