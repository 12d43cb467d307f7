import { ANALYTICS_RANGES } from '@quotation/domain/api';
import { NOT_ALLOWED } from '@quotation/domain/permissions';
import { useState, type ReactElement } from 'react';
import { SalesFigures } from '@/components/analytics/SalesFigures';
import { Button } from '@/components/ui/Button';
import { Chips, Segmented, type Choice } from '@/components/ui/Choices';
import { EmptyState, Loading } from '@/components/ui/EmptyState';
import { Field } from '@/components/ui/Field';
import { Notice } from '@/components/ui/Notice';
import { Page } from '@/components/ui/Page';
import { useMay } from '@/hooks/useMay';
import { useSalesFigures } from '@/hooks/useSalesFigures';
import { useStaff } from '@/hooks/useStaff';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { isForbidden } from '@/services/api/ApiError';
import { problemOf } from '@/services/problemOf';

const RANGES: Choice<number>[] = ANALYTICS_RANGES.map((value) => ({ value, title: `${value} days` }));

function Results({ query }: { query: ReturnType<typeof useSalesFigures> }): ReactElement {
  const { offline } = useSyncStatus();
  const retry = { title: 'Try again', onPress: () => void query.refetch() };
  if (query.data) {
    return (
      <>
        <Notice tone="amber" message={query.error && `These figures may be out of date. ${problemOf(query.error).message}`}>
          <Button compact kind="outline" {...retry} />
        </Notice>
        <SalesFigures figures={query.data} />
      </>
    );
  }
  if (!query.error) return <Loading what="Working out the figures" />;
  if (offline) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title="Analytics needs a connection"
        hint="The figures come from the server."
        action={retry}
      />
    );
  }
  return (
    <EmptyState
      icon="warning-outline"
      title="The figures could not be loaded"
      hint={problemOf(query.error).message}
      action={retry}
    />
  );
}

export function AnalyticsScreen(): ReactElement {
  const [days, setDays] = useState(30);
  const [uid, setUid] = useState<string>();
  const [refused, setRefused] = useState(false);
  const seesOthers = useMay('viewOthersFigures') && !refused;
  const query = useSalesFigures(days, seesOthers ? uid : undefined);
  if (!refused && isForbidden(query.error)) setRefused(true);
  const people = useStaff().members.filter(({ status }) => status === 'active');
  const whose = [
    { value: undefined, title: 'Whole shop' },
    ...people.map((member) => ({ value: member.uid, title: member.email })),
  ];
  return (
    <Page title="Analytics" subtitle={seesOthers ? undefined : 'Your own quotations'}>
      <Segmented label="Date range" choices={RANGES} value={days} onChange={setDays} />
      {seesOthers && (
        <Field label="Whose figures">
          <Chips label="Whose figures" choices={whose} value={uid} onChange={setUid} />
        </Field>
      )}
      <Notice message={refused ? NOT_ALLOWED : null} />
      <Results query={query} />
    </Page>
  );
}
