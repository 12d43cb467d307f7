import type { Resource } from '@quotation/domain/api';
import type { Problem } from '@quotation/domain/errors';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { HStack } from '@/components/ui/Stacks';
import { useAction } from '@/hooks/useAction';
import { useGoBack } from '@/hooks/useGoBack';
import { useFromStore, useShopStore } from '@/hooks/useShopStore';
import { askToConfirm } from '@/services/prompts';
import { isDraftClash } from '@/services/sync/queuedWrite';

interface FailedWriteProps {
  resource: Resource;
  id: string;
  problem: Problem;
  /** That screen is left when discarding removes the record itself. */
  onItsScreen?: boolean;
}

/** The server's refusal, and what the user can do about it. Editing the record also mends it. */
export function FailedWrite({ resource, id, problem, onItsScreen }: FailedWriteProps): ReactElement {
  const store = useShopStore();
  const navigation = useNavigation();
  const goBack = useGoBack();
  const { run } = useAction();
  const unsent = useFromStore((open) => open.unsent().find((record) => record.resource === resource && record.id === id));
  const clash = isDraftClash(problem);

  async function keepCopy(): Promise<void> {
    navigation.navigate('Quotation', { id: await store.keepAsCopy(id) });
  }

  async function discard(): Promise<void> {
    const confirmed = await askToConfirm({
      title: clash ? 'Take their version?' : 'Discard this change?',
      message: unsent?.isNew ? 'It is only on this device, and will be gone for good.' : 'What you changed here will be lost.',
      confirm: 'Discard mine',
      danger: true,
    });
    if (!confirmed) return;
    await store.discard(resource, id);
    if (onItsScreen && !store.row(resource, id)) goBack();
  }

  return (
    <Notice message={`Not synced: ${problem.message}`}>
      <HStack wrap>
        {unsent?.copyable && <Button compact title="Keep mine as a copy" onPress={() => run(keepCopy)} />}
        {!clash && <Button compact kind="outline" title="Retry" onPress={() => run(() => store.retry(resource, id))} />}
        <Button compact kind="dangerOutline" title={clash ? 'Take theirs' : 'Discard'} onPress={() => run(discard)} />
      </HStack>
    </Notice>
  );
}
