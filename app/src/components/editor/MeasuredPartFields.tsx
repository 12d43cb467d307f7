import { joinFeetAndInches, splitFeetAndInches } from '@quotation/domain/feetAndInches';
import { measuredArea, type LengthUnit } from '@quotation/domain/measure';
import { showQuantity } from '@quotation/domain/money';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/Button';
import { Field, FieldError } from '@/components/ui/Field';
import { HStack, VStack } from '@/components/ui/Stacks';
import { Txt } from '@/components/ui/Txt';
import { palette, radii, space, tones } from '@/constants/theme';
import { readPart } from '@/services/editor/readParts';
import type { TypedPart } from '@/services/editor/workingCopy';
import { EditorInput } from './EditorInput';

interface LengthProps {
  name: string;
  label: string;
  unit: LengthUnit;
  value: string;
  error?: string;
  onChange: (text: string) => void;
}

function Length({ name, label, unit, value, error, onChange }: LengthProps): ReactElement {
  const [feet, inches] = splitFeetAndInches(value);
  const box = { grow: true, hideLabel: true, style: styles.digits, error, hideError: true, maxLength: 16 };
  return (
    <Field grow label={label} error={error}>
      {unit === 'm' ? (
        <HStack>
          <EditorInput {...box} name={name} label={`${label} in metres`} suffix="m" value={value} onChangeText={onChange} />
        </HStack>
      ) : (
        <HStack gap={space.xs}>
          <EditorInput
            {...box}
            name={name}
            label={`${label} in feet`}
            suffix="ft"
            value={feet}
            onChangeText={(text) => onChange(joinFeetAndInches(text, inches))}
          />
          <EditorInput
            {...box}
            name={`${name}.inches`}
            label={`${label}, inches`}
            suffix="in"
            value={inches}
            onChangeText={(text) => onChange(joinFeetAndInches(feet, text))}
          />
        </HStack>
      )}
    </Field>
  );
}

interface PartProps {
  /** The editor's name for its first field. */
  name: string;
  title: string;
  part: TypedPart;
  unit: LengthUnit;
  onChange: (part: TypedPart) => void;
  onRemove: () => void;
}

export function MeasuredPartFields({ name, title, part, unit, onChange, onRemove }: PartProps): ReactElement {
  const { errors, part: whole } = readPart(part, unit);
  const area = whole && measuredArea({ unit, parts: [{ ...whole, deduct: false }] });
  return (
    <VStack role="group" aria-label={title} gap={space.xs} style={styles.part}>
      <HStack align="flex-start">
        <Length
          name={name}
          label="Length"
          unit={unit}
          value={part.length}
          error={errors.length}
          onChange={(length) => onChange({ ...part, length })}
        />
        <Length
          name={`${name}.width`}
          label="Width"
          unit={unit}
          value={part.width}
          error={errors.width}
          onChange={(width) => onChange({ ...part, width })}
        />
      </HStack>
      <HStack gap={space.xs}>
        <VStack grow gap={0}>
          <Txt variant="meta">{title}</Txt>
          <Txt variant="amount" color={part.deduct ? tones.amber.text : palette.accent}>
            {area !== null && `${part.deduct ? '− ' : ''}${showQuantity(area, unit === 'm' ? 'sqm' : 'sqft')}`}
          </Txt>
        </VStack>
        <View style={styles.count}>
          <EditorInput
            hideLabel
            name={`${name}.count`}
            label="How many"
            inputMode="numeric"
            suffix="of these"
            placeholder="1"
            hideError
            error={errors.count}
            style={styles.digits}
            value={part.count}
            onChangeText={(count) => onChange({ ...part, count })}
          />
        </View>
        <IconButton icon="trash-outline" label={`Remove ${title.toLowerCase()}`} onPress={onRemove} />
      </HStack>
      <FieldError message={errors.count} />
    </VStack>
  );
}

const styles = StyleSheet.create({
  // The heading is drawn first, and the lengths come first for the keyboard.
  part: {
    flexDirection: 'column-reverse',
    padding: space.sm,
    borderWidth: 1,
    borderColor: palette.hairline,
    borderRadius: radii.card,
  },
  digits: { paddingLeft: 6, paddingRight: 2, paddingHorizontal: undefined },
  count: { width: 100 },
});
