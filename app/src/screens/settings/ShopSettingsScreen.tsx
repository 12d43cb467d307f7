import { useState, type ReactElement } from 'react';
import { PhotoStrip } from '@/components/photos/PhotoStrip';
import { NotAllowed } from '@/components/settings/NotAllowed';
import { ShopBasics } from '@/components/settings/ShopBasics';
import { WriteMark } from '@/components/sync/WriteMark';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Page } from '@/components/ui/Page';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { HStack } from '@/components/ui/Stacks';
import { NumberField, TextField } from '@/components/ui/TextField';
import { space } from '@/constants/theme';
import { useGoBack } from '@/hooks/useGoBack';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useMay } from '@/hooks/useMay';
import { useShop } from '@/hooks/useShop';
import { useShopForm } from '@/hooks/useShopForm';
import { useFromStore } from '@/hooks/useShopStore';
import { showToast } from '@/services/prompts';

const TITLE = 'Shop settings';

function ShopFormPage(): ReactElement {
  const shop = useShop();
  const goBack = useGoBack();
  const hasProducts = useFromStore((store) => store.rows('products').length > 0);
  const form = useShopForm(shop, () => {
    showToast('Shop settings saved');
    goBack();
  });
  const [logoBusy, setLogoBusy] = useState(false);
  useLeaveGuard({ dirty: form.dirty || logoBusy, busy: form.busy });
  const save = (): void => (logoBusy ? undefined : form.save());
  const { logoPath } = form.values;
  const line = { autoCorrect: false, onSubmitEditing: save };
  const footer = (
    <>
      <Notice message={form.failure} />
      <Button title="Save" busy={form.busy} disabled={logoBusy} onPress={save} />
    </>
  );
  return (
    <Page title={TITLE} footer={footer}>
      <WriteMark resource="shops" id={shop.id} />
      <Notice tone="accent" message="Quotations that are already sent stay as they were." />
      <SectionHeading title="Shop" />
      <Card>
        <ShopBasics form={form} nextQuoteNo={shop.nextQuoteNo} currencyFixed={hasProducts} onSubmit={save} />
        <TextField label="Time zone" hint="Decides when a day ends" autoCapitalize="none" {...line} {...form.text('timeZone')} />
      </Card>
      <SectionHeading title="Letterhead" />
      <Card>
        <PhotoStrip
          label="Logo"
          max={1}
          paths={logoPath ? [logoPath] : []}
          onChange={([path]) => form.set('logoPath', path ?? null)}
          onBusy={setLogoBusy}
        />
        <TextField multiline label="Address" {...form.text('address')} />
        <TextField label="Phone" inputMode="tel" {...line} {...form.text('phone')} />
        <TextField label="Tax id" autoCapitalize="characters" {...line} {...form.text('taxId')} />
        <TextField label="Tax name" hint="As the totals print it, such as GST or VAT" {...line} {...form.text('taxLabel')} />
      </Card>
      <SectionHeading title="New quotations" />
      <Card>
        <HStack align="flex-start" gap={space.md}>
          <NumberField
            grow
            required
            label="Valid for"
            suffix="days"
            inputMode="numeric"
            {...line}
            {...form.text('validityDays')}
          />
          <NumberField
            grow
            label="Wastage"
            suffix="%"
            placeholder="0"
            hint="Added to tile areas"
            {...line}
            {...form.text('wastagePct')}
          />
        </HStack>
        <TextField multiline label="Terms" hint="Printed at the end of every quotation" {...form.text('terms')} />
      </Card>
    </Page>
  );
}

export function ShopSettingsScreen(): ReactElement {
  return useMay('editShop') ? <ShopFormPage /> : <NotAllowed title={TITLE} />;
}
