import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette, space } from '@/constants/theme';
import { HStack } from './Stacks';
import { Txt } from './Txt';

/** `children` sit at the far end of the hairline. */
export function SectionHeading({ title, children }: { title: string; children?: ReactNode }): ReactElement {
  return (
    <HStack style={styles.heading}>
      <View style={styles.bar} />
      <Txt variant="caps" role="heading" aria-level={2} style={styles.title}>
        {title}
      </Txt>
      <View style={styles.rule} />
      {children}
    </HStack>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: space.xs },
  bar: { width: 3.5, height: 14, borderRadius: 2, backgroundColor: palette.accent },
  title: { flexShrink: 1 },
  rule: { flex: 1, height: 1, backgroundColor: palette.fieldEdge, opacity: 0.6 },
});
