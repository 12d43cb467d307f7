import { currencySymbol, showMoney } from '@quotation/domain/money';
import { savingBetween, termsForFinalPrice } from '@quotation/domain/totals';
import { readNumber, typedText } from '@quotation/domain/typedNumber';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Checkbox, Segmented } from '@/components/ui/Choices';
import { Hairline, HStack, VStack } from '@/components/ui/Stacks';
import { TotalsTable } from '@/components/ui/TotalsTable';
import { Txt } from '@/components/ui/Txt';
import { palette, space, tones } from '@/constants/theme';
import { useEditor, useEditorState } from '@/hooks/editor/useEditor';
import { useRefusal } from '@/hooks/editor/useEditorActions';
import { useShop } from '@/hooks/useShop';
import { contentOfCopy, readCopy } from '@/services/editor/readCopy';
import { showGap, showLoad } from '@/services/editor/wording';
import { problemOf } from '@/services/problemOf';
import { EditorInput } from './EditorInput';

function Figures(): ReactElement {
  const { currency, taxLabel } = useShop();
  const copy = useEditorState((state) => state.copy);
  const refuse = useRefusal();
  const reading = readCopy(copy);
  const { footer, priced, terms, waiting, wrongLines } = reading;
  const listed = priced.map((line) => line.listed);
  const quoted = priced.map((line) => line.figures);
  const saving = footer ? savingBetween(listed, quoted, terms) : 0;
  const gap = showGap(reading);
  const gapInk = footer ? tones.amber.text : palette.danger;
  const showFirstFault = (): void => {
    try {
      contentOfCopy(copy);
    } catch (error) {
      refuse(error);
    }
  };
  return (
    <VStack>
      {footer ? (
        <TotalsTable footer={footer} currency={currency} taxLabel={taxLabel} />
      ) : (
        <HStack justify="space-between">
          <Txt variant="title">Total</Txt>
          <Txt variant="display" color={palette.inkMuted}>
            {currencySymbol(currency)} —
          </Txt>
        </HStack>
      )}
      <HStack wrap justify="space-between">
        <Txt grow={!!gap} variant="meta" color={gap ? gapInk : undefined}>
          {gap ?? showLoad(reading)}
        </Txt>
        {waiting + wrongLines > 0 && <Button kind="link" title="Show me" onPress={showFirstFault} />}
        {!gap && saving > 0 && <Badge tone="green" text={`Customer saves ${showMoney(saving, currency)}`} />}
      </HStack>
    </VStack>
  );
}

function Discount(): ReactElement {
  const editor = useEditor();
  const symbol = currencySymbol(useShop().currency);
  const discount = useEditorState(({ copy }) => copy.discount);
  const kind = useEditorState(({ copy }) => copy.discountKind);
  const error = useEditorState(({ copy, refusal }) => readCopy(copy).errors.discount ?? refusal.discount);
  const choices = [
    { value: 'percent', title: '%' },
    { value: 'amount', title: symbol },
  ] as const;
  return (
    <HStack align="flex-start">
      <EditorInput
        grow
        name="discount"
        label="Quotation discount"
        placeholder="0"
        hint={kind === 'amount' ? 'Taken off before tax' : undefined}
        value={discount}
        error={error}
        onChangeText={(text) => editor.apply({ type: 'set', changes: { discount: text } })}
      />
      <View style={styles.beside}>
        <Segmented
          label="Discount as"
          choices={choices}
          value={kind}
          onChange={(discountKind) => editor.apply({ type: 'set', changes: { discountKind } })}
        />
      </View>
    </HStack>
  );
}

function FinalPrice(): ReactElement {
  const editor = useEditor();
  const [typed, setTyped] = useState('');
  const [error, setError] = useState<string>();
  const set = (): void => {
    const { priced, waiting, wrongLines } = readCopy(editor.state.copy);
    const target = readNumber(typed, 'amount', 'The final price');
    if (!target.ok) return setError(target.message);
    if (target.value === null) return setError('Enter the price that was agreed');
    if (waiting + wrongLines > 0) return setError('Finish every line first');
    try {
      const figures = priced.map((line) => line.figures);
      const { discountAmount, roundTotal } = termsForFinalPrice(figures, target.value);
      editor.apply({ type: 'set', changes: { discountKind: 'amount', discount: typedText(discountAmount || null), roundTotal } });
      setTyped('');
    } catch (refusal) {
      setError(problemOf(refusal).message);
    }
  };
  const type = (text: string): void => {
    setTyped(text);
    setError(undefined);
  };
  return (
    <HStack align="flex-start">
      <EditorInput
        grow
        name="finalPrice"
        label="Final price"
        placeholder="With tax"
        value={typed}
        error={error}
        onChangeText={type}
        onSubmitEditing={set}
      />
      <Button compact kind="tint" title="Set" label="Set final price" onPress={set} style={styles.beside} />
    </HStack>
  );
}

/** The whole footer, and what changes it. Its rows come and go, so they stand on the side that is free to move. */
export function TotalsPanel({ figuresLast }: { figuresLast?: boolean }): ReactElement {
  const editor = useEditor();
  const { currency } = useShop();
  const rounded = useEditorState(({ copy }) => copy.roundTotal);
  return (
    <VStack>
      {!figuresLast && <Figures />}
      {!figuresLast && <Hairline />}
      <Discount />
      <FinalPrice />
      <Checkbox
        title={currency === 'INR' ? 'Round to the rupee' : 'Round to a whole amount'}
        checked={rounded}
        onChange={(roundTotal) => editor.apply({ type: 'set', changes: { roundTotal } })}
      />
      {figuresLast && <Hairline />}
      {figuresLast && <Figures />}
    </VStack>
  );
}

// Level with a field's box, below its label.
const styles = StyleSheet.create({ beside: { width: 96, minHeight: 46, marginTop: space.xl - 2 } });
