import { lazily } from '../../Components/Layout/lazily';
import type { ScreenProps } from '../../routes/types';
import { SolidViewer } from './SolidViewer';

/** These can show any tool's scene, so they bring every tool's geometry with them. The second also brings Skia. */
const LockedScene = lazily('LockedScene', () => import('./LockedScene'));
const LockedBoard = lazily('LockedBoard', () => import('./LockedBoard'));

const ProblemFigure = lazily('ProblemFigure', () => import('../Paste/ProblemFigure'));
const Builder = lazily('Builder', () => import('../Builder/Builder'));

export function Viewer({ route: { params } }: ScreenProps<'viewer'>) {
  const tool = params?.readOnly ? params.scene?.tool : undefined;
  if (tool && tool !== 'viewer') return tool === 'classroom' ? <LockedBoard /> : <LockedScene tool={tool} />;
  const { built, problem } = params?.scene ?? params?.start ?? {};
  if (!built) return <SolidViewer />;
  return problem ? <ProblemFigure /> : <Builder />;
}
