import { useTranslation } from 'react-i18next';

import { Button } from '../../../Components/Controls/Button';
import { WrapRow } from '../../../Components/Layout/WrapRow';
import type { Cutting } from './useCutting';

export function CutButtons({ cutting: { own, start, undo, shuffle, leave } }: { cutting: Cutting }) {
  const { t } = useTranslation();
  return (
    <WrapRow>
      {own && !own.lie ? (
        <Button label={t('unfolding.cutting.undo')} disabled={own.cuts.length === 0} onPress={undo} testID="cut-undo" />
      ) : (
        <Button
          label={t(own ? 'unfolding.cutting.again' : 'unfolding.cutting.enter')}
          onPress={start}
          testID="cut-own"
        />
      )}
      <Button label={t('unfolding.cutting.other')} onPress={shuffle} testID="cut-random" />
      {own && <Button kind="quiet" label={t('unfolding.cutting.leave')} onPress={leave} testID="cut-default" />}
    </WrapRow>
  );
}
