import { useTranslation } from 'react-i18next';
import { Button } from '../../Components/Button';
import { Page } from '../../Components/Page';
import type { PlacedShape } from '../../geometry/nets/shapes';
import type { ScreenProps } from '../../routes/types';
import { foldScene } from '../../state/tools/nets';
import { Fold } from './Fold';
import { Gallery } from './Gallery';

/** The gallery of shapes, or with a scene, one shape's fold. */
export function Nets({ route, navigation }: ScreenProps<'nets'>) {
  const { t } = useTranslation();
  if (route.params?.scene) return <Fold />;
  const open = (shape: PlacedShape) => navigation.push('nets', { scene: foldScene(shape) });
  return (
    <Page
      title={t('nets.title')}
      actions={
        <Button kind="quiet" label={t('nets.quiz')} onPress={() => navigation.push('quiz')} testID="open-quiz" />
      }
    >
      <Gallery onOpen={open} />
    </Page>
  );
}
