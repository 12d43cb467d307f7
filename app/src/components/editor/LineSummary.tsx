import { showSpecs } from '@quotation/domain/lineText';
import { showMoney, showRate } from '@quotation/domain/money';
import type { ReactElement } from 'react';
import { Badge } from '@/components/ui/Badge';
import { Photo } from '@/components/ui/Photo';
import { HStack, VStack } from '@/components/ui/Stacks';
import { Txt } from '@/components/ui/Txt';
import { palette, space, tones } from '@/constants/theme';
import { useEditorState } from '@/hooks/editor/useEditor';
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
export function LineSummary({ line, fieldsOut }: { line: TypedLine; fieldsOut: boolean }): ReactElement {
  const shop = useShop();
  const taxPct = useEditorState(({ copy }) => copy.taxPct);
  const refused = useEditorState(({ refusal }) => Object.entries(refusal).find(([name]) => name.startsWith(line.id))?.[1]);
  const { priced, wrong, missing } = readLine(line, taxPct);
  const fault = Object.values(wrong)[0] ?? refused;
  const todo = Object.values(missing)[0];
  return (
    <HStack gap={space.md} align="flex-start">
      <Photo path={line.photoPath} size={48} placeholder={line.productId ? 'image-outline' : 'construct-outline'} />
      <VStack grow gap={0}>
        <HStack align="flex-start">
          <Txt grow numberOfLines={fieldsOut ? 1 : 2}>
            {lineName(line)}
          </Txt>
          <Txt variant="amount" color={priced ? palette.ink : palette.inkMuted}>
            {priced ? showMoney(priced.lineTotal, shop.currency) : '—'}
          </Txt>
        </HStack>
        {priced && (
          <>
            <Txt variant="meta" color={palette.accent}>
              {showAmount(priced)}
            </Txt>
            <Txt variant="meta">{showTerms(priced, taxPct, shop)}</Txt>
          </>
        )}
        {(!priced || (!fieldsOut && !!(fault ?? todo))) && (
          <Txt variant="meta" color={fault ? palette.danger : tones.amber.text}>
            {fault && fieldsOut ? 'Correct the marked field' : (fault ?? todo)}
          </Txt>
        )}
        {!priced && (
          <Txt variant="meta" numberOfLines={1}>
            {showSpecs(line) || ' '}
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
