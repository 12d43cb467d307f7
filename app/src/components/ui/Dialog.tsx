import type { ReactElement } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { palette, radii, space } from '@/constants/theme';
import type { OpenQuestion } from '@/services/prompts';
import { Button } from './Button';
import { HStack, VStack } from './Stacks';
import { Txt } from './Txt';

/** Raised with `askToConfirm`. */
export function Dialog({ question }: { question: OpenQuestion }): ReactElement {
  const { title, message, confirm, cancel = 'Cancel', danger, answer } = question;
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={title} onRequestClose={() => answer(false)}>
      <View style={styles.scrim}>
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
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: space.xl, backgroundColor: palette.scrim },
  dialog: { width: '100%', maxWidth: 400, padding: 20, borderRadius: radii.sheet, backgroundColor: palette.card },
  buttons: { marginTop: space.xs },
});
