import { currencySymbol, showMoney } from '@quotation/domain/money';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { VStack } from '@/components/ui/Stacks';
import { Tappable } from '@/components/ui/Tappable';
import { Txt } from '@/components/ui/Txt';
import { palette, sizes, space, tones } from '@/constants/theme';
import { useEditor, useEditorState } from '@/hooks/editor/useEditor';
import { useShop } from '@/hooks/useShop';
import { readCopy } from '@/services/editor/readCopy';
import { showGap, showLoad } from '@/services/editor/wording';

/** More characters than this do not fit a small phone at the larger size. */
const LONG_TOTAL = 12;

/** Follows every keystroke. While a figure is wrong it shows a dash, never the last good total. */
export function LiveTotal({ small }: { small?: boolean }): ReactElement {
  const { currency } = useShop();
  const reading = useEditorState(({ copy }) => readCopy(copy));
  const gap = showGap(reading);
  const total = reading.footer ? showMoney(reading.footer.total, currency) : `${currencySymbol(currency)} —`;
  const gapInk = reading.footer ? tones.amber.text : palette.danger;
  return (
    <VStack gap={0} style={styles.total}>
      <Txt variant="meta" numberOfLines={1} color={gap ? gapInk : undefined}>
        {gap ?? showLoad(reading)}
      </Txt>
      <Txt
        variant={small || total.length > LONG_TOTAL ? 'title' : 'display'}
        color={reading.footer ? palette.accent : palette.inkMuted}
      >
        {total}
      </Txt>
    </VStack>
  );
}

export function TotalsBar(): ReactElement {
  const editor = useEditor();
  return (
    <Tappable onPress={() => editor.openSheet({ kind: 'totals' })} style={styles.bar}>
      <LiveTotal />
      <Txt color={palette.accent} numberOfLines={1} style={styles.givesWay}>
        Discount & totals
      </Txt>
      <Icon name="chevron-up" size={18} color={palette.accent} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  total: { flexGrow: 1, flexShrink: 1, minWidth: 0 },
  givesWay: { flexShrink: 1e6 },
  bar: { minHeight: sizes.target, flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
