import { useTranslation } from 'react-i18next';

import { Page } from '../../Components/Layout/Page';
import { Txt } from '../../Components/Text/Txt';
import type { Condition } from '../../geometry/conditions/types';
import type { ScreenProps } from '../../routes/types';
import { build } from '../../state/built';
import { colors } from '../../theme/theme';
import { StartChoice } from './StartChoice';

/** The first step of a figure from conditions: which solid the problem is about. */
export function NewFigure({ navigation }: ScreenProps<'newFigure'>) {
  const { t } = useTranslation();

  function open(conditions: Condition[]) {
    const built = build(conditions);
    if (!built.ok) throw new RangeError(`No figure begins as ${JSON.stringify(conditions)}`);
    navigation.navigate('viewer', { start: { built: built.value } });
  }

  return (
    <Page title={t('builder.title')}>
      <Txt color={colors.quiet}>{t('builder.about')}</Txt>
      <StartChoice onChoose={open} />
    </Page>
  );
}
