import { areaObstacle } from '@quotation/domain/area';
import { unitName } from '@quotation/domain/units';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, IconButton } from '@/components/ui/Button';
import { Segmented, type Choice } from '@/components/ui/Choices';
import { FieldError } from '@/components/ui/Field';
import { HStack, VStack } from '@/components/ui/Stacks';
import { sizes, space } from '@/constants/theme';
import { faultsOf } from '@/hooks/editor/editorView';
import { useEditor, useEditorState } from '@/hooks/editor/useEditor';
import { useRow } from '@/hooks/useRow';
import type { EntryUnit, TypedLine } from '@/services/editor/workingCopy';
import { CoverNote } from './CoverNote';
import { LineInput, useLineChange } from './LineInput';

function entryChoices({ unit }: TypedLine): Choice<EntryUnit>[] {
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

/** What is typed for nearly every line. */
export function LineFields({ line, onDone, onFocus }: LineFieldEvents & { line: TypedLine }): ReactElement {
  const editor = useEditor();
  const change = useLineChange(line);
  const isTile = useRow('products', line.productId)?.category === 'tile';
  const fault = useEditorState((state) => faultsOf(state, line).find(([field]) => field !== 'nameSnapshot')?.[1]);
  const { id, entry } = line;
  const takesArea = areaObstacle(line) === null;
  const each = { line, grow: true, hideError: true, enterKeyHint: 'done', onSubmitEditing: onDone, onFocus } as const;
  const chooseEntry = (next: EntryUnit): void => {
    change({ entry: next });
    editor.show({ wanted: `${id}.amount` });
  };
  return (
    <VStack gap={space.sm}>
      {line.productId === null && (
        <LineInput
          line={line}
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
      <FieldError message={fault} />
      {!fault && takesArea && <CoverNote line={line} />}
      <HStack wrap gap={0} justify="flex-end">
        {(takesArea || isTile || entry !== 'qty') && (
          <View style={styles.entry}>
            <Segmented label="Entered as" choices={entryChoices(line)} value={entry} onChange={chooseEntry} />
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
          <IconButton icon="trash-outline" label="Remove line" onPress={() => editor.removeLine(line)} />
        </HStack>
      </HStack>
    </VStack>
  );
}

const styles = StyleSheet.create({
  entry: { flexGrow: 1, flexBasis: 152, maxWidth: 300, marginRight: 'auto' },
  link: { minWidth: sizes.target, paddingHorizontal: space.xs },
});
