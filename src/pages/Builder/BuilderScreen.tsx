import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { ConstructPanel } from '../../Components/Constructing/ConstructPanel';
import { useConstructing } from '../../Components/Constructing/useConstructing';
import { SceneScreen } from '../../Components/Scene/SceneScreen';
import { useUnsavedFigure } from '../../Components/Scene/useUnsavedFigure';
import { flatsIn } from '../../geometry/conditions/mentions';
import type { Condition, Term } from '../../geometry/conditions/types';
import { titleOf } from '../../geometry/solids/registry';
import { builtSolid, solutionOf } from '../../state/built';
import type { Scene } from '../../state/scene';
import { builderAnimation } from '../../tools/builder';
import { withLit } from '../../tools/builder/lit';
import type { ViewerState } from '../../tools/viewer';
import { withoutValues } from '../../tools/viewer/cover';
import { useUnfolding } from '../Viewer/Unfolding/useUnfolding';
import { Alternatives } from './Alternatives';
import { Composer } from './Composer';
import { ConditionList } from './ConditionList';
import { StatingBar } from './StatingBar';
import { useStating } from './useStating';
import { UsualCases } from './UsualCases';
import { ValueCard } from './ValueCard';

interface Props {
  /** It must have `built`. */
  scene: Scene<ViewerState>;
  update(patch: Partial<Scene<ViewerState>>): void;
  /** The solid's name by default. */
  title?: string;
  /** The words of a pasted problem that a condition was read from. */
  sourceOf?(index: number): string | undefined;
  /** Holds the values back, while a condition may be missing. */
  withheld?: boolean;
  /** True while the conditions are just those of a pasted text, so that leaving loses none. */
  isAsGiven?: boolean;
  /** The marks that the user has made, where the others come from a pasted text. */
  ownMarks?: Scene['marks'];
  /** Is lit while no condition is. */
  lit?: Condition | Term;
  /** The head of the panel. */
  children?: ReactNode;
}

/** A figure with its conditions, which are stated and changed here, and the values that they fix. */
export function BuilderScreen({ scene, update, title, sourceOf, withheld, isAsGiven, ownMarks, lit, children }: Props) {
  const { t } = useTranslation();
  const { marks, names, toolState } = scene;
  const built = scene.built!;
  const { conditions } = built;
  const solid = useMemo(() => builtSolid(built, { marks, names }), [built, marks, names]);
  const subject = useMemo(() => (solid.kind.title.length > 0 ? titleOf(solid) : undefined), [solid]);
  const { onSaved } = useUnsavedFigure({ built, marks: ownMarks ?? marks, names }, isAsGiven);

  const stating = useStating({ built, marks, names }, solid, update);
  const { draft, chosen } = stating;
  const shown = chosen === undefined ? lit : conditions[chosen];
  const plain = useMemo(() => {
    const whole = builderAnimation(solid, toolState);
    return withheld ? withoutValues(whole) : whole;
  }, [solid, toolState, withheld]);
  const animation = useMemo(
    () => withLit(plain, solid, draft?.flats ?? (shown ? flatsIn(shown) : [])),
    [plain, solid, draft, shown],
  );

  const constructing = useConstructing({ scene, update, model: solid, animation, withheld });
  const net = useUnfolding(solid, scene, update);
  const unfolding = conditions.some(({ kind }) => kind === 'fold') ? null : net;
  const isClosed = scene.progress === 0 && !toolState.cuts;
  const whileStating = {
    onTap: stating.onTap,
    pinned: <StatingBar stating={stating} withheld={withheld} />,
    // The player gives its room to the choices.
    ...(draft && { animation: { ...animation, motion: undefined }, player: undefined }),
  };

  return (
    <SceneScreen
      title={title ?? t(solid.kind.name)}
      {...{ subject, scene, update, onSaved }}
      {...unfolding?.screen}
      {...constructing.screen}
      {...(!constructing.open && (isClosed || draft || stating.refusal) && whileStating)}
    >
      {draft ? (
        <Composer stating={stating} draft={draft} />
      ) : (
        <>
          {!constructing.open && (
            <>
              {unfolding?.panel}
              {children}
              <ConditionList stating={stating} sourceOf={sourceOf} />
              {!scene.problem && !solutionOf(built).isRigid && <UsualCases stating={stating} />}
              <Alternatives built={built} onChange={(other) => update({ built: other })} />
              {!withheld && <ValueCard solid={solid} />}
            </>
          )}
          <ConstructPanel constructing={constructing} />
          {!constructing.open && unfolding?.entry}
        </>
      )}
    </SceneScreen>
  );
}
