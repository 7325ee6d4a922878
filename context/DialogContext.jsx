import { createContext, use, useState } from 'react';

const QuestionContext = createContext(null);
const ConfirmContext = createContext(null);

export function DialogProvider({ children }) {
  const [question, setQuestion] = useState(null);

  const confirm = (wording) =>
    new Promise((resolve) => {
      function answer(isConfirmed) {
        setQuestion(null);
        resolve(isConfirmed);
      }
      setQuestion({ ...wording, answer });
    });

  return (
    <ConfirmContext value={confirm}>
      <QuestionContext value={question}>{children}</QuestionContext>
    </ConfirmContext>
  );
}

/** `await confirm({ title, message, confirmLabel, cancelLabel, isDangerous })` is true or false. */
export const useConfirm = () => use(ConfirmContext);

export const useQuestion = () => use(QuestionContext);
