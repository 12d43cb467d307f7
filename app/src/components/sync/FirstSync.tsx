import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { EmptyState, Loading } from '@/components/ui/EmptyState';
import { VStack } from '@/components/ui/Stacks';
import { Txt } from '@/components/ui/Txt';
import { palette, space } from '@/constants/theme';
import { useAction } from '@/hooks/useAction';
import { useSession } from '@/hooks/useSession';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { useWaited } from '@/hooks/useWaited';
import { counted } from '@/services/counted';

/** An ordinary start is over sooner, and shows none of this. */
const BLANK_MS = 400;

/** What is shown while the session's phase is `starting`. */
export function FirstSync(): ReactElement {
  const { account, openProblem, retryStart, skipFirstSync, signOut } = useSession();
  const { firstSync, syncProblem } = useSyncStatus();
  const retry = useAction();
  const leave = useAction();
  const slow = useWaited(BLANK_MS);
  const problem = openProblem ?? syncProblem;

  return (
    <ScrollView role="main" style={styles.page} contentContainerStyle={styles.centred}>
      {(slow || problem) && (
        <VStack aria-live="polite" style={styles.column}>
          <Txt variant="display" role="heading" aria-level={1} align="center">
            Opening your shop
          </Txt>
          {problem ? (
            <EmptyState icon="cloud-offline-outline" title="It is not all on this device yet" hint={problem} />
          ) : (
            <Loading what={firstSync ? 'Getting ready to work offline' : 'Loading'} />
          )}
          {!!firstSync?.done && (
            <Txt variant="meta" align="center">
              {counted(firstSync.done, 'record')} so far
            </Txt>
          )}
          {problem && <Button title="Try again" busy={retry.busy} onPress={() => retry.run(retryStart)} />}
          {skipFirstSync && <Button kind="outline" title="Start with what is here" onPress={skipFirstSync} />}
          {account && problem && <Button kind="link" title="Sign out" onPress={() => leave.run(signOut)} />}
        </VStack>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: palette.page },
  centred: { flexGrow: 1, justifyContent: 'center', alignItems: 'center', padding: space.lg },
  column: { width: '100%', maxWidth: 380 },
});
