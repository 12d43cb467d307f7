import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { HStack } from '@/components/ui/Stacks';
import { Tappable } from '@/components/ui/Tappable';
import { Txt } from '@/components/ui/Txt';
import { sizes, space, tones, type Tone } from '@/constants/theme';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import type { SyncStatus } from '@/services/sync/types';
import { counted } from '@/services/counted';

function mostUrgent({ storageProblem, failed, notices }: SyncStatus): { text: string; tone: Tone } | null {
  if (storageProblem) return { text: storageProblem, tone: 'red' };
  if (failed > 0) return { text: `${counted(failed, 'change')} could not sync`, tone: 'red' };
  const [notice, ...others] = notices;
  if (!notice) return null;
  return { text: others.length > 0 ? `${notices.length} things changed while syncing` : notice.message, tone: 'blue' };
}

/** Sits above every screen. Draws nothing while all is well. */
export function OfflineBanner(): ReactElement {
  const status = useSyncStatus();
  const navigation = useNavigation();
  const urgent = mostUrgent(status);
  return (
    <View aria-live="polite">
      {status.offline && (
        <HStack justify="center" style={styles.offline}>
          <Icon name="cloud-offline-outline" size={16} color={tones.amber.text} />
          <Txt variant="meta" color={tones.amber.text}>
            Offline, changes will sync
          </Txt>
        </HStack>
      )}
      {urgent && (
        <Tappable
          onPress={() => navigation.navigate('PendingChanges')}
          style={[styles.urgent, { backgroundColor: tones[urgent.tone].fill }]}
        >
          <Icon
            name={urgent.tone === 'red' ? 'alert-circle-outline' : 'information-circle-outline'}
            color={tones[urgent.tone].text}
          />
          <Txt grow variant="meta" numberOfLines={2} color={tones[urgent.tone].text}>
            {urgent.text}
          </Txt>
          <Txt variant="caps" color={tones[urgent.tone].text}>
            Review
          </Txt>
        </Tappable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  offline: { backgroundColor: tones.amber.fill, paddingVertical: 6, paddingHorizontal: space.md },
  urgent: {
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.xs,
    paddingHorizontal: space.md,
  },
});
