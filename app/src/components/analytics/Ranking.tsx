import { showMoney } from '@quotation/domain/money';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { HStack, VStack } from '@/components/ui/Stacks';
import { Txt } from '@/components/ui/Txt';
import { palette, radii, space } from '@/constants/theme';

interface RankingProps {
  title: string;
  /** Largest first. */
  entries: readonly { name: string; value: number }[];
  currency: string;
}

export function Ranking({ title, entries, currency }: RankingProps): ReactElement | null {
  const most = entries[0]?.value;
  if (!most) return null;
  return (
    <>
      <SectionHeading title={title} />
      <Card>
        <VStack role="list" aria-label={title}>
          {entries.map(({ name, value }, place) => (
            <VStack key={place} role="listitem" gap={space.xs}>
              <HStack wrap justify="flex-end" style={styles.words}>
                <Txt style={styles.name}>{`${place + 1}. ${name}`}</Txt>
                <Txt variant="amount">{showMoney(value, currency)}</Txt>
              </HStack>
              <View style={styles.track}>
                <View style={[styles.bar, { width: `${(100 * value) / most}%` }]} />
              </View>
            </VStack>
          ))}
        </VStack>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  words: { rowGap: 0 },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: 160 },
  track: { borderRadius: radii.round, backgroundColor: palette.track },
  bar: { height: 5, minWidth: 5, borderRadius: radii.round, backgroundColor: palette.accent },
});
