import { create } from "zustand";

import { messageOf } from "@/utils";

interface Message {
  text: string;
  failed: boolean;
}

export interface Question {
  title: string;
  message?: string;
  /** The label of the button that agrees. */
  action: string;
  /** Agreeing loses something for good, so the button is red. */
  destroys?: boolean;
  /** In place of Cancel. */
  decline?: string;
}

interface Messages {
  message: Message | null;
  question: (Question & { answer: (agreed: boolean) => void }) | null;
}

export const useMessages = create<Messages>(() => ({
  message: null,
  question: null,
}));

export const showMessage = (text: string) =>
  useMessages.setState({ message: { text, failed: false } });

export const showFailure = (error: unknown) =>
  useMessages.setState({ message: { text: messageOf(error), failed: true } });

/** Shows the confirm dialog, and resolves to whether the user agreed. */
export function askToConfirm(question: Question): Promise<boolean> {
  useMessages.getState().question?.answer(false);
  return new Promise((resolve) => {
    const answer = (agreed: boolean) => {
      useMessages.setState({ question: null });
      resolve(agreed);
    };
    useMessages.setState({ question: { ...question, answer } });
  });
}
