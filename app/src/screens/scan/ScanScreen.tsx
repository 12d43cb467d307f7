import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Viewfinder } from '@/components/scan/Viewfinder';
import { pageColumn, TabPage } from '@/components/ui/Page';
import { Txt } from '@/components/ui/Txt';
import { radii, space } from '@/constants/theme';
import { toastProblem } from '@/hooks/useAction';
import { useTagResolver } from '@/hooks/useTagResolver';
import { useTypedScans } from '@/hooks/useTypedScans';
import { feelOutcome } from '@/platform/haptics';
import { showToast } from '@/services/prompts';

export function ScanScreen(): ReactElement {
  const navigation = useNavigation();
  const resolve = useTagResolver();

  async function open(payload: string): Promise<void> {
    const tag = await resolve(payload);
    // A neighbouring tag has opened already, or the user has moved on.
    if (!navigation.isFocused()) return;
    feelOutcome(tag.kind === 'refused' ? 'refused' : 'done');
    if (tag.kind === 'refused') showToast(tag.message, { tone: 'problem' });
    else if (tag.kind === 'product') navigation.navigate('Product', { id: tag.product.id });
    else navigation.navigate('Quotation', { id: tag.id });
  }
  const onScan = (payload: string): void => void open(payload).catch(toastProblem);
  useTypedScans(onScan, true);

  return (
    <TabPage scroll={false}>
      <View style={[pageColumn, styles.column]}>
        <Viewfinder onScan={onScan} style={styles.camera} />
        <Txt variant="meta" align="center">
          Scan a product’s tag or a quotation’s code
        </Txt>
      </View>
    </TabPage>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, paddingVertical: space.md, gap: space.md },
  camera: { borderRadius: radii.sheet },
});
