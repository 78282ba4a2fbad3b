import { useMemo } from 'react';
import { solidOf } from '../../geometry/solids/params';
import type { Solid } from '../../geometry/solids/registry';
import type { Scene } from '../../state/scene';

export const useSolid = ({ solidType, params }: Pick<Scene, 'solidType' | 'params'>): Solid =>
  useMemo(() => solidOf(solidType, params), [solidType, params]);
