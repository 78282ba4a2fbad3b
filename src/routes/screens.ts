import { type ComponentType } from 'react';
import { lazily } from '../Components/Layout/lazily';
import { PaintedDrawing } from '../Components/SkiaView/FlatPicture';
import { Home } from '../pages/Home/Home';
import type { ProTool } from '../state/scene';
import { toolOfScreen } from './router';
import type { RootParams, ScreenProps } from './types';

export const Paywall = lazily('Paywall', () => import('../pages/Paywall/Paywall'));

type Screen<Name extends keyof RootParams> = ComponentType<ScreenProps<Name>> & { preload?(): Promise<unknown> };

export const SCREENS: { [Name in keyof RootParams]: Screen<Name> } = {
  home: Home,
  views: lazily('Views', () => import('../pages/Views/Views')),
  viewer: lazily('Viewer', () => import('../pages/Viewer/Viewer')),
  newFigure: lazily('NewFigure', () => import('../pages/Builder/NewFigure')),
  paste: lazily('Paste', () => import('../pages/Paste/Paste')),
  classroom: lazily('Classroom', () => import('../pages/Classroom/Classroom')),
  path: lazily('Path', () => import('../pages/Path/Path')),
  measure: lazily('Measure', () => import('../pages/Measure/Measure')),
  nets: lazily('Nets', () => import('../pages/Nets/Nets')),
  quiz: lazily('Quiz', () => import('../pages/Nets/Quiz')),
  problems: lazily('Problems', () => import('../pages/Problems/Problems')),
  problem: lazily('ProblemDetail', () => import('../pages/Problems/ProblemDetail')),
  paywall: Paywall,
  spheres: lazily('Spheres', () => import('../pages/Spheres/Spheres')),
  saved: lazily('SavedScenes', () => import('../pages/SavedScenes/SavedScenes')),
  section: lazily('CrossSection', () => import('../pages/Section/CrossSection')),
  settings: lazily('Settings', () => import('../pages/Settings/Settings')),
};

/** These tools open before their flat pictures have loaded, and are of little use without them. */
const WITH_PICTURES: ProTool[] = ['nets', 'problems'];

/** Fetches the code of all of a tool's screens. */
export function preloadTool(tool: ProTool): Promise<unknown> {
  const screens = Object.entries(SCREENS).flatMap(([name, screen]) => (toolOfScreen(name) === tool ? [screen] : []));
  const parts = WITH_PICTURES.includes(tool) ? [...screens, PaintedDrawing] : screens;
  return Promise.all(parts.map((part) => part.preload?.()));
}
