import { lazily } from '../../Components/lazily';
import type { ScreenProps } from '../../routes/types';
import { SolidViewer } from './SolidViewer';

/** It can show any tool's scene, so it brings every tool's geometry with it. */
const LockedScene = lazily('LockedScene', () => import('./LockedScene'));

export const Viewer = ({ route: { params } }: ScreenProps<'viewer'>) =>
  params?.readOnly && params.scene ? <LockedScene tool={params.scene.tool} /> : <SolidViewer />;
