import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../Components/Controls/Button';
import { Dialog } from '../../Components/Controls/Dialog';
import { TextField } from '../../Components/Controls/TextField';
import { Note } from '../../Components/Layout/Note';
import { Alert } from '../../Components/Text/Status';
import { NAME_LIMIT, nameFault, nameLength } from '../../state/stored/sceneTables';

interface Props {
  name: string;
  onRename(name: string): void;
  onClose(): void;
}

export function RenameDialog({ name, onRename, onClose }: Props) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState(name);
  const [undecided, setUndecided] = useState(false);
  const wanted = typed.trim();
  const fault = nameFault(wanted);
  const submit = () => fault === null && onRename(wanted);
  return (
    <Dialog
      visible
      title={t('scenes.rename')}
      // A stray tap beside the dialog must not throw typing away.
      onClose={() => (typed === name ? onClose() : setUndecided(true))}
      actions={
        <>
          <Button kind="quiet" label={t('common.cancel')} onPress={onClose} />
          <Button kind="primary" label={t('scenes.confirm')} disabled={fault !== null} onPress={submit} />
        </>
      }
    >
      <Note>{t('scenes.nameLength', { length: nameLength(wanted), limit: NAME_LIMIT })}</Note>
      {/* No maxLength: it counts UTF-16 units, and cuts off pinyin that is still being composed. */}
      <TextField
        aria-label={t('scenes.name')}
        testID="scene-name"
        defaultValue={name}
        onChangeText={setTyped}
        onSubmitEditing={submit}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
      />
      {fault && <Alert text={t(`scenes.nameFault.${fault}`, { limit: NAME_LIMIT })} />}
      {undecided && !fault && <Alert text={t('scenes.undecided')} />}
    </Dialog>
  );
}
