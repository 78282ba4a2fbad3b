import { createContext, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../Components/Controls/Button';
import { Dialog } from '../Components/Controls/Dialog';
import type { Loss } from '../Components/Layout/unsavedWork';
import { Txt } from '../Components/Text/Txt';

export interface Question {
  /** In words. The first gives the title and the button. */
  losses: Record<keyof Loss, string>[];
  leave(): void;
}

export const AskToLeave = createContext<(question: Question) => void>(() => {});

function QuestionDialog({ losses, leave, onClose }: Question & { onClose(): void }) {
  const { t } = useTranslation();
  const [{ title, go }] = losses;
  function confirm() {
    onClose();
    leave();
  }
  return (
    <Dialog
      visible
      title={title}
      onClose={onClose}
      actions={
        <>
          <Button label={go} onPress={confirm} testID="leave" />
          <Button kind="primary" label={t('pro.leave.stay')} onPress={onClose} testID="stay" />
        </>
      }
    >
      {losses.map(({ text }) => (
        <Txt key={text}>{text}</Txt>
      ))}
    </Dialog>
  );
}

/** The dialog stands outside the stack, since iOS shows none for a screen that is covered by another. */
export function LeaveQuestion({ children }: { children: ReactNode }) {
  const [question, setQuestion] = useState<Question | null>(null);
  return (
    <AskToLeave value={setQuestion}>
      {children}
      {question && <QuestionDialog {...question} onClose={() => setQuestion(null)} />}
    </AskToLeave>
  );
}
