import { showSpecs, showWorking } from '@quotation/domain/lineText';
import { showMoney, showNumber, showQuantity, showRate } from '@quotation/domain/money';
import type { QuoteLine } from '@quotation/domain/records/line';
import { groupByRoom, roomSubtotal } from '@quotation/domain/rooms';
import { rateBeforeTax } from '@quotation/domain/totals';
import { Fragment, memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Photo } from '@/components/ui/Photo';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Hairline, HStack, VStack } from '@/components/ui/Stacks';
import { Txt } from '@/components/ui/Txt';
import { palette, space } from '@/constants/theme';
import { useDrawnLines } from '@/hooks/useDrawnLines';

interface Pricing {
  /** The quotation's rate. */
  taxPct: number;
  currency: string;
}

function pricingText(line: QuoteLine, { taxPct, currency }: Pricing): string {
  const parts = [
    `${showQuantity(line.qty, line.unit)} × ${showRate(rateBeforeTax(line, taxPct), line.unit, currency)}`,
    line.lineDiscountPct > 0 && `less ${showNumber(line.lineDiscountPct)}%`,
    line.priceIncludesTax && `marked ${showMoney(line.unitPrice, currency)} with tax`,
    line.taxPct !== undefined && line.taxPct !== taxPct && `tax ${showNumber(line.taxPct)}%`,
  ];
  return parts.filter(Boolean).join(', ');
}

/** Each save brings every line as a new object. */
function saysTheSame(before: object, after: object): boolean {
  return JSON.stringify(before) === JSON.stringify(after);
}

const QuotedLine = memo(function QuotedLine({ line, ...pricing }: Pricing & { line: QuoteLine }): ReactElement {
  const specs = showSpecs(line);
  const working = showWorking(line);
  return (
    <Card gap={space.sm}>
      <HStack gap={space.md} align="flex-start">
        {line.photoPath !== undefined && <Photo path={line.photoPath} size={64} />}
        <VStack grow gap={2}>
          <Txt variant="amount">{line.nameSnapshot}</Txt>
          {specs !== '' && <Txt variant="meta">{specs}</Txt>}
          {working !== null && (
            <Txt variant="meta" color={palette.accent}>
              {working}
            </Txt>
          )}
          {line.note !== undefined && (
            <Txt variant="prose" color={palette.inkMiddle}>
              {line.note}
            </Txt>
          )}
        </VStack>
      </HStack>
      <Hairline />
      <HStack wrap justify="flex-end">
        <Txt variant="meta" color={palette.inkMiddle} style={styles.pricing}>
          {pricingText(line, pricing)}
        </Txt>
        <Txt variant="amount">{showMoney(line.lineTotal, pricing.currency)}</Txt>
      </HStack>
    </Card>
  );
}, saysTheSame);

/** Read-only lines under their own headings: a room each, with its subtotal, or else "Items". */
export const QuotedLines = memo(function QuotedLines({
  lines,
  ...pricing
}: Pricing & { lines: readonly QuoteLine[] }): ReactElement {
  const rooms = groupByRoom(lines);
  const drawn = useDrawnLines(rooms.flatMap((group) => group.lines.map((line) => line.id)));
  return (
    <VStack gap={space.sm}>
      {rooms.map(({ room, lines: roomLines }) => (
        <Fragment key={room ?? ''}>
          <SectionHeading title={room ?? (rooms.length > 1 ? 'Other items' : `Items (${lines.length})`)}>
            {rooms.length > 1 && <Txt variant="meta">{showMoney(roomSubtotal(roomLines), pricing.currency)}</Txt>}
          </SectionHeading>
          {roomLines.map((line) => drawn.has(line.id) && <QuotedLine key={line.id} line={line} {...pricing} />)}
        </Fragment>
      ))}
    </VStack>
  );
});

const styles = StyleSheet.create({ pricing: { flexGrow: 1, flexShrink: 1, flexBasis: 150 } });
