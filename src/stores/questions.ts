import {create} from 'zustand';

export interface Question<Answer extends string = string> {
  title: string;
  message: string;
  /** Button names; the last is the main one. Cancel is always offered. */
  answers: readonly Answer[];
  destructive?: boolean;
}

interface OpenQuestion extends Question {
  settle(answer: string | null): void;
}

export const useQuestion = create<{question: OpenQuestion | null}>(() => ({
  question: null,
}));

/** Asks in a dialog. Gives null if the user cancels. */
export function ask<Answer extends string>(
  question: Question<Answer>,
): Promise<Answer | null> {
  useQuestion.getState().question?.settle(null);
  return new Promise(resolve => {
    const settle = (chosen: string | null) => {
      useQuestion.setState({question: null});
      resolve(question.answers.find(answer => answer === chosen) ?? null);
    };
    useQuestion.setState({question: {...question, settle}});
  });
}

export async function confirmAction({
  verb,
  ...question
}: Omit<Question, 'answers'> & {verb: string}): Promise<boolean> {
  return (await ask({...question, answers: [verb]})) !== null;
}
