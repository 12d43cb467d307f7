import Toast from 'react-native-toast-message';

// Dialogs and toasts can be raised from anywhere. components/ui/PromptHost draws them.

export interface Question {
  title: string;
  message?: string;
  confirm: string;
  /** Defaults to "Cancel". */
  cancel?: string;
  danger?: boolean;
  /** Runs within the tap itself, for what a browser allows only then, such as sharing. */
  onConfirm?: () => void;
  /** Stays open when the screen changes. */
  outlastsScreen?: boolean;
}

export interface OpenQuestion extends Question {
  answer: (confirmed: boolean) => void;
}

export interface ToastOptions {
  tone?: 'done' | 'problem';
  action?: { label: string; onPress: () => void };
}

let waiting: OpenQuestion[] = [];
const listeners = new Set<() => void>();

function setWaiting(next: OpenQuestion[]): void {
  waiting = next;
  listeners.forEach((listener) => listener());
}

export function openQuestion(): OpenQuestion | undefined {
  return waiting[0];
}

export function watchQuestions(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function askToConfirm(question: Question): Promise<boolean> {
  return new Promise((resolve) => {
    const open: OpenQuestion = {
      ...question,
      answer: (confirmed) => {
        if (confirmed) question.onConfirm?.();
        setWaiting(waiting.filter((other) => other !== open));
        resolve(confirmed);
      },
    };
    setWaiting([...waiting, open]);
  });
}

/** The browser's Back button can take away the screen that a question was about. */
export function declineScreenQuestions(): void {
  for (const question of waiting) if (!question.outlastsScreen) question.answer(false);
}

export function showToast(message: string, options: ToastOptions = {}): void {
  const needsReading = options.action !== undefined || options.tone === 'problem';
  Toast.show({ type: 'plain', text1: message, props: options, visibilityTime: needsReading ? 7000 : 2500 });
}
