import { StackActions, useNavigation, useNavigationState } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { withoutPicked } from '../../geometry/model/marking';
import { picksOf, type Scene } from '../../state/scene';
import { Button } from '../Controls/Button';
import { useSceneRoute } from './useSceneRoute';

/** Leads from a tool's saved scene to the page of its conditions or its problem, which going back does not reach. */
export function ConditionsButton({ scene }: { scene: Scene }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const own = useSceneRoute().key;
  const isBelow = useNavigationState(({ routes }) => routes.some(({ name, key }) => name === 'viewer' && key !== own));
  if (isBelow) return null;

  function open() {
    const marking = withoutPicked(scene, picksOf(scene));
    const figure: Scene = { ...scene, ...marking, camera: null, progress: 0, tool: 'viewer', toolState: null };
    navigation.dispatch(StackActions.push('viewer', { scene: figure }));
  }

  return <Button label={t(scene.problem ? 'paste.open' : 'builder.open')} onPress={open} testID="open-conditions" />;
}
