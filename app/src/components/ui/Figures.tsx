import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { palette, radii, space, typeScale, type Tone } from '@/constants/theme';
import { Card } from './Card';
import { IconTile, type IconName } from './Icon';
import { Hairline, HStack, Spread, VStack } from './Stacks';
import { Txt } from './Txt';

/** The width of a figure's average character as a share of its font size, and the padding of the page and the card. */
const CHARACTER_WIDTH = 0.62;
const MARGINS = 64;
const MOST_SCALE = 1.4;

/** Set smaller when it would otherwise break across lines or run off the screen. */
export function LargeFigure({ figure, hero }: { figure: string; hero?: boolean }): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const variant = hero ? 'hero' : 'display';
  const fontSize = Math.min(
    typeScale[variant].fontSize,
    (width - MARGINS) / (figure.length * CHARACTER_WIDTH * Math.min(fontScale, MOST_SCALE)),
  );
  return (
    <Txt
      variant={variant}
      color={hero ? palette.onAccent : palette.accent}
      maxFontSizeMultiplier={MOST_SCALE}
      style={{ fontSize }}
    >
      {figure}
    </Txt>
  );
}

/** What a card's rows come to, under a hairline. */
export function BottomLine({ label, figure }: { label: string; figure: string }): ReactElement {
  return (
    <>
      <Hairline />
      <Spread>
        <Txt variant="title">{label}</Txt>
        <LargeFigure figure={figure} />
      </Spread>
    </>
  );
}

export function HeroCard({ label, figure, note }: { label: string; figure: string; note: string }): ReactElement {
  return (
    <View style={styles.hero}>
      <View style={[styles.ring, styles.outerRing]} />
      <View style={[styles.ring, styles.innerRing]} />
      <Txt color={palette.onAccentMuted}>{label}</Txt>
      <LargeFigure hero figure={figure} />
      <Txt color={palette.onAccentMuted}>{note}</Txt>
    </View>
  );
}

interface StatTileProps {
  label: string;
  figure: string;
  icon: IconName;
  tone: Tone;
  onPress?: () => void;
}

/** Two go side by side in an HStack with `align="stretch"`. */
export function StatTile({ label, figure, icon, tone, onPress }: StatTileProps): ReactElement {
  return (
    <Card onPress={onPress} style={styles.tile}>
      <HStack wrap>
        <IconTile name={icon} tone={tone} round />
        <VStack gap={0} style={styles.words}>
          <Txt variant="meta">{label}</Txt>
          <Txt variant="title">{figure}</Txt>
        </VStack>
      </HStack>
    </Card>
  );
}

const styles = StyleSheet.create({
  hero: {
    minHeight: 120,
    justifyContent: 'center',
    padding: space.lg,
    paddingHorizontal: 20,
    borderRadius: radii.card,
    overflow: 'hidden',
    backgroundColor: palette.accent,
  },
  ring: { position: 'absolute', borderRadius: radii.round, borderColor: palette.ring },
  outerRing: { width: 190, height: 190, top: -50, right: -50, borderWidth: 22 },
  innerRing: { width: 110, height: 110, top: -10, right: -10, borderWidth: 16 },
  tile: { flex: 1, justifyContent: 'center' },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 96 },
});
