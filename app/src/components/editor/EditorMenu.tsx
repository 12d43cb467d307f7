import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { MenuRow } from '@/components/ui/MenuRow';
import { VStack } from '@/components/ui/Stacks';
import type { ScreenProps } from '@/constants/routes';
import { space } from '@/constants/theme';
import { useEditor } from '@/hooks/editor/useEditor';
import { useGoBack } from '@/hooks/useGoBack';
import { useRow } from '@/hooks/useRow';
import { useShop } from '@/hooks/useShop';
import { useShopStore } from '@/hooks/useShopStore';
import { duplicateOfCopy } from '@/services/editor/openings';
import { workingCopiesOf } from '@/services/editor/WorkingCopies';
import { holdsWork } from '@/services/editor/workingCopy';
import { showToastAfterSheet } from '@/services/editor/showToastAfterSheet';
import { askToConfirm } from '@/services/prompts';

export function EditorMenu(): ReactElement {
  const editor = useEditor();
  const shop = useShop();
  const { notes } = useShopStore();
  const navigation = useNavigation<ScreenProps<'Editor'>['navigation']>();
  const goBack = useGoBack();
  const { copy } = editor.state;
  const saved = useRow('quotations', copy.id);
  const loss = saved ? 'The draft stays as it was last saved.' : 'It was never saved, so nothing of it is kept.';

  const duplicate = (): void => {
    const twin = duplicateOfCopy(copy, shop, new Date().toISOString());
    workingCopiesOf(notes).open(twin);
    navigation.setParams({ id: twin.id, line: undefined });
    showToastAfterSheet('You are now in the duplicate');
  };
  const discard = async (): Promise<void> => {
    const title = saved ? 'Discard these changes?' : 'Discard this quotation?';
    const question = { title, message: loss, confirm: 'Discard', cancel: 'Keep editing', danger: true };
    if (holdsWork(copy) && !(await askToConfirm(question))) return;
    editor.closeSheet();
    await editor.finish();
    goBack();
  };
  return (
    <VStack gap={space.sm}>
      <MenuRow
        icon="copy-outline"
        title="Duplicate"
        hint="Try another choice. This one stays in Quotations."
        onPress={duplicate}
      />
      <MenuRow
        icon="trash-outline"
        tone="red"
        title={saved ? 'Discard changes' : 'Discard'}
        hint={loss}
        onPress={() => void discard()}
      />
    </VStack>
  );
}
