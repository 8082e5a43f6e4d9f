/** Questions and passing messages, which any code can raise and one host shows. */
import { create } from 'zustand';

export interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface Prompts {
  question: (Question & { answer: (isConfirmed: boolean) => void }) | null;
  toast: { text: string; action?: { label: string; onPress: () => void } } | null;
}

export const usePrompts = create<Prompts>(() => ({ question: null, toast: null }));

export function ask(question: Question): Promise<boolean> {
  usePrompts.getState().question?.answer(false);
  return new Promise((resolve) => {
    const answer = (isConfirmed: boolean): void => {
      usePrompts.setState({ question: null });
      resolve(isConfirmed);
    };
    usePrompts.setState({ question: { ...question, answer } });
  });
}

export function toast(text: string, action?: { label: string; onPress: () => void }): void {
  usePrompts.setState({ toast: { text, action } });
}

export const dismissToast = (): void => usePrompts.setState({ toast: null });
