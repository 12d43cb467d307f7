import { showSpecs } from '@quotation/domain/lineText';
import { showMoney, showRate } from '@quotation/domain/money';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Photo } from '@/components/ui/Photo';
import { HStack, Spread, VStack } from '@/components/ui/Stacks';
import { Txt } from '@/components/ui/Txt';
import { palette, space, tones } from '@/constants/theme';
import { faultsOf } from '@/hooks/editor/editorView';
import { useEditorState, useLineState } from '@/hooks/editor/useEditor';
import { useRow } from '@/hooks/useRow';
import { useShop } from '@/hooks/useShop';
import { differsFromCatalogue, readLine } from '@/services/editor/readLine';
import { showAmount, showTerms } from '@/services/editor/wording';
import type { TypedLine } from '@/services/editor/workingCopy';

export function lineName(line: TypedLine): string {
  return line.nameSnapshot.trim() || 'Custom line';
}

function CatalogueMark({ line }: { line: TypedLine }): ReactElement | null {
  const product = useRow('products', line.productId);
  const { currency } = useShop();
  const oldPrices = useEditorState(({ copy }) => copy.oldPrices);
  if (!product || !(product.archived || (oldPrices && differsFromCatalogue(line, product)))) return null;
  return (
    <HStack>
      <Badge tone="amber" text={product.archived ? 'Archived' : `Now ${showRate(product.price, product.unit, currency)}`} />
    </HStack>
  );
}

/** Photo, name, working and total. With its fields out, they carry the messages. */
export function LineSummary({ id, fieldsOut }: { id: string; fieldsOut: boolean }): ReactElement | null {
  const shop = useShop();
  const taxPct = useEditorState(({ copy }) => copy.taxPct);
  const line = useEditorState(({ lines }) => lines.get(id));
  const fault = useLineState(id, (held, state) => faultsOf(state, held)[0]?.[1]);
  if (!line) return null;

  const { priced, missing } = readLine(line, taxPct);
  const specs = showSpecs(line);
  const todo = Object.values(missing)[0];
  const message = fieldsOut ? !priced && !fault && todo : (fault ?? todo);
  return (
    <HStack gap={space.md} align="flex-start">
      <Photo path={line.photoPath} size={54} placeholder={line.productId ? 'image-outline' : 'construct-outline'} />
      <VStack grow gap={0}>
        <Spread style={styles.head}>
          <Txt numberOfLines={fieldsOut ? 1 : 2} style={styles.name}>
            {lineName(line)}
          </Txt>
          {priced && <Txt variant="amount">{showMoney(priced.lineTotal, shop.currency)}</Txt>}
        </Spread>
        {priced && (
          <>
            <Txt variant="meta" color={palette.accent}>
              {showAmount(priced)}
            </Txt>
            <Txt variant="meta">{showTerms(priced, taxPct, shop)}</Txt>
          </>
        )}
        {!priced && specs !== '' && (
          <Txt variant="meta" numberOfLines={1}>
            {specs}
          </Txt>
        )}
        {!!message && (
          <Txt variant="meta" color={fault ? palette.danger : tones.amber.text}>
            {message}
          </Txt>
        )}
        {line.note !== '' && (
          <Txt variant="meta" color={palette.inkMiddle} numberOfLines={1}>
            Note: {line.note}
          </Txt>
        )}
        <CatalogueMark line={line} />
      </VStack>
    </HStack>
  );
}

const styles = StyleSheet.create({
  head: { alignItems: 'flex-start', columnGap: space.sm },
  // An amount that would leave the name less than this goes under it.
  name: { flexGrow: 1, flexBasis: 104 },
});
