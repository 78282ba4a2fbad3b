import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { alternativesOf } from '../../state/built';
import type { Built } from '../../state/scene';
import { colors } from '../../theme/theme';
import { Status } from '../Text/Status';
import { useLater } from './useLater';

/** Says so where a tool's results are of only one of the figures that the conditions allow. */
export function OneOfSeveral({ built }: { built: Built }) {
  const { t } = useTranslation();
  const hasOthers = useLater(useCallback(() => alternativesOf(built).length > 1, [built]));
  return hasOthers ? <Status text={t('builder.oneOfSeveral')} color={colors.quiet} /> : null;
}
