import { Image } from 'expo-image';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import appIcon from '../../../public/icon-192.png';
import { HStack, VStack } from '@/components/ui/Stacks';
import { Txt } from '@/components/ui/Txt';
import { palette, space } from '@/constants/theme';
import { useBottomInset } from '@/hooks/useBottomInset';

/** The frame of the screens that come before a shop is open. */
export function AccountPage({ title, hint, children }: { title: string; hint: string; children: ReactNode }): ReactElement {
  const paddingBottom = useBottomInset() + space.xl;
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      style={styles.page}
      contentContainerStyle={[styles.centre, { paddingBottom }]}
    >
      <VStack gap={space.lg} style={styles.column}>
        <HStack gap={10} justify="center" style={styles.brand}>
          <Image source={appIcon} accessibilityLabel="" style={styles.icon} />
          <Txt variant="title" color={palette.accent} style={styles.name}>
            Retail Sales Quotation
          </Txt>
        </HStack>
        <VStack gap={space.xs}>
          <Txt variant="display" role="heading" aria-level={1}>
            {title}
          </Txt>
          <Txt variant="prose" color={palette.inkMuted}>
            {hint}
          </Txt>
        </VStack>
        {children}
      </VStack>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { backgroundColor: palette.card },
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.xl },
  column: { width: '100%', maxWidth: 400 },
  brand: { marginBottom: space.sm },
  icon: { width: 40, height: 40 },
  name: { flexShrink: 1 },
});
