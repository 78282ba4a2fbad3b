import { type ComponentType } from 'react';
import { lazily } from '../Components/Layout/lazily';
import { Home } from '../pages/Home/Home';
import type { RootParams, ScreenProps } from './types';

export const Paywall = lazily('Paywall', () => import('../pages/Paywall/Paywall'));

export const SCREENS: { [Name in keyof RootParams]: ComponentType<ScreenProps<Name>> } = {
  home: Home,
  views: lazily('Views', () => import('../pages/Views/Views')),
  viewer: lazily('Viewer', () => import('../pages/Viewer/Viewer')),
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
