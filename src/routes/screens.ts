import { lazy, type ComponentType } from 'react';
import { Home } from '../pages/Home/Home';
import type { RootParams, ScreenProps } from './types';

/** A page whose code is neither fetched nor evaluated until it is first opened. */
const page = <Name extends string, Props>(name: Name, load: () => Promise<Record<Name, ComponentType<Props>>>) =>
  lazy(async () => ({ default: (await load())[name] }));

export const Paywall = page('Paywall', () => import('../pages/Paywall/Paywall'));

export const SCREENS: { [Name in keyof RootParams]: ComponentType<ScreenProps<Name>> } = {
  home: Home,
  views: page('Views', () => import('../pages/Views/Views')),
  viewer: page('Viewer', () => import('../pages/Viewer/Viewer')),
  classroom: page('Classroom', () => import('../pages/Classroom/Classroom')),
  path: page('Path', () => import('../pages/Path/Path')),
  measure: page('Measure', () => import('../pages/Measure/Measure')),
  nets: page('Nets', () => import('../pages/Nets/Nets')),
  quiz: page('Quiz', () => import('../pages/Nets/Quiz')),
  problems: page('Problems', () => import('../pages/Problems/Problems')),
  problem: page('ProblemDetail', () => import('../pages/Problems/ProblemDetail')),
  paywall: Paywall,
  spheres: page('Spheres', () => import('../pages/Spheres/Spheres')),
  saved: page('SavedScenes', () => import('../pages/SavedScenes/SavedScenes')),
  section: page('CrossSection', () => import('../pages/Section/CrossSection')),
  settings: page('Settings', () => import('../pages/Settings/Settings')),
};
