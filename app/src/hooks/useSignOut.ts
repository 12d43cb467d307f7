import { counted } from '@/services/counted';
import { askToConfirm } from '@/services/prompts';
import { useAction } from './useAction';
import { useSession } from './useSession';
import { useSyncStatus } from './useSyncStatus';

/** Asks first when changes are unsent, or when there is no link to sign in again with. */
export function useSignOut(): () => void {
  const { signOut } = useSession();
  const { waiting, failed, offline } = useSyncStatus();
  const { run } = useAction();
  const unsent = waiting + failed;
  const warnings = [
    unsent > 0 &&
      `You have ${counted(unsent, 'change')} still to sync. Unsent changes stay on this device, and nobody sees them until you sign in here again.`,
    offline && 'You cannot sign in again until the server can be reached.',
  ].filter(Boolean);
  const question = { title: 'Sign out now?', message: warnings.join('\n\n'), confirm: 'Sign out', cancel: 'Stay', danger: true };
  return () =>
    void run(async () => {
      if (warnings.length === 0 || (await askToConfirm(question))) await signOut();
    });
}
