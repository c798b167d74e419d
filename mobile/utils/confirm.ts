import { createStore } from "zustand/vanilla";

type Question = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
};

export const openQuestion = createStore<(Question & { answer(yes: boolean): void }) | null>(
  () => null,
);

/** Shows a dialog, and resolves to whether the pilot agreed. */
export const askToConfirm = (question: Question): Promise<boolean> =>
  new Promise((resolve) => {
    openQuestion.getState()?.answer(false);
    const answer = (yes: boolean) => {
      openQuestion.setState(null, true);
      resolve(yes);
    };
    openQuestion.setState({ ...question, answer }, true);
  });
