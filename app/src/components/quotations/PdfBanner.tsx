import type { Quotation } from '@quotation/domain/records/quotation';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { IconTile } from '@/components/ui/Icon';
import { VStack } from '@/components/ui/Stacks';
import { Tappable } from '@/components/ui/Tappable';
import { Txt } from '@/components/ui/Txt';
import { palette, radii, space } from '@/constants/theme';
import { toastProblem } from '@/hooks/useAction';
import { useQuotationPreview } from '@/hooks/useQuotationPreview';
import { PreviewSheet } from './PreviewSheet';

export function PdfBanner({ quotation }: { quotation: Quotation }): ReactElement {
  const { preview, view } = useQuotationPreview();
  return (
    <>
      <Tappable onPress={() => void preview(quotation).catch(toastProblem)} style={styles.banner}>
        <VStack grow gap={0}>
          <Txt variant="amount" color={palette.onAccent}>
            Preview the PDF
          </Txt>
          <Txt variant="meta" color={palette.onAccentMuted}>
            With photos and the QR code
          </Txt>
        </VStack>
        <IconTile name="document-text-outline" />
      </Tappable>
      <PreviewSheet view={view} />
    </>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.lg,
    borderRadius: radii.card,
    backgroundColor: palette.accent,
  },
});
