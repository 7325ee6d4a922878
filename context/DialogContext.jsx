import { createContext, use, useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

const QuestionContext = createContext(null);
const ConfirmContext = createContext(null);

export function DialogProvider({ children }) {
  const [question, setQuestion] = useState(null);

  // A question that another has replaced counts as refused, or its asker would wait for ever.
  useEffect(() => () => question?.resolve(false), [question]);

  const confirm = (wording) =>
    new Promise((resolve) => {
      function answer(isConfirmed) {
        setQuestion(null);
        resolve(isConfirmed);
      }
      Keyboard.dismiss();
      setQuestion({ ...wording, answer, resolve });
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
