import { useTranslation } from 'react-i18next';
import type { Vector3 } from 'three';

import { Button } from '../../Components/Controls/Button';
import { type Camera, homeCamera, orientationOf } from '../../drawing/camera';
import type { Pose } from '../../figure/types';
import { facingPose } from '../../tools/poses';

/** Cameras that are turned from each other by less than this, in radians, show the same view. */
const SAME_VIEW = 1e-4;

const isSameView = (a: Camera, b: Camera): boolean => orientationOf(a).angleTo(orientationOf(b)) < SAME_VIEW;

interface Props {
  /** Of each picked plane. */
  normals: readonly Vector3[];
  /** A plane is faced from the side that this pose sees. */
  pose: Pose;
  camera: Camera | null;
  onChange(camera: Camera | null): void;
}

/** Faces each picked plane in turn, and then goes back to the usual view. */
export function FacePlaneButton({ normals, pose, camera, onChange }: Props) {
  const { t } = useTranslation();
  const views = normals
    .map((normal) => homeCamera(facingPose(normal, pose)))
    .filter((view, i, all) => i === 0 || !isSameView(view, all[0]));
  if (views.length === 0) return null;
  const next = views.findIndex((view) => camera && isSameView(view, camera)) + 1;
  return (
    <Button
      label={t(`measure.face.${next === 0 ? 'first' : next < views.length ? 'next' : 'back'}`)}
      onPress={() => onChange(views[next] ?? null)}
      testID="face-plane"
    />
  );
}
