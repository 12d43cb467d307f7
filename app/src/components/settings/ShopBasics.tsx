import { documentNumber } from '@quotation/domain/numbering';
import type { ReactElement } from 'react';
import { HStack } from '@/components/ui/Stacks';
import { NumberField, TextField } from '@/components/ui/TextField';
import { space } from '@/constants/theme';
import type { Form } from '@/hooks/useForm';

interface ShopBasicsProps {
  form: Pick<Form<Record<'name' | 'currency' | 'taxPct' | 'quotePrefix', string>>, 'text' | 'values'>;
  nextQuoteNo: number;
  currencyFixed?: boolean;
  onSubmit: () => void;
}

/** What every shop has from the start. */
export function ShopBasics({ form, nextQuoteNo, currencyFixed, onSubmit }: ShopBasicsProps): ReactElement {
  const code = { autoCapitalize: 'characters', autoCorrect: false, autoComplete: 'off', onSubmitEditing: onSubmit } as const;
  return (
    <>
      <TextField required label="Shop name" autoCapitalize="words" {...form.text('name')} onSubmitEditing={onSubmit} />
      <HStack align="flex-start" gap={space.md}>
        <TextField
          grow
          required
          label="Currency"
          readOnly={currencyFixed}
          hint={currencyFixed ? 'Fixed, since products have prices in it' : 'Such as INR or USD'}
          {...code}
          {...form.text('currency')}
        />
        <NumberField grow label="Default tax" suffix="%" placeholder="0" {...form.text('taxPct')} onSubmitEditing={onSubmit} />
      </HStack>
      <TextField
        label="Quotation number prefix"
        hint={`The next quotation will be ${documentNumber(form.values.quotePrefix.trim(), nextQuoteNo)}`}
        {...code}
        {...form.text('quotePrefix')}
      />
    </>
  );
}
