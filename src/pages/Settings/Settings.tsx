import { useTranslation } from 'react-i18next';
import { Button } from '../../Components/Controls/Button';
import { Choice } from '../../Components/Controls/Choice';
import { ListRow } from '../../Components/Controls/ListRow';
import { Note } from '../../Components/Layout/Note';
import { Page } from '../../Components/Layout/Page';
import { TitledGroup } from '../../Components/Layout/TitledGroup';
import { WrapRow } from '../../Components/Layout/WrapRow';
import { MathText } from '../../Components/Notation/MathText';
import { useFigureStyle } from '../../Components/Notation/useFigureStyle';
import { useStoreRequest } from '../../Components/Purchase/useStoreRequest';
import { Alert } from '../../Components/Text/Status';
import { math } from '../../notation/math';
import type { ScreenProps } from '../../routes/types';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { hasPro } from '../../state/purchases';
import { changeSettings } from '../../state/settings';
import { HIDDEN_STYLES, LABEL_STYLES } from '../../state/stored/tables';
import { PrivacyPolicy } from './PrivacyPolicy';

const EXAMPLE = math`ABCD-A_1B_1C_1D_1`;

export function Settings({ navigation }: ScreenProps<'settings'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { labelStyle, hiddenStyle } = useFigureStyle();
  const owned = useAppSelector(hasPro);
  const { ask, running, note } = useStoreRequest();
  return (
    <Page title={t('settings.title')}>
      <TitledGroup title={t('settings.labelStyle')}>
        <Choice
          label={t('settings.labelStyle')}
          options={LABEL_STYLES.map((value) => ({ value, label: t(`settings.labels.${value}`) }))}
          value={labelStyle}
          onChange={(value) => dispatch(changeSettings({ labelStyle: value }))}
        />
        <WrapRow arrange="centred">
          <Note>{t('settings.labelExample')}</Note>
          <MathText expr={EXAMPLE} />
        </WrapRow>
      </TitledGroup>
      <TitledGroup title={t('settings.hiddenStyle')}>
        <Choice
          label={t('settings.hiddenStyle')}
          options={HIDDEN_STYLES.map((value) => ({ value, label: t(`settings.hidden.${value}`) }))}
          value={hiddenStyle}
          onChange={(value) => dispatch(changeSettings({ hiddenStyle: value }))}
        />
      </TitledGroup>
      <TitledGroup title={t('pro.title')}>
        <ListRow title={t(owned ? 'pro.owned' : 'pro.notOwned')} onPress={() => navigation.navigate('paywall')} />
        <Button label={t('pro.restore')} busy={running !== null} onPress={() => ask('restore')} />
        {note && <Alert text={note} />}
      </TitledGroup>
      <PrivacyPolicy />
    </Page>
  );
}
