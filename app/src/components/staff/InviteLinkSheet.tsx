import type { InvitedMember } from '@quotation/domain/records/member';
import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { HStack } from '@/components/ui/Stacks';
import { Txt } from '@/components/ui/Txt';
import { palette, radii, space } from '@/constants/theme';
import { toastProblem } from '@/hooks/useAction';
import { useShop } from '@/hooks/useShop';
import { shareText } from '@/platform/shareText';
import { showToast } from '@/services/prompts';

const OWN_MACHINE = /^https?:\/\/(localhost|127\.0\.0\.1|\[::1\])[:/]/;
const ONLY_HERE =
  'This link opens only on the computer that runs the server. For other devices, the server needs an address of its own.';

async function copy(link: string): Promise<void> {
  if (await setStringAsync(link)) showToast('Link copied');
  else showToast('Could not copy. Select the link and copy it yourself', { tone: 'problem' });
}

export function InviteLinkSheet({ invited, onClose }: { invited: InvitedMember; onClose: () => void }): ReactElement {
  const message = `Join ${useShop().name} to make quotations: ${invited.inviteUrl}`;
  return (
    <Sheet title="Invite link" subtitle={invited.email} onClose={onClose}>
      <Txt variant="prose" color={palette.inkMiddle}>
        {invited.sendsMail ? 'This link is on its way by e-mail.' : 'No e-mail was sent, so pass this link on yourself.'} Give it
        to them alone, since whoever opens it can join. It works once, within 7 days.
      </Txt>
      <Txt variant="meta" selectable color={palette.accent} style={styles.link}>
        {invited.inviteUrl}
      </Txt>
      <Notice tone="amber" message={OWN_MACHINE.test(invited.inviteUrl) ? ONLY_HERE : null} />
      <HStack align="stretch">
        <Button
          grow
          kind={shareText ? 'outline' : 'main'}
          icon="copy-outline"
          title="Copy link"
          onPress={() => void copy(invited.inviteUrl).catch(toastProblem)}
        />
        {shareText && (
          <Button grow icon="share-social-outline" title="Share" onPress={() => void shareText?.(message).catch(toastProblem)} />
        )}
      </HStack>
    </Sheet>
  );
}

const styles = StyleSheet.create({ link: { padding: space.md, borderRadius: radii.field, backgroundColor: palette.accentTint } });
