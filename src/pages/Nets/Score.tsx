import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../Components/Controls/Button';
import { Dialog } from '../../Components/Controls/Dialog';
import { Note } from '../../Components/Layout/Note';
import { Txt } from '../../Components/Text/Txt';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { quizScoreOf, resetQuizScore } from '../../state/practice';
import { TOUCH } from '../../theme/theme';

/** The quiz's score, and the way to start it again from nothing. */
export function Score() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const score = useAppSelector(quizScoreOf);
  const [asking, setAsking] = useState(false);
  const close = () => setAsking(false);

  function reset() {
    close();
    void dispatch(resetQuizScore());
  }

  return (
    <View style={styles.row}>
      <Note testID="score">{t('nets.score', { ...score })}</Note>
      {score.answered > 0 && (
        <Button kind="quiet" label={t('nets.reset')} onPress={() => setAsking(true)} testID="reset-score" />
      )}
      <Dialog
        visible={asking}
        title={t('nets.reset')}
        onClose={close}
        actions={
          <>
            <Button label={t('common.cancel')} onPress={close} />
            <Button kind="primary" label={t('nets.confirmReset')} onPress={reset} testID="confirm-reset" />
          </>
        }
      >
        <Txt>{t('nets.resetQuestion', { ...score })}</Txt>
      </Dialog>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: TOUCH,
  },
});
