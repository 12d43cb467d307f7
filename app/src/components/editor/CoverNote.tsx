import { coverOf } from '@quotation/domain/area';
import { showQuantity } from '@quotation/domain/money';
import { typedText } from '@quotation/domain/typedNumber';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { HStack } from '@/components/ui/Stacks';
import { Txt } from '@/components/ui/Txt';
import { tones } from '@/constants/theme';
import { useEditor, useEditorState } from '@/hooks/editor/useEditor';
import { readLine } from '@/services/editor/readLine';
import { showCover } from '@/services/editor/wording';
import type { TypedLine } from '@/services/editor/workingCopy';

/** What the boxes cover against the need. It keeps its height while the area is blank, so that the fields stay still. */
export function CoverNote({ line }: { line: TypedLine }): ReactElement {
  const editor = useEditor();
  const sold = useEditorState(({ copy }) => readLine(line, copy.taxPct).priced?.input);
  const cover = sold && coverOf(sold);
  const fewer = cover?.qtyWithoutLastBox;
  const asTyped = line.entry === 'qty' && !!line.coverageSqftPerBox && line.unit !== 'box';
  const perBox = line.coverageSqftPerBox ? `One box covers ${showQuantity(line.coverageSqftPerBox, 'sqft')}` : ' ';
  return (
    <HStack>
      <Txt grow variant="meta" color={cover && cover.spare < 0 ? tones.amber.text : undefined}>
        {cover ? showCover(cover) : asTyped ? 'Sold as typed, not rounded up to boxes' : perBox}
      </Txt>
      {!!fewer && (
        <Button
          compact
          kind="tint"
          title="Drop last box"
          onPress={() => editor.changeLine(line.id, { qtyOverride: typedText(fewer) })}
        />
      )}
      {line.qtyOverride !== '' && (
        <Button
          compact
          kind="tint"
          title={sold?.boxes ? `Back to ${showQuantity(sold.boxes, 'box')}` : 'Back to the area'}
          onPress={() => editor.changeLine(line.id, { qtyOverride: '' })}
        />
      )}
    </HStack>
  );
}
