import { useState, type ReactElement, type ReactNode } from 'react';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { palette } from '@/constants/theme';
import { toastProblem } from '@/hooks/useAction';
import { CameraFeed, openCameraSettings } from '@/platform/CameraFeed';
import type { CameraFeedProps, CameraCondition } from '@/platform/CameraFeed.types';

type Trouble = Exclude<CameraCondition, 'starting' | 'ready'>;

const WHY = 'The camera scans QR tags and takes photos of products.';
const HOW = openCameraSettings
  ? 'Allow it for this app in Settings.'
  : 'Press the icon at the left of the address bar, allow the camera for this site, and try again.';

const TROUBLES: Record<Trouble, { title: string; hint: string }> = {
  denied: { title: 'The camera is not allowed', hint: `${WHY} ${HOW}` },
  absent: { title: 'No camera found', hint: 'Connect a camera, or use a phone. Tags can also be read with a USB scanner.' },
  failed: { title: 'The camera did not start', hint: 'Close any other app that is using it, and try again.' },
};

function TroubleNote({ trouble, onRetry }: { trouble: Trouble; onRetry: () => void }): ReactElement {
  const open = trouble === 'denied' && openCameraSettings;
  const action = open
    ? { title: 'Open settings', onPress: () => void open().catch(toastProblem) }
    : { title: 'Try again', onPress: onRetry };
  return (
    <ScrollView style={styles.troubled} contentContainerStyle={styles.centred}>
      <EmptyState icon="videocam-off-outline" {...TROUBLES[trouble]} action={action} />
    </ScrollView>
  );
}

/** The camera with `children` over it, or what stands in its way. */
export function CameraPane({ children, ...feed }: Omit<CameraFeedProps, 'onState'> & { children: ReactNode }): ReactElement {
  const [state, setState] = useState<CameraCondition>('starting');
  const [attempt, setAttempt] = useState(0);
  const troubled = state !== 'starting' && state !== 'ready';
  const retry = (): void => {
    setState('starting');
    setAttempt(attempt + 1);
  };
  return (
    <View style={[styles.pane, troubled && styles.troubled]}>
      <CameraFeed key={attempt} {...feed} onState={setState} />
      {state === 'starting' && <ActivityIndicator aria-label="Starting the camera" size="large" color={palette.onAccent} />}
      {state === 'ready' && children}
      {troubled && <TroubleNote trouble={state} onRetry={retry} />}
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1, justifyContent: 'center', overflow: 'hidden', backgroundColor: palette.bar },
  troubled: { backgroundColor: palette.card },
  centred: { flexGrow: 1, justifyContent: 'center' },
});
