import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { pointNamed } from '../../geometry/model/constructing';
import type { Model, ModelPoint } from '../../geometry/model/types';
import { points } from '../../notation/expr';
import { phrase } from '../../notation/phrase';
import { readLetter } from '../../reading/readLetter';
import { colors } from '../../theme/theme';
import { Button } from '../Controls/Button';
import { Dialog } from '../Controls/Dialog';
import { TextField } from '../Controls/TextField';
import { Sentence } from '../Notation/Sentence';
import { usePlainPhrase } from '../Notation/usePlainPhrase';
import { Alert } from '../Text/Status';

interface Props {
  model: Model;
  point: ModelPoint;
  onRename(name: string): void;
  onClose(): void;
}

export function LetterDialog({ model, point, onRename, onClose }: Props) {
  const { t } = useTranslation();
  const plain = usePlainPhrase();
  const [typed, setTyped] = useState('');
  const letter = readLetter(typed);
  const swaps = letter !== null && letter !== point.name && pointNamed(model, letter) !== undefined;
  const label = phrase('construct.letter', { point: points(point.name) });
  const submit = () => letter !== null && onRename(letter);
  return (
    <Dialog
      visible
      title={t('construct.renameTitle')}
      onClose={onClose}
      actions={
        <Button
          kind="primary"
          label={t('construct.confirm')}
          disabled={!letter}
          onPress={submit}
          testID="letter-done"
        />
      }
    >
      <Sentence phrase={label} color={colors.quiet} />
      <TextField
        aria-label={plain(label)}
        onChangeText={setTyped}
        onSubmitEditing={submit}
        autoFocus
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
        testID="letter"
      />
      {typed !== '' && !letter && <Alert text={t('construct.letterFault')} />}
      {swaps && <Sentence phrase={phrase('construct.swaps', { point: points(letter) })} />}
    </Dialog>
  );
}
