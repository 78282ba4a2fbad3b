import { useRoute, type RouteProp } from '@react-navigation/native';
import type { SceneParams } from '../../state/scene';

/** The route of a screen that shows a scene. */
export const useSceneRoute = () => useRoute<RouteProp<Record<string, SceneParams | undefined>>>();
