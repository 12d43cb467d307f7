import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { palette, sizes, space } from '@/constants/theme';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useGoBack } from '@/hooks/useGoBack';
import { useShop } from '@/hooks/useShop';
import { PageHeader } from './PageHeader';

interface BodyProps {
  /** A search field and filters, fixed under the header. */
  toolbar?: ReactNode;
  /** False leaves scrolling and padding to the children, as a PageList needs. */
  scroll?: boolean;
  /** The main buttons, fixed above the keyboard. */
  footer?: ReactNode;
  /** A Fab. */
  floating?: ReactNode;
  children: ReactNode;
}

interface PageProps extends BodyProps {
  title: string;
  subtitle?: string;
  action?: ReactNode;
  onBack?: () => void;
}

function PageBody({ toolbar, scroll = true, footer, floating, inset, children }: BodyProps & { inset: number }): ReactElement {
  return (
    <>
      {!!toolbar && (
        <View style={styles.toolbar}>
          <View style={[pageColumn, styles.tools]}>{toolbar}</View>
        </View>
      )}
      <View style={styles.fill}>
        {/* Ahead of the list, or the Tab key would reach it only after the last row. */}
        {!!floating && (
          <View style={[styles.floating, { bottom: inset + space.lg }]}>
            <View style={[pageColumn, styles.corner]}>{floating}</View>
          </View>
        )}
        {scroll ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            tabIndex={0}
            contentContainerStyle={{ paddingBottom: footer ? 0 : inset }}
          >
            <View style={[pageColumn, styles.content]}>{children}</View>
          </ScrollView>
        ) : (
          children
        )}
      </View>
      {!!footer && (
        <View style={[styles.footer, { paddingBottom: inset }]}>
          <View style={[pageColumn, styles.buttons]}>{footer}</View>
        </View>
      )}
    </>
  );
}

/** An inner screen, with a back button. */
export function Page({ title, subtitle, action, onBack, ...body }: PageProps): ReactElement {
  const goBack = useGoBack();
  return (
    <View style={styles.page}>
      <PageHeader title={title} subtitle={subtitle} action={action} onBack={onBack ?? goBack} />
      <PageBody {...body} inset={useBottomInset()} />
    </View>
  );
}

/** A tab's screen, under the shop's name. The tab bar below it takes its own room. */
export function TabPage({ action, ...body }: BodyProps & { action?: ReactNode }): ReactElement {
  return (
    <View style={styles.page}>
      <PageHeader title={useShop().name} action={action} />
      <PageBody {...body} inset={0} />
    </View>
  );
}

/** Keeps content to a readable width on a wide screen. */
export const pageColumn = { width: '100%', maxWidth: sizes.column, alignSelf: 'center', paddingHorizontal: space.md } as const;

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: palette.page },
  fill: { flex: 1 },
  toolbar: { backgroundColor: palette.card, borderBottomWidth: 1, borderBottomColor: palette.hairline },
  tools: { paddingTop: space.sm, paddingBottom: space.xs, gap: space.xs },
  content: { paddingTop: space.md, paddingBottom: space.xl, gap: space.md },
  floating: { position: 'absolute', left: 0, right: 0, zIndex: 1, pointerEvents: 'box-none' },
  corner: { alignItems: 'flex-end', pointerEvents: 'box-none' },
  footer: { backgroundColor: palette.card, borderTopWidth: 1, borderTopColor: palette.hairline },
  buttons: { paddingVertical: space.md, gap: space.sm },
});
