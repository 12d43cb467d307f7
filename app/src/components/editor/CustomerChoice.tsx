import { useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import { contactLine, CustomerName } from '@/components/customers/CustomerName';
import { Card } from '@/components/ui/Card';
import { FieldError } from '@/components/ui/Field';
import { Icon, IconTile } from '@/components/ui/Icon';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { HStack } from '@/components/ui/Stacks';
import { palette, space } from '@/constants/theme';
import { useEditor, useEditorState, useWhenWanted } from '@/hooks/editor/useEditor';
import { useReveal } from '@/hooks/editor/useReveal';
import { useRow } from '@/hooks/useRow';

export function CustomerChoice(): ReactElement {
  const editor = useEditor();
  const reveal = useReveal();
  const block = useRef<View>(null);
  const customerId = useEditorState(({ copy }) => copy.customerId);
  const customer = useRow('customers', customerId);
  const error = useEditorState(({ refusal }) => refusal.customerId);
  useWhenWanted('customerId', () => reveal(block.current));
  return (
    <View ref={block} style={{ gap: space.sm }}>
      <SectionHeading title="Customer" />
      <Card
        label={customer ? `Customer: ${customer.name} ${contactLine(customer)}` : 'Choose a customer'}
        onPress={() => editor.openSheet({ kind: 'customer' })}
        style={[{ padding: 10 }, !!error && { borderColor: palette.danger }]}
      >
        <HStack gap={space.md}>
          <IconTile round name={customer ? 'person' : 'person-add-outline'} />
          <CustomerName customer={customer ?? { name: 'Choose a customer' }} />
          <Icon name="chevron-down" size={18} />
        </HStack>
      </Card>
      <FieldError message={error} />
    </View>
  );
}
