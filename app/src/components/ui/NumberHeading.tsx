import { showDocumentNumber } from '@quotation/domain/numbering';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { palette } from '@/constants/theme';
import { Spread, VStack } from './Stacks';
import { Txt } from './Txt';

interface NumberHeadingProps {
  label: string;
  number: string | null;
  note: string;
  /** The status badge. */
  children: ReactNode;
}

/** Heads a quotation's or an order's card in a list. */
export function NumberRow({ number, children }: Pick<NumberHeadingProps, 'number' | 'children'>): ReactElement {
  return (
    <Spread>
      <Txt variant="amount" color={number ? palette.accent : palette.inkMuted} style={styles.number}>
        {showDocumentNumber(number)}
      </Txt>
      {children}
    </Spread>
  );
}

/** Heads a quotation's or an order's screen. */
export function NumberHeading({ label, number, note, children }: NumberHeadingProps): ReactElement {
  return (
    <VStack gap={0} role="group" aria-label={label}>
      <Spread>
        <Txt variant="display" selectable style={styles.number}>
          {showDocumentNumber(number)}
        </Txt>
        {children}
      </Spread>
      <Txt variant="meta" selectable>
        {note}
      </Txt>
    </VStack>
  );
}

const styles = StyleSheet.create({ number: { flexShrink: 1 } });
