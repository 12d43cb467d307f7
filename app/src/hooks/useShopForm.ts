import { invalid } from '@quotation/domain/errors';
import type { Shop } from '@quotation/domain/records/shop';
import { typedText } from '@quotation/domain/typedNumber';
import { changedOnly } from './changedOnly';
import { useForm, type Form } from './useForm';
import { useShopStore } from './useShopStore';

type Wording = 'name' | 'currency' | 'quotePrefix' | 'address' | 'phone' | 'taxId' | 'taxLabel' | 'terms' | 'timeZone';
type TypedShop = Record<Wording | 'taxPct' | 'validityDays' | 'wastagePct', string> & Pick<Shop, 'logoPath'>;

export function useShopForm(shop: Shop, onSaved: () => void): Form<TypedShop> & { save: () => void } {
  const store = useShopStore();
  const { name, currency, quotePrefix, taxLabel, timeZone, logoPath } = shop;
  const form = useForm<TypedShop>({
    ...{ name, currency, quotePrefix, taxLabel, timeZone, logoPath },
    address: shop.address ?? '',
    phone: shop.phone ?? '',
    taxId: shop.taxId ?? '',
    terms: shop.terms ?? '',
    taxPct: typedText(shop.taxPct),
    validityDays: typedText(shop.validityDays),
    wastagePct: typedText(shop.wastagePct),
  });
  const save = (): void =>
    void form.submit(async (values, number) => {
      const taxPct = number('taxPct', 'percent', 'Tax') ?? 0;
      const wastagePct = number('wastagePct', 'percent', 'Wastage') ?? 0;
      const validityDays = number('validityDays', 'days', 'Validity');
      // Read as 0, a blank would make every quotation expire on its first night.
      if (validityDays === null) throw invalid('validityDays', 'Validity is required');
      await store.update('shops', shop.id, changedOnly(form, { ...values, taxPct, wastagePct, validityDays }));
      onSaved();
    });
  return { ...form, save };
}
