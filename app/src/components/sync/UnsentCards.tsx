import type { Resource } from '@quotation/domain/api';
import { showDocumentNumber } from '@quotation/domain/numbering';
import { showMoment } from '@quotation/domain/shopTime';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon, IconTile, type IconName } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Photo } from '@/components/ui/Photo';
import { HStack, VStack } from '@/components/ui/Stacks';
import { Tappable } from '@/components/ui/Tappable';
import { Txt } from '@/components/ui/Txt';
import { sizes, space } from '@/constants/theme';
import { toastProblem } from '@/hooks/useAction';
import { usePhotoUpload } from '@/hooks/usePhotoUpload';
import { useShop } from '@/hooks/useShop';
import { useFromStore, useShopStore } from '@/hooks/useShopStore';
import { askToConfirm } from '@/services/prompts';
import type { ShopStore, SyncNotice, UnsentRecord } from '@/services/sync/types';
import { FailedWrite } from './FailedWrite';
import { WaitingBadge } from './WriteMark';

const KINDS = {
  shops: { noun: 'shop details', icon: 'storefront-outline', screen: 'ShopSettings' },
  members: { noun: 'member', icon: 'people-outline', screen: 'Staff' },
  products: { noun: 'product', icon: 'cube-outline', screen: 'Product' },
  customers: { noun: 'customer', icon: 'person-outline', screen: 'Customer' },
  quotations: { noun: 'quotation', icon: 'document-text-outline', screen: 'Quotation' },
  'purchase-orders': { noun: 'purchase order', icon: 'cart-outline', screen: 'PurchaseOrder' },
} as const satisfies Record<Resource, { noun: string; icon: IconName; screen: string }>;

function titleOf(store: ShopStore, resource: Resource, id: string): string {
  const row = store.row(resource, id);
  if (!row) return `An older ${KINDS[resource].noun}`;
  if ('name' in row) return row.name;
  if (!('number' in row)) return row.email;
  const customer = row.customerSnapshot ?? store.row('customers', row.customerId ?? '');
  return [showDocumentNumber(row.number), customer?.name].filter(Boolean).join(' · ');
}

function useOpenRecord(resource: Resource, id: string): () => void {
  const navigation = useNavigation();
  const { screen } = KINDS[resource];
  return () =>
    screen === 'ShopSettings' || screen === 'Staff' ? navigation.navigate(screen) : navigation.navigate(screen, { id });
}

export function UnsentRecordCard({ record: { resource, id, isNew, savedAt, state } }: { record: UnsentRecord }): ReactElement {
  const title = useFromStore((store) => titleOf(store, resource, id));
  const { timeZone } = useShop();
  const { noun, icon } = KINDS[resource];
  return (
    <Card gap={space.sm}>
      <Tappable onPress={useOpenRecord(resource, id)} style={styles.heading}>
        <IconTile name={icon} />
        <VStack grow gap={0}>
          <Txt numberOfLines={2}>{title}</Txt>
          <Txt variant="meta">{`${isNew ? 'New' : 'Changed'} ${noun} · ${showMoment(savedAt, timeZone)}`}</Txt>
        </VStack>
        <Icon name="chevron-forward" />
      </Tappable>
      {state.state === 'failed' ? <FailedWrite resource={resource} id={id} problem={state.problem} /> : <WaitingBadge />}
    </Card>
  );
}

export function UnsentPhotoCard({ path }: { path: string }): ReactElement {
  const { photos } = useShopStore();
  const upload = usePhotoUpload(path);

  async function discard(): Promise<void> {
    const question = {
      title: 'Give up on this photo?',
      message: 'Other devices will not show it.',
      confirm: 'Discard',
      danger: true,
    };
    if (await askToConfirm(question)) await photos.discard(path);
  }

  return (
    <Card gap={space.sm}>
      <HStack gap={space.md}>
        <Photo path={path} size={40} />
        <Txt grow>New photo</Txt>
      </HStack>
      {upload.state === 'failed' ? (
        <Notice message={`Not uploaded: ${upload.problem.message}`}>
          <HStack wrap>
            <Button compact kind="outline" title="Retry" onPress={() => photos.retry(path)} />
            <Button compact kind="dangerOutline" title="Discard" onPress={() => discard().catch(toastProblem)} />
          </HStack>
        </Notice>
      ) : (
        <WaitingBadge />
      )}
    </Card>
  );
}

export function SyncNoticeCard({ notice: { id, message, about } }: { notice: SyncNotice }): ReactElement {
  const store = useShopStore();
  return (
    <Notice tone="blue" message={message}>
      <HStack wrap>
        <Button
          compact
          kind="outline"
          title={`Open ${KINDS[about.resource].noun}`}
          onPress={useOpenRecord(about.resource, about.id)}
        />
        <Button compact kind="outline" title="Got it" onPress={() => store.dismissNotice(id).catch(toastProblem)} />
      </HStack>
    </Notice>
  );
}

const styles = StyleSheet.create({
  heading: { minHeight: sizes.target, flexDirection: 'row', alignItems: 'center', gap: space.md },
});
