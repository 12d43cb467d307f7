import { areaObstacle } from '@quotation/domain/area';
import { unitName, type Unit } from '@quotation/domain/units';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, IconButton } from '@/components/ui/Button';
import { Segmented, type Choice } from '@/components/ui/Choices';
import { FieldError } from '@/components/ui/Field';
import { HStack, VStack } from '@/components/ui/Stacks';
import { sizes, space } from '@/constants/theme';
import { faultsOf } from '@/hooks/editor/editorView';
import { useEditor, useEditorState, useLineState } from '@/hooks/editor/useEditor';
import { useRow } from '@/hooks/useRow';
import type { EntryUnit } from '@/services/editor/workingCopy';
import { CoverNote } from './CoverNote';
import { LineInput } from './LineInput';

function entryChoices(unit: Unit): Choice<EntryUnit>[] {
  return [
    { value: 'sqft', title: unitName('sqft') },
    { value: 'sqm', title: unitName('sqm') },
    { value: 'qty', title: unit === 'box' || unit === 'piece' ? unitName(unit, 2) : 'exact' },
  ];
}

export interface LineFieldEvents {
  /** Enter was pressed. */
  onDone: () => void;
  onFocus?: () => void;
}

function Remark({ id }: { id: string }): ReactElement | null {
  const line = useEditorState(({ lines }) => lines.get(id));
  const fault = useLineState(id, (held, state) => faultsOf(state, held).find(([field]) => field !== 'nameSnapshot')?.[1]);
  if (fault) return <FieldError message={fault} />;
  return line && areaObstacle(line) === null ? <CoverNote line={line} /> : null;
}

/** What is typed for nearly every line. A keystroke redraws its own field and the remark, and none of the rest. */
export function LineFields({ id, onDone, onFocus }: LineFieldEvents & { id: string }): ReactElement | null {
  const editor = useEditor();
  const productId = useLineState(id, (line) => line.productId);
  const entry = useLineState(id, (line) => line.entry);
  const unit = useLineState(id, (line) => line.unit);
  const takesArea = useLineState(id, (line) => areaObstacle(line) === null);
  const isTile = useRow('products', productId)?.category === 'tile';
  if (!entry || !unit) return null;

  const each = { lineId: id, grow: true, hideError: true, enterKeyHint: 'done', onSubmitEditing: onDone, onFocus } as const;
  const chooseEntry = (next: EntryUnit): void => {
    editor.changeLine(id, { entry: next });
    editor.show({ wanted: `${id}.amount` });
  };
  return (
    <VStack gap={space.sm}>
      {productId === null && (
        <LineInput
          lineId={id}
          field="nameSnapshot"
          kind="text"
          label="Description"
          placeholder="Transport, labour…"
          enterKeyHint="next"
          onSubmitEditing={() => editor.show({ wanted: `${id}.${entry === 'qty' ? 'unitPrice' : 'amount'}` })}
        />
      )}
      <HStack align="flex-start">
        <LineInput {...each} field="amount" label={entry === 'qty' ? 'Quantity' : `Area (${unitName(entry)})`} />
        {entry === 'qty' ? (
          <LineInput {...each} key="rate" field="unitPrice" label="Rate" />
        ) : (
          <LineInput {...each} key="wastage" field="wastagePct" label="Wastage %" placeholder="0" />
        )}
        <LineInput {...each} field="lineDiscountPct" label="Discount %" placeholder="0" />
      </HStack>
      <Remark id={id} />
      <HStack wrap gap={0} justify="flex-end">
        {(takesArea || isTile || entry !== 'qty') && (
          <View style={styles.entry}>
            <Segmented label="Entered as" choices={entryChoices(unit)} value={entry} onChange={chooseEntry} />
          </View>
        )}
        <HStack gap={0}>
          {takesArea && (
            <Button kind="link" title="Measure" style={styles.link} onPress={() => editor.openSheet({ kind: 'measure', id })} />
          )}
          <Button
            kind="link"
            title="More"
            label="More for this line"
            style={styles.link}
            onPress={() => editor.openSheet({ kind: 'line', id })}
          />
          <IconButton icon="trash-outline" label="Remove line" onPress={() => editor.removeLine(id)} />
        </HStack>
      </HStack>
    </VStack>
  );
}

const styles = StyleSheet.create({
  entry: { flexGrow: 1, flexBasis: 152, maxWidth: 300, marginRight: 'auto' },
  link: { minWidth: sizes.target, paddingHorizontal: space.xs },
});
