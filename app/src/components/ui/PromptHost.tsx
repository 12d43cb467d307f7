import { useEffect, useId, useSyncExternalStore, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { palette, radii, shadows, sizes, space } from '@/constants/theme';
import { openQuestion, watchQuestions, type ToastOptions } from '@/services/prompts';
import { Dialog } from './Dialog';
import { Icon } from './Icon';
import { HStack } from './Stacks';
import { Tappable } from './Tappable';
import { Txt } from './Txt';

let hosts: string[] = [];
const hostListeners = new Set<() => void>();

function setHosts(next: string[]): void {
  hosts = next;
  hostListeners.forEach((listener) => listener());
}

function watchHosts(listener: () => void): () => void {
  hostListeners.add(listener);
  return () => hostListeners.delete(listener);
}

function ToastCard({ text1, isVisible, hide, props: { tone, action } }: ToastConfigParams<ToastOptions>): ReactElement | null {
  // It keeps clear of the header's corner buttons.
  const maxWidth = Math.min(480, useWindowDimensions().width - 120);
  if (!isVisible) return null;
  const act = (): void => {
    hide();
    action?.onPress();
  };
  return (
    <HStack style={[styles.toast, { maxWidth, backgroundColor: tone === 'problem' ? palette.danger : palette.accentShade }]}>
      <Icon name={tone === 'problem' ? 'alert-circle' : 'checkmark-circle'} color={palette.onAccent} />
      <Txt role="alert" color={palette.onAccent} style={styles.message}>
        {text1}
      </Txt>
      {action && (
        <Tappable onPress={act} style={styles.action}>
          <Txt variant="amount" color={palette.onAccent}>
            {action.label}
          </Txt>
        </Tappable>
      )}
    </HStack>
  );
}

const TOASTS: ToastConfig = { plain: (params) => <ToastCard {...params} /> };

/** One sits at the root and one in each sheet. The topmost draws, since iOS shows nothing from beneath a modal. */
export function PromptHost(): ReactElement {
  const id = useId();
  const { top } = useSafeAreaInsets();
  const question = useSyncExternalStore(watchQuestions, openQuestion);
  const topmost = useSyncExternalStore(watchHosts, () => hosts[hosts.length - 1] === id);
  useEffect(() => {
    setHosts([...hosts, id]);
    return () => setHosts(hosts.filter((host) => host !== id));
  }, [id]);
  return (
    <>
      {topmost && question && <Dialog question={question} />}
      <Toast config={TOASTS} type="plain" topOffset={top + space.sm} />
    </>
  );
}

const styles = StyleSheet.create({
  toast: {
    minHeight: sizes.target,
    paddingHorizontal: space.md,
    borderRadius: radii.button,
    boxShadow: shadows.floating,
  },
  message: { flexShrink: 1, minWidth: 0, paddingVertical: space.sm },
  action: { minHeight: sizes.target, minWidth: sizes.target, alignItems: 'center', justifyContent: 'center' },
});
