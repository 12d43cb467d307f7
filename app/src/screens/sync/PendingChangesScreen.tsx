import type { ReactElement } from 'react';
import { SyncNoticeCard, UnsentPhotoCard, UnsentRecordCard } from '@/components/sync/UnsentCards';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { Page } from '@/components/ui/Page';
import { PageList } from '@/components/ui/PageList';
import { VStack } from '@/components/ui/Stacks';
import { space } from '@/constants/theme';
import { useAction } from '@/hooks/useAction';
import { useFromStore, useShopStore } from '@/hooks/useShopStore';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { showToast } from '@/services/prompts';
import type { SyncNotice, UnsentRecord } from '@/services/sync/types';

type Entry = { id: string } & ({ notice: SyncNotice } | { record: UnsentRecord } | { path: string });

function entryCard(entry: Entry): ReactElement {
  if ('notice' in entry) return <SyncNoticeCard notice={entry.notice} />;
  return 'record' in entry ? <UnsentRecordCard record={entry.record} /> : <UnsentPhotoCard path={entry.path} />;
}

export function PendingChangesScreen(): ReactElement {
  const store = useShopStore();
  const records = useFromStore((open) => open.unsent());
  const { offline, waiting, notices, syncProblem, storageProblem } = useSyncStatus();
  const sync = useAction();

  async function syncNow(): Promise<void> {
    await store.refresh();
    if (store.status().offline) showToast('The server cannot be reached yet', { tone: 'problem' });
  }

  const unsent = [
    ...records.map((record) => ({ id: record.resource + record.id, record, state: record.state.state })),
    ...store.photos.unsent().map(({ path, state }) => ({ id: path, path, state: state.state })),
  ];
  const entries: Entry[] = [
    ...unsent.filter(({ state }) => state === 'failed'),
    ...notices.map((notice) => ({ id: notice.id, notice })),
    ...unsent.filter(({ state }) => state !== 'failed'),
  ];
  const trouble = storageProblem ?? (offline ? null : syncProblem);

  return (
    <Page
      title="Pending changes"
      scroll={false}
      footer={
        (waiting > 0 || offline || trouble) && (
          <Button kind="outline" icon="sync-outline" title="Sync now" busy={sync.busy} onPress={() => sync.run(syncNow)} />
        )
      }
    >
      <PageList
        items={entries}
        render={entryCard}
        header={
          trouble ? (
            <VStack style={{ paddingBottom: space.sm }}>
              <Notice message={trouble} />
            </VStack>
          ) : undefined
        }
        empty={
          <EmptyState
            icon="cloud-done-outline"
            title="Everything is synced"
            hint="All that you saved on this device is on the server."
          />
        }
      />
    </Page>
  );
}
