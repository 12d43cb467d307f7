import type { Quotation } from '@quotation/domain/records/quotation';
import { withExpiry } from '@quotation/domain/records/quotationStatus';
import type { ReactElement } from 'react';
import { NextActions } from '@/components/quotations/NextActions';
import { PdfBanner } from '@/components/quotations/PdfBanner';
import { QuotationSummary } from '@/components/quotations/QuotationSummary';
import { QuotedLines } from '@/components/quotations/QuotedLines';
import { SharedCodeNotice } from '@/components/quotations/SharedCodeNotice';
import { StatusTrail } from '@/components/quotations/StatusTrail';
import { WriteMark } from '@/components/sync/WriteMark';
import { Card } from '@/components/ui/Card';
import { NoteCard } from '@/components/ui/Facts';
import { NotHere } from '@/components/ui/NotHere';
import { Page } from '@/components/ui/Page';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { TotalsTable } from '@/components/ui/TotalsTable';
import type { ScreenProps } from '@/constants/routes';
import { useQuotationParties } from '@/hooks/useQuotationParties';
import { useRecord } from '@/hooks/useRecord';
import { useShop } from '@/hooks/useShop';
import { useToday } from '@/hooks/useToday';

function Prose({ title, text }: { title: string; text: string | null }): ReactElement | null {
  if (!text) return null;
  return (
    <>
      <SectionHeading title={title} />
      <NoteCard text={text} />
    </>
  );
}

function Details({ stored }: { stored: Quotation }): ReactElement {
  const { timeZone } = useShop();
  const quotation = withExpiry(stored, useToday(), timeZone);
  const { currency, taxLabel, terms } = useQuotationParties(quotation).shop;
  return (
    <>
      <WriteMark resource="quotations" id={quotation.id} />
      <SharedCodeNotice quotation={quotation} currency={currency} />
      <QuotationSummary quotation={quotation} />
      <NextActions quotation={quotation} />
      <QuotedLines lines={quotation.lines} taxPct={quotation.taxPct} currency={currency} />
      <SectionHeading title="Totals" />
      <Card>
        <TotalsTable footer={quotation} currency={currency} taxLabel={taxLabel} />
      </Card>
      <PdfBanner quotation={quotation} />
      <Prose title="Notes" text={quotation.notes} />
      <Prose title="Terms" text={terms} />
      <SectionHeading title="History" />
      <StatusTrail entries={quotation.statusLog} timeZone={timeZone} />
    </>
  );
}

export function QuotationDetailScreen({ route }: ScreenProps<'Quotation'>): ReactElement {
  const { id } = route.params;
  const found = useRecord('quotations', id);
  return (
    <Page title="Quotation details">
      {found.state === 'ready' ? <Details key={id} stored={found.record} /> : <NotHere state={found.state} what="quotation" />}
    </Page>
  );
}
