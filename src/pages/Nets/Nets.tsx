import { Page } from '../../Components/Layout/Page';
import type { PlacedShape } from '../../geometry/nets/shapes';
import type { ScreenProps } from '../../routes/types';
import { foldScene } from '../../tools/nets';
import { Fold } from './Fold';
import { Gallery } from './Gallery';
import { NetsTabs } from './NetsTabs';

/** The gallery of shapes, or with a scene, one shape's fold. */
export function Nets({ route, navigation }: ScreenProps<'nets'>) {
  if (route.params?.scene) return <Fold />;
  const open = (shape: PlacedShape) => navigation.push('nets', { scene: foldScene(shape) });
  return (
    <Page title={<NetsTabs />}>
      <Gallery onOpen={open} />
    </Page>
  );
}
