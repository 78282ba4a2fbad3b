import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';
import { Button } from '../../Components/Controls/Button';
import { Dialog } from '../../Components/Controls/Dialog';
import { Alert } from '../../Components/Text/Status';
import { systemFont, Txt } from '../../Components/Text/Txt';
import { NAME_LIMIT, nameFault, nameLength } from '../../state/stored/sceneTables';
import { colors, radius, space, textSize, TOUCH } from '../../theme/theme';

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
      <Txt variant="caption" color={colors.quiet}>
        {t('scenes.nameLength', { length: nameLength(wanted), limit: NAME_LIMIT })}
      </Txt>
      {/* No maxLength: it counts UTF-16 units, and cuts off pinyin that is still being composed. */}
      <TextInput
        aria-label={t('scenes.name')}
        testID="scene-name"
        defaultValue={name}
        onChangeText={setTyped}
        onSubmitEditing={submit}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        style={styles.field}
      />
      {fault && <Alert text={t(`scenes.nameFault.${fault}`, { limit: NAME_LIMIT })} />}
      {undecided && !fault && <Alert text={t('scenes.undecided')} />}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  field: {
    minHeight: TOUCH,
    paddingHorizontal: space.m,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.control,
    backgroundColor: colors.white,
    color: colors.ink,
    fontFamily: systemFont(),
    fontSize: textSize.body,
  },
});
