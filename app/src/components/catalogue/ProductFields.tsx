import { LIMITS } from '@quotation/domain/limits';
import { currencySymbol, showNumber } from '@quotation/domain/money';
import { CATEGORIES } from '@quotation/domain/records/product';
import { unitName, UNITS } from '@quotation/domain/units';
import type { ReactElement } from 'react';
import { PhotoStrip } from '@/components/photos/PhotoStrip';
import { Card } from '@/components/ui/Card';
import { Checkbox, Segmented } from '@/components/ui/Choices';
import { Field } from '@/components/ui/Field';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { HStack } from '@/components/ui/Stacks';
import { NumberField, TextField } from '@/components/ui/TextField';
import type { ProductForm } from '@/hooks/useProductForm';
import { useShop } from '@/hooks/useShop';
import { CATEGORY_NAMES } from './categories';

const CATEGORY_CHOICES = CATEGORIES.map((value) => ({ value, title: CATEGORY_NAMES[value].one }));
const UNIT_CHOICES = UNITS.map((value) => ({ value, title: unitName(value).replace(/^./, (first) => first.toUpperCase()) }));

export function ProductFields({ form, onPhotoBusy }: { form: ProductForm; onPhotoBusy: (busy: boolean) => void }): ReactElement {
  const { currency, taxLabel, taxPct } = useShop();
  const { values, text, set } = form;
  return (
    <>
      <Card>
        <TextField label="Name" required autoCapitalize="words" autoComplete="off" {...text('name')} />
        <Field label="Category">
          <Segmented label="Category" choices={CATEGORY_CHOICES} value={values.category} onChange={form.setCategory} />
        </Field>
        <PhotoStrip
          label="Photos"
          max={LIMITS.photosPerProduct}
          paths={values.photoPaths}
          onChange={(paths) => set('photoPaths', paths)}
          onBusy={onPhotoBusy}
        />
      </Card>

      <SectionHeading title="Pricing" />
      <Card>
        <Field label="Unit">
          <Segmented label="Unit" choices={UNIT_CHOICES} value={values.unit} onChange={(unit) => set('unit', unit)} />
        </Field>
        <NumberField
          label="Price"
          required
          suffix={`${currencySymbol(currency)} per ${unitName(values.unit)}`}
          {...text('price')}
        />
        {values.category === 'tile' && (
          <HStack align="flex-start">
            <NumberField
              grow
              label="Coverage per box"
              suffix="sq ft"
              hint="Turns an area into boxes"
              {...text('coverageSqftPerBox')}
            />
            <NumberField grow label="Pieces per box" inputMode="numeric" {...text('piecesPerBox')} />
          </HStack>
        )}
        <NumberField
          label={`${taxLabel} rate`}
          suffix="%"
          hint={`Blank follows the quotation (${showNumber(taxPct)}%)`}
          {...text('taxPct')}
        />
        <Checkbox
          title={`Includes ${taxLabel}`}
          hint="For a marked price, such as an MRP"
          checked={values.priceIncludesTax}
          onChange={(checked) => set('priceIncludesTax', checked)}
        />
      </Card>

      <SectionHeading title="Details" />
      <Card>
        <HStack align="flex-start">
          <TextField grow label="SKU" placeholder="Automatic" autoCapitalize="characters" autoCorrect={false} {...text('sku')} />
          <TextField grow label="Brand" autoCapitalize="words" {...text('brand')} />
        </HStack>
        <HStack align="flex-start">
          <TextField grow label="Size" autoCapitalize="none" autoCorrect={false} {...text('size')} />
          <TextField grow label="Finish" autoCapitalize="words" {...text('finish')} />
        </HStack>
      </Card>
    </>
  );
}
