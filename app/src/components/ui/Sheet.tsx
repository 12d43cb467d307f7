import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Animated, Platform, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { palette, radii, space } from '@/constants/theme';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useIsWide } from '@/hooks/useIsWide';
import { AboveKeyboard } from '@/platform/AboveKeyboard';
import { IconButton } from './Button';
import { Overlay } from './Overlay';
import { PromptHost } from './PromptHost';
import { Hairline, HStack, VStack } from './Stacks';
import { Txt } from './Txt';

/** With -1, a browser's modal would still give it the focus that belongs to Close. */
const NEVER_FOCUSED = null as unknown as undefined;

interface SheetProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
  /** Takes the full height and leaves scrolling and padding to the children, as a list needs. */
  tall?: boolean;
  /** Stays in view above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** Open while it is mounted: at the bottom on a phone, centred on a wide screen. Mount a second sheet inside the first, never beside it. */
export function Sheet({ title, subtitle, onClose, tall, footer, children }: SheetProps): ReactElement {
  const wide = useIsWide();
  const { top, left, right, bottom } = useSafeAreaInsets();
  const clear = {
    paddingTop: top + space.xl,
    paddingLeft: left,
    paddingRight: right,
    paddingBottom: wide ? bottom + space.xl : 0,
  };
  const paddingBottom = useBottomInset();
  const [rise] = useState(() => new Animated.Value(32));
  useEffect(() => Animated.timing(rise, { toValue: 0, duration: 120, useNativeDriver: Platform.OS !== 'web' }).start(), [rise]);
  return (
    <Overlay aria-label={title} onRequestClose={onClose}>
      <View style={styles.scrim}>
        <AboveKeyboard>
          <View style={[styles.frame, wide && styles.wideFrame, clear]}>
            <Pressable aria-hidden tabIndex={NEVER_FOCUSED} onPress={onClose} style={StyleSheet.absoluteFill} />
            <Animated.View
              style={[
                styles.sheet,
                wide && styles.wideSheet,
                tall && styles.tall,
                { paddingBottom, transform: [{ translateY: rise }] },
              ]}
            >
              <HStack style={styles.header}>
                <VStack grow gap={0}>
                  <Txt variant="title" role="heading" aria-level={2} numberOfLines={2}>
                    {title}
                  </Txt>
                  {subtitle !== undefined && <Txt variant="meta">{subtitle}</Txt>}
                </VStack>
                <IconButton icon="close" label="Close" onPress={onClose} />
              </HStack>
              <Hairline />
              {tall ? (
                <View style={styles.tall}>{children}</View>
              ) : (
                <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
                  {children}
                </ScrollView>
              )}
              {footer !== undefined && <View style={styles.footer}>{footer}</View>}
            </Animated.View>
          </View>
        </AboveKeyboard>
      </View>
      <PromptHost />
    </Overlay>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: palette.scrim },
  frame: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  wideFrame: { justifyContent: 'center' },
  sheet: {
    width: '100%',
    maxWidth: 620,
    flexShrink: 1,
    overflow: 'hidden',
    backgroundColor: palette.card,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  wideSheet: { borderRadius: radii.sheet },
  tall: { flex: 1 },
  header: { paddingLeft: space.lg, paddingRight: space.sm, paddingVertical: space.sm },
  content: { padding: space.lg, gap: space.md },
  footer: { padding: space.md, gap: space.sm, borderTopWidth: 1, borderTopColor: palette.hairline },
});
