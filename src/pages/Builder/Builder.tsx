import { useScene } from '../../Components/Scene/useScene';
import { builderTool } from '../../tools/builder';
import { BuilderScreen } from './BuilderScreen';

export function Builder() {
  const [scene, update] = useScene(builderTool);
  return <BuilderScreen scene={scene} update={update} />;
}
