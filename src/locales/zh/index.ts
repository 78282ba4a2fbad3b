import { classroom } from './classroom';
import { common } from './common';
import { figure } from './figure';
import { formulas } from './formulas';
import { home } from './home';
import { measure } from './measure';
import { nets } from './nets';
import { path } from './path';
import { picking } from './picking';
import { privacy } from './privacy';
import { pro } from './pro';
import { problems } from './problems';
import { scenes } from './scenes';
import { section } from './section';
import { settings } from './settings';
import { sizes } from './sizes';
import { solids } from './solids';
import { spheres } from './spheres';
import { unfolding } from './unfolding';
import { viewer } from './viewer';
import { views } from './views';

/** The string table. */
export const zh = {
  classroom,
  common,
  figure,
  formulas,
  home,
  measure,
  nets,
  path,
  picking,
  privacy,
  pro,
  problems,
  scenes,
  section,
  settings,
  sizes,
  solids,
  spheres,
  unfolding,
  viewer,
  views,
};
