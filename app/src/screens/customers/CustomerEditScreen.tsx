import type { Customer } from '@quotation/domain/records/customer';
import type { ReactElement } from 'react';
import { CustomerFields } from '@/components/customers/CustomerFields';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { NotHere } from '@/components/ui/NotHere';
import { Page } from '@/components/ui/Page';
import type { ScreenProps } from '@/constants/routes';
import { useCustomerForm } from '@/hooks/useCustomerForm';
import { useGoBack } from '@/hooks/useGoBack';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useRecord } from '@/hooks/useRecord';
import { showToast } from '@/services/prompts';

function CustomerFormPage({ customer }: { customer?: Customer }): ReactElement {
  const goBack = useGoBack();
  const form = useCustomerForm({
    customer,
    onSaved() {
      showToast('Customer saved');
      goBack();
    },
  });
  useLeaveGuard(form);
  return (
    <Page
      title={customer ? 'Edit customer' : 'Add customer'}
      footer={<Button title="Save" busy={form.busy} onPress={form.save} />}
    >
      <Card>
        <CustomerFields form={form} autoFocus={!customer} />
      </Card>
    </Page>
  );
}

function StoredCustomer({ id }: { id: string }): ReactElement {
  const found = useRecord('customers', id);
  if (found.state === 'ready') return <CustomerFormPage customer={found.record} />;
  return (
    <Page title="Edit customer">
      <NotHere state={found.state} what="customer" />
    </Page>
  );
}

export function CustomerEditScreen({ route }: ScreenProps<'CustomerEdit'>): ReactElement {
  const id = route.params?.id;
  return id ? <StoredCustomer key={id} id={id} /> : <CustomerFormPage />;
}
