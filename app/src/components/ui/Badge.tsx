import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, tones, type Tone } from '@/constants/theme';
import { Icon, type IconName } from './Icon';
import { Txt } from './Txt';

interface BadgeProps {
  text: string;
  tone: Tone;
  icon?: IconName;
  /** Capitals, for a record's status. */
  caps?: boolean;
}

export function Badge({ text, tone, icon, caps }: BadgeProps): ReactElement {
  return (
    <View style={[styles.badge, { backgroundColor: tones[tone].fill }]}>
      {icon && <Icon name={icon} size={14} color={tones[tone].text} />}
      <Txt variant={caps ? 'caps' : 'meta'} color={tones[tone].text} style={styles.text}>
        {text}
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radii.sheet,
    maxWidth: '100%',
  },
  text: { flexShrink: 1 },
});
