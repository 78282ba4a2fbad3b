import { useTranslation } from 'react-i18next';
import { Button } from '../../Components/Controls/Button';
import { Dialog } from '../../Components/Controls/Dialog';
import { Txt } from '../../Components/Text/Txt';

interface Props {
  question: string;
  onDelete(): void;
  onClose(): void;
}

export function DeleteDialog({ question, onDelete, onClose }: Props) {
  const { t } = useTranslation();
  return (
    <Dialog
      visible
      title={t('scenes.deleteTitle')}
      onClose={onClose}
      actions={
        <>
          <Button kind="quiet" label={t('common.cancel')} onPress={onClose} />
          <Button kind="primary" label={t('scenes.delete')} onPress={onDelete} />
        </>
      }
    >
      <Txt userText>{question}</Txt>
    </Dialog>
  );
}
