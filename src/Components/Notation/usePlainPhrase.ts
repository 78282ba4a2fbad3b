import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import type { Phrase } from '../../notation/phrase';
import { plainRuns } from './flow';
import { phraseRuns } from './phraseRuns';
import { useFigureStyle } from './useFigureStyle';

/** Turns a phrase into one line of text, for accessibility labels. */
export function usePlainPhrase(): (phrase: Phrase) => string {
  const { t } = useTranslation();
  const { labelStyle } = useFigureStyle();
  return useCallback((phrase) => plainRuns(phraseRuns(phrase, t), labelStyle), [t, labelStyle]);
}
