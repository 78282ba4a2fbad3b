import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../Components/Controls/Button';
import { Dialog } from '../../Components/Controls/Dialog';
import type { Board } from '../../Components/Ink/Board';
import { Txt } from '../../Components/Text/Txt';

/** Asks before the page closes on changes to the strokes that are not saved. */
export function LeaveGuard({ board }: { board: Board }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unsaved = useSyncExternalStore(board.subscribe, () => board.hasUnsavedChanges);
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(unsaved, ({ data }) => setLeaving(data.action));

  const stay = () => setLeaving(null);
  function leave() {
    setLeaving(null);
    if (leaving) navigation.dispatch(leaving);
  }
  return (
    <Dialog
      visible={leaving !== null}
      title={t('classroom.leave.title')}
      onClose={stay}
      actions={
        <>
          <Button label={t('classroom.leave.go')} onPress={leave} />
          <Button kind="primary" label={t('classroom.leave.stay')} onPress={stay} />
        </>
      }
    >
      <Txt>{t('classroom.leave.text')}</Txt>
    </Dialog>
  );
}
