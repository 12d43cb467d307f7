import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette, space } from '@/constants/theme';
import { HStack } from './Stacks';
import { Txt } from './Txt';

/** `children` sit at the far end of the hairline. */
export function SectionHeading({ title, children }: { title: string; children?: ReactNode }): ReactElement {
  return (
    <HStack wrap justify="flex-end" style={styles.heading}>
      <HStack style={styles.start}>
        <View style={styles.bar} />
        <Txt variant="caps" role="heading" aria-level={2} style={styles.title}>
          {title}
        </Txt>
        <View style={styles.rule} />
      </HStack>
      {children}
    </HStack>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: space.xs, rowGap: 0 },
  start: { flexGrow: 1, flexShrink: 1 },
  bar: { width: 3.5, height: 14, borderRadius: 2, backgroundColor: palette.accent },
  title: { flexShrink: 1 },
  rule: { flexGrow: 1, height: 1, backgroundColor: palette.fieldEdge, opacity: 0.6 },
});
