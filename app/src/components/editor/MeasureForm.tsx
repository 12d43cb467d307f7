import { LIMITS } from '@quotation/domain/limits';
import type { LengthUnit } from '@quotation/domain/measure';
import { showQuantity } from '@quotation/domain/money';
import { useEffect, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Segmented, type Choice } from '@/components/ui/Choices';
import { HStack, VStack } from '@/components/ui/Stacks';
import { Txt } from '@/components/ui/Txt';
import { palette, space, tones } from '@/constants/theme';
import { useEditor, useEditorState } from '@/hooks/editor/useEditor';
import { readLine } from '@/services/editor/readLine';
import { isMeasured, readParts } from '@/services/editor/readParts';
import { showAmount } from '@/services/editor/wording';
import type { TypedLine, TypedMeasurements, TypedPart } from '@/services/editor/workingCopy';
import { showToast } from '@/services/prompts';
import { MeasuredPartFields } from './MeasuredPartFields';

const LENGTH_UNITS: Choice<LengthUnit>[] = [
  { value: 'ft', title: 'Feet and inches' },
  { value: 'm', title: 'Metres' },
];

function blankPart(deduct: boolean): TypedPart {
  return { length: '', width: '', count: '', deduct };
}

function partTitle(parts: readonly TypedPart[], index: number): string {
  const { label, deduct } = parts[index]!;
  const nth = parts.slice(0, index + 1).filter((part) => part.deduct === deduct).length;
  return label ?? `${deduct ? 'Door or window' : 'Floor or wall'} ${nth}`;
}

/** Adds up floors and walls, less openings. The line's area follows each keystroke. */
export function MeasureForm({ line }: { line: TypedLine }): ReactElement {
  const editor = useEditor();
  const { unit, parts } = line.measurements ?? { unit: line.entry === 'sqm' ? 'm' : 'ft', parts: [blankPart(false)] };
  const change = (changes: Partial<TypedMeasurements>): void =>
    void editor.apply({ type: 'measure', id: line.id, measurements: { unit, parts, ...changes } });
  const add = (deduct: boolean): void => {
    if (parts.length >= LIMITS.measuredParts)
      return showToast(`A line can have at most ${LIMITS.measuredParts} measurements`, { tone: 'problem' });
    change({ parts: [...parts, blankPart(deduct)] });
    editor.show({ wanted: `part.${parts.length}` });
  };
  useEffect(() => {
    if (!isMeasured(editor.state.lines.get(line.id)?.measurements)) editor.show({ wanted: 'part.0' });
  }, [editor, line.id]);
  return (
    <VStack gap={space.sm}>
      <Segmented label="Measured in" choices={LENGTH_UNITS} value={unit} onChange={(next) => change({ unit: next })} />
      {parts.map((part, index) => (
        <MeasuredPartFields
          key={index}
          name={`part.${index}`}
          title={partTitle(parts, index)}
          part={part}
          unit={unit}
          onChange={(next) => change({ parts: parts.map((old, at) => (at === index ? next : old)) })}
          onRemove={() => change({ parts: parts.filter((_, at) => at !== index) })}
        />
      ))}
      <HStack align="stretch">
        <Button grow compact kind="dashed" title="+ Floor or wall" label="Add a floor or wall" onPress={() => add(false)} />
        <Button grow compact kind="dashed" title="− Door or window" label="Take off a door or window" onPress={() => add(true)} />
      </HStack>
    </VStack>
  );
}

export function MeasuredTotal({ line }: { line: TypedLine }): ReactElement {
  const priced = useEditorState(({ copy }) => readLine(line, copy.taxPct).priced);
  const reading = isMeasured(line.measurements) ? readParts(line.measurements) : { problem: 'Type a length and a width' };
  if ('problem' in reading)
    return (
      <Txt grow color={tones.amber.text}>
        {reading.problem}
      </Txt>
    );
  return (
    <VStack grow gap={0}>
      <Txt variant="title" color={palette.accent}>
        {showQuantity(reading.area, reading.measurements.unit === 'm' ? 'sqm' : 'sqft')}
      </Txt>
      {priced && <Txt variant="meta">{showAmount(priced)}</Txt>}
    </VStack>
  );
}
