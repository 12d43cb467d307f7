import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { warnBeforeUnload } from '@/platform/unload';
import { askToConfirm } from '@/services/prompts';

function askBeforeLosingText(leave: () => void): void {
  void askToConfirm({
    title: 'Leave without saving?',
    message: 'What you typed here will be lost.',
    confirm: 'Leave',
    cancel: 'Keep editing',
    danger: true,
    onConfirm: leave,
  });
}

/** For a sheet that holds a form. */
export function guardedClose({ dirty }: { dirty: boolean }, close: () => void): () => void {
  return () => (dirty ? askBeforeLosingText(close) : close());
}

/** Asks before a screen with unsaved typing is left. Navigating from within the form's own save passes, since it is busy then. */
export function useLeaveGuard({ dirty, busy }: { dirty: boolean; busy: boolean }): void {
  const navigation = useNavigation();
  usePreventRemove(dirty && !busy, ({ data }) => {
    askBeforeLosingText(() => navigation.dispatch(data.action));
  });
  useEffect(() => (dirty ? warnBeforeUnload() : undefined), [dirty]);
}
