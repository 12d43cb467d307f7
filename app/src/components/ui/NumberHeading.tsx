import { showDocumentNumber } from '@quotation/domain/numbering';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { HStack, VStack } from './Stacks';
import { Txt } from './Txt';

interface NumberHeadingProps {
  label: string;
  number: string | null;
  note: string;
  /** The status badge. */
  children: ReactNode;
}

/** Heads a quotation's or an order's screen. */
export function NumberHeading({ label, number, note, children }: NumberHeadingProps): ReactElement {
  return (
    <VStack gap={0} role="group" aria-label={label}>
      <HStack wrap justify="space-between" style={styles.row}>
        <Txt variant="display" selectable style={styles.number}>
          {showDocumentNumber(number)}
        </Txt>
        {children}
      </HStack>
      <Txt variant="meta" selectable>
        {note}
      </Txt>
    </VStack>
  );
}

const styles = StyleSheet.create({ row: { rowGap: 0 }, number: { flexShrink: 1 } });
