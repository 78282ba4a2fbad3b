import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../Components/Controls/Button';
import { Toggle } from '../../Components/Controls/Toggle';
import { Page } from '../../Components/Layout/Page';
import { WrapRow } from '../../Components/Layout/WrapRow';
import { foldsToCube } from '../../geometry/nets/folding';
import { drawFace } from '../../geometry/nets/quiz';
import { cellsOf, type PlacedShape } from '../../geometry/nets/shapes';
import type { ScreenProps } from '../../routes/types';
import { foldScene, type FoldState } from '../../tools/nets';
import { Fold } from './Fold';
import { Gallery } from './Gallery';
import { NetsTabs } from './NetsTabs';

/** The gallery has told that a net folds, so a net asks for an opposite face. */
const asQuestion = (shape: PlacedShape): FoldState => ({
  ...shape,
  unanswered: true,
  asked: foldsToCube(cellsOf(shape)) ? drawFace(Math.random).asked : undefined,
});

/** The gallery of shapes, or with a scene, one shape's fold. */
export function Nets({ route, navigation }: ScreenProps<'nets'>) {
  const { t } = useTranslation();
  const [guessFirst, setGuessFirst] = useState(false);
  const open = useCallback((state: FoldState) => navigation.push('nets', { scene: foldScene(state) }), [navigation]);
  const openShape = useCallback(
    (shape: PlacedShape) => open(guessFirst ? asQuestion(shape) : shape),
    [open, guessFirst],
  );
  if (route.params?.scene) return <Fold />;
  return (
    <Page title={<NetsTabs />}>
      <WrapRow arrange="spread">
        <Button
          icon="plus"
          label={t('nets.own')}
          onPress={() => open({ cells: [], unanswered: true })}
          testID="own-net"
        />
        <Toggle label={t('nets.guessFirst')} value={guessFirst} onChange={setGuessFirst} testID="guess-first" />
      </WrapRow>
      <Gallery onOpen={openShape} />
    </Page>
  );
}
