import { lazily } from '../../Components/Layout/lazily';
import type { ScreenProps } from '../../routes/types';
import { SolidViewer } from './SolidViewer';

/** These can show any tool's scene, so they bring every tool's geometry with them. The second also brings Skia. */
const LockedScene = lazily('LockedScene', () => import('./LockedScene'));
const LockedBoard = lazily('LockedBoard', () => import('./LockedBoard'));

export function Viewer({ route: { params } }: ScreenProps<'viewer'>) {
  const tool = params?.readOnly ? params.scene?.tool : undefined;
  if (!tool || tool === 'viewer') return <SolidViewer />;
  return tool === 'classroom' ? <LockedBoard /> : <LockedScene tool={tool} />;
}
