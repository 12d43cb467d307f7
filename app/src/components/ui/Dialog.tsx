import { useEffect, type ReactElement } from 'react';
import { Keyboard, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { palette, radii, space } from '@/constants/theme';
import type { OpenQuestion } from '@/services/prompts';
import { Button } from './Button';
import { Overlay, type OverlayProps } from './Overlay';
import { HStack, VStack } from './Stacks';
import { Txt } from './Txt';

/** An answer may close the sheet beneath. iOS dismisses one modal at a time, and the one left over would block every tap. */
function InPlaceLayer({ onRequestClose, ...props }: OverlayProps): ReactElement {
  useEffect(() => Keyboard.dismiss(), []);
  return <View accessibilityViewIsModal onAccessibilityEscape={onRequestClose} style={StyleSheet.absoluteFill} {...props} />;
}

const Layer = Platform.OS === 'ios' ? InPlaceLayer : Overlay;

/** Raised with `askToConfirm`. */
export function Dialog({ question }: { question: OpenQuestion }): ReactElement {
  const { title, message, confirm, cancel = 'Cancel', danger, answer } = question;
  return (
    <Layer aria-label={title} onRequestClose={() => answer(false)}>
      <ScrollView keyboardShouldPersistTaps="handled" style={styles.scrim} contentContainerStyle={styles.centred}>
        <VStack style={styles.dialog}>
          <Txt variant="title" role="heading" aria-level={2}>
            {title}
          </Txt>
          {message !== undefined && (
            <Txt variant="prose" color={palette.inkMiddle}>
              {message}
            </Txt>
          )}
          <HStack align="stretch" style={styles.buttons}>
            <Button grow compact kind="outline" title={cancel} onPress={() => answer(false)} />
            <Button grow compact kind={danger ? 'danger' : 'main'} title={confirm} onPress={() => answer(true)} />
          </HStack>
        </VStack>
      </ScrollView>
    </Layer>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: palette.scrim },
  centred: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.xl },
  dialog: { width: '100%', maxWidth: 400, padding: 20, borderRadius: radii.sheet, backgroundColor: palette.card },
  buttons: { marginTop: space.xs },
});
