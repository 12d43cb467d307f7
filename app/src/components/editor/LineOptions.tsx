import { typedText } from '@quotation/domain/typedNumber';
import { unitName, UNITS } from '@quotation/domain/units';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Checkbox, Segmented } from '@/components/ui/Choices';
import { Field } from '@/components/ui/Field';
import { Photo } from '@/components/ui/Photo';
import { Hairline, HStack, VStack } from '@/components/ui/Stacks';
import { Tappable } from '@/components/ui/Tappable';
import { palette, radii, space } from '@/constants/theme';
import { linesIn } from '@/hooks/editor/reducer';
import { useEditor, useEditorState } from '@/hooks/editor/useEditor';
import { useRow } from '@/hooks/useRow';
import { useShop } from '@/hooks/useShop';
import { readLine } from '@/services/editor/readLine';
import type { TypedLine } from '@/services/editor/workingCopy';
import { newId } from '@/services/newId';
import { LineInput } from './LineInput';
import { LineSummary } from './LineSummary';

const UNIT_CHOICES = UNITS.map((unit) => ({ value: unit, title: unitName(unit) }));

function PhotoChoice({ line }: { line: TypedLine }): ReactElement | null {
  const editor = useEditor();
  const inCatalogue = useRow('products', line.productId)?.photoPaths ?? [];
  const paths = [...new Set([...inCatalogue, line.photoPath])].filter((path) => path !== undefined);
  if (paths.length < 2 && paths[0] === line.photoPath) return null;
  return (
    <Field label="Photo on the quotation">
      <HStack wrap role="radiogroup" aria-label="Photo on the quotation" gap={space.xs}>
        {paths.map((path, index) => (
          <Tappable
            key={path}
            role="radio"
            label={`Photo ${index + 1}`}
            aria-checked={path === line.photoPath}
            onPress={() => editor.changeLine(line.id, { photoPath: path })}
            style={[styles.photo, path === line.photoPath && styles.chosenPhoto]}
          >
            <Photo path={path} size={54} />
          </Tappable>
        ))}
      </HStack>
    </Field>
  );
}

function Arrangement({ line }: { line: TypedLine }): ReactElement {
  const editor = useEditor();
  const { id } = line;
  const copy = useEditorState((state) => state.copy);
  const neighbours = linesIn(copy, line.room);
  const addAgain = (): void => {
    const added = newId();
    if (!editor.apply({ type: 'copyLine', id, newId: added })) return;
    editor.closeSheet();
    editor.show({ openLineId: added, wanted: `${added}.amount` });
  };
  const small = { grow: true, compact: true, kind: 'outline' } as const;
  return (
    <VStack gap={space.sm}>
      <HStack>
        <Button {...small} icon="swap-horizontal" title="Swap product" onPress={() => editor.openSheet({ kind: 'swap', id })} />
        <Button {...small} icon="copy-outline" title="Copy line" onPress={addAgain} />
      </HStack>
      {neighbours.length > 1 && (
        <HStack>
          <Button
            {...small}
            icon="arrow-up"
            title="Move up"
            disabled={neighbours[0]?.id === id}
            onPress={() => editor.apply({ type: 'shiftLine', id, by: -1 })}
          />
          <Button
            {...small}
            icon="arrow-down"
            title="Move down"
            disabled={neighbours[neighbours.length - 1]?.id === id}
            onPress={() => editor.apply({ type: 'shiftLine', id, by: 1 })}
          />
        </HStack>
      )}
      {copy.rooms.length > 0 && (
        <Button
          compact
          kind="outline"
          icon="home-outline"
          title="Move to another room"
          onPress={() => editor.openSheet({ kind: 'moveLine', id })}
        />
      )}
    </VStack>
  );
}

/** All that a line has beyond its quick fields. Each change takes effect at once. */
export function LineOptions({ line }: { line: TypedLine }): ReactElement {
  const { taxLabel } = useShop();
  const editor = useEditor();
  const { id } = line;
  const taxPct = useEditorState(({ copy }) => copy.taxPct);
  const sold = readLine(line, taxPct).priced?.input;
  return (
    <VStack>
      <LineSummary id={id} fieldsOut={false} />
      <Hairline />
      {line.productId === null && (
        <Field label="Priced per">
          <Segmented
            label="Priced per"
            choices={UNIT_CHOICES}
            value={line.unit}
            onChange={(unit) => editor.changeLine(id, { unit })}
          />
        </Field>
      )}
      <HStack align="flex-start">
        <LineInput grow lineId={id} field="unitPrice" label={`Rate per ${unitName(line.unit)}`} />
        <LineInput grow lineId={id} field="taxPct" label={`${taxLabel} %`} placeholder={typedText(taxPct)} />
      </HStack>
      <Checkbox
        title={`The rate includes ${taxLabel}`}
        checked={!!line.priceIncludesTax}
        onChange={(included) => editor.changeLine(id, { priceIncludesTax: included || undefined })}
      />
      {line.entry !== 'qty' && (
        <LineInput
          lineId={id}
          field="qtyOverride"
          label={`Quantity to sell (${unitName(line.unit, 2)})`}
          placeholder={typedText(sold?.qty)}
          hint="Leave it blank to follow the area"
        />
      )}
      <PhotoChoice line={line} />
      <LineInput lineId={id} field="note" kind="text" label="Note on this line" placeholder="Printed under its name" />
      <Arrangement line={line} />
    </VStack>
  );
}

const styles = StyleSheet.create({
  photo: { padding: 2, borderWidth: 2, borderColor: 'transparent', borderRadius: radii.button },
  chosenPhoto: { borderColor: palette.accent },
});
