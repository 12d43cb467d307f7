import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from './Icon';
import { HStack } from './Stacks';
import { Txt, type TxtProps } from './Txt';

/** An icon and one line of text, at the start of a Spread in a list's card. */
export function CardFact({ icon, ...text }: TxtProps & { icon: IconName }): ReactElement {
  return (
    <HStack style={styles.shrinks}>
      <Icon name={icon} size={16} />
      <Txt numberOfLines={1} style={styles.shrinks} {...text} />
    </HStack>
  );
}

const styles = StyleSheet.create({ shrinks: { flexShrink: 1 } });
