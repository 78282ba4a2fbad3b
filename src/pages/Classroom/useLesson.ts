import { useMemo } from 'react';

import { useSolid } from '../../Components/Scene/useScene';
import type { Scene } from '../../state/scene';
import { classroomTool, type ClassroomState } from '../../tools';
import { type Lesson, partsIn, taught } from '../../tools/classroom/lesson';
import { problemReport } from '../../tools/paste/problemReport';
import { presentWhole } from '../../tools/types';

const UNOPENED: Lesson = { open: false, revealed: 0 };

/** What a classroom's scene shows, as far as its lesson has gone. `whole` holds nothing back. */
export function useLesson(scene: Scene<ClassroomState>, update: (patch: Partial<Scene<ClassroomState>>) => void) {
  const solid = useSolid(scene);
  const { toolState, problem, built, names } = scene;
  const { presentation, whole } = useMemo(() => {
    const own = classroomTool.present(solid, { ...toolState, lesson: undefined });
    const ofTool = presentWhole(classroomTool, solid, toolState);
    const pasted = toolState.from === 'viewer' && problemReport({ problem, built, names });
    const all = { ...ofTool, report: pasted || ofTool.report };
    return { presentation: taught(own, all, toolState.lesson), whole: all };
  }, [solid, toolState, problem, built, names]);
  const lesson = toolState.lesson ?? UNOPENED;
  const total = partsIn(whole.report);
  return {
    solid,
    presentation,
    whole,
    open: lesson.open,
    total,
    // New sizes can shorten a report.
    revealed: Math.min(lesson.revealed, total),
    change: (patch: Partial<Lesson>) => update({ toolState: { ...toolState, lesson: { ...lesson, ...patch } } }),
  };
}
