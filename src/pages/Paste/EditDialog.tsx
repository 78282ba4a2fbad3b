import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../Components/Controls/Button';
import { Dialog } from '../../Components/Controls/Dialog';
import { Alert } from '../../Components/Text/Status';
import type { NoFigure } from '../../tools/paste/subject';
import { ProblemEditor } from './ProblemEditor';

interface Props {
  text: string;
  onDraw(text: string): NoFigure | undefined;
  onClose(): void;
}

export function EditDialog({ text, onDraw, onClose }: Props) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState(text);
  const [undecided, setUndecided] = useState(false);
  return (
    <Dialog
      visible
      title={t('paste.edit')}
      // A stray tap beside the dialog must not throw typing away.
      onClose={() => (typed === text ? onClose() : setUndecided(true))}
      actions={<Button kind="quiet" label={t('common.cancel')} onPress={onClose} />}
    >
      <ProblemEditor text={typed} onChange={setTyped} action={t('paste.redraw')} onDraw={onDraw} />
      {undecided && <Alert text={t('paste.undecided')} />}
    </Dialog>
  );
}
