import {
  createContext,
  useMemo,
  useRef,
  useState,
  type ReactNode,
} from 'react';

import { useRequiredContext } from '../../context/useRequiredContext';
import { Dialog, type DialogText } from './Dialog';
import { DialogForm, type DialogFormOptions } from './DialogForm';

type Question = DialogText & DialogFormOptions;

interface PendingQuestion extends Question {
  id: number;
  resolve: (answer: string | null) => void;
}

interface DialogActions {
  /** Resolves to true for the confirm button and false for anything else. */
  askConfirmation(question: Omit<Question, 'field'>): Promise<boolean>;
  /** Resolves to the validated text, or null when the user cancels. */
  askForText(
    question: Question & Required<Pick<Question, 'field'>>,
  ): Promise<string | null>;
}

const DialogContext = createContext<DialogActions | null>(null);

export function useDialog(): DialogActions {
  return useRequiredContext(DialogContext, 'DialogProvider');
}

/** Shows questions one at a time. A repeat of an open question is cancelled. */
export function DialogProvider({ children }: { children: ReactNode }) {
  const [current, setCurrent] = useState<PendingQuestion>();
  const queue = useRef<PendingQuestion[]>([]);
  const nextId = useRef(0);

  const actions = useMemo<DialogActions>(() => {
    function askQuestion(question: Question) {
      return new Promise<string | null>(resolve => {
        if (queue.current.some(({ title }) => title === question.title)) {
          resolve(null);
          return;
        }
        queue.current.push({ ...question, id: nextId.current++, resolve });
        setCurrent(queue.current[0]);
      });
    }
    return {
      askConfirmation: async question => (await askQuestion(question)) !== null,
      askForText: askQuestion,
    };
  }, []);

  function answerQuestion(answer: string | null) {
    queue.current = queue.current.filter(question => question !== current);
    setCurrent(queue.current[0]);
    current?.resolve(answer);
  }

  return (
    <DialogContext value={actions}>
      {children}
      <Dialog
        isVisible={current !== undefined}
        title={current?.title ?? ''}
        message={current?.message}
        icon={current?.icon}
        onClose={() => answerQuestion(null)}
      >
        {current && (
          <DialogForm
            key={current.id}
            {...current}
            onConfirm={answerQuestion}
            onCancel={() => answerQuestion(null)}
          />
        )}
      </Dialog>
    </DialogContext>
  );
}
