import { create } from 'zustand';

export const useConfirm = create(() => ({ question: null }));

/** Asks `{ title, message, confirmTitle, cancelTitle?, danger? }` and resolves to the answer. */
export const confirm = (question) =>
  new Promise((resolve) => {
    const answer = (agreed) => {
      useConfirm.setState({ question: null });
      resolve(agreed);
    };
    useConfirm.setState({ question: { ...question, answer } });
  });
