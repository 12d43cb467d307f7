import { showMoney } from '@quotation/domain/money';
import { showDocumentNumber } from '@quotation/domain/numbering';
import type { Quotation } from '@quotation/domain/records/quotation';
import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useRows } from '@/hooks/useRows';
import { printedAlike } from '@/services/quotations/listing';

/** A scan of such a QR opens one of the quotations. This leads to the others. */
export function SharedCodeNotice({ quotation, currency }: { quotation: Quotation; currency: string }): ReactElement | null {
  const navigation = useNavigation();
  const rows = useRows('quotations');
  const others = useMemo(() => printedAlike(rows, quotation), [rows, quotation]);
  if (others.length === 0) return null;
  return (
    <Notice
      tone="amber"
      message="This was sent twice with different content, under one QR code. Check the total on the customer's copy."
    >
      {others.map(({ id, number, total }) => (
        <Button
          key={id}
          compact
          kind="outline"
          title={`Open ${showDocumentNumber(number)}, ${showMoney(total, currency)}`}
          onPress={() => navigation.navigate('Quotation', { id })}
        />
      ))}
    </Notice>
  );
}
