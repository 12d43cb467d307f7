import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Loading } from '@/components/ui/EmptyState';
import { Overlay } from '@/components/ui/Overlay';
import { palette, radii, space } from '@/constants/theme';
import type { PdfStep } from '@/services/documents/quotation/pages';
import { useWaited } from '@/hooks/useWaited';

/** Most PDFs are ready sooner than this, and then nothing flashes. */
const QUIET_MS = 250;

export function stepText(step: PdfStep | null): string {
  if (step?.waitingFor === 'photos' && step.total > 0) return `Getting photos: ${step.done} of ${step.total}`;
  return step?.waitingFor === 'number' ? 'Getting the number' : 'Making the PDF';
}

function Cover({ step }: { step: PdfStep }): ReactElement {
  const slow = useWaited(QUIET_MS);
  return (
    <Overlay aria-label="Making the PDF">
      {slow && (
        <View style={styles.scrim}>
          <View aria-live="polite" style={styles.card}>
            <Loading what={stepText(step)} />
          </View>
        </View>
      )}
    </Overlay>
  );
}

/** Covers the screen while a PDF is made, since an edit made meanwhile would not be in it. It can be mounted anywhere. */
export function PdfProgress({ progress }: { progress: PdfStep | null }): ReactElement | null {
  return progress && <Cover step={progress} />;
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: space.xl, backgroundColor: palette.scrim },
  card: { minWidth: 240, borderRadius: radii.sheet, backgroundColor: palette.card },
});
