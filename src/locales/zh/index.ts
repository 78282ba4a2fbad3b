import { builder } from './builder';
import { classroom } from './classroom';
import { common } from './common';
import { conditions } from './conditions';
import { construct } from './construct';
import { figure } from './figure';
import { formulas } from './formulas';
import { home } from './home';
import { measure } from './measure';
import { nets } from './nets';
import { paste } from './paste';
import { path } from './path';
import { picking } from './picking';
import { privacy } from './privacy';
import { pro } from './pro';
import { problems } from './problems';
import { reading } from './reading';
import { scenes } from './scenes';
import { section } from './section';
import { settings } from './settings';
import { sizes } from './sizes';
import { solids } from './solids';
import { spheres } from './spheres';
import { stacks } from './stacks';
import { unfolding } from './unfolding';
import { viewer } from './viewer';
import { views } from './views';

/** The string table. */
export const zh = {
  builder,
  classroom,
  common,
  conditions,
  construct,
  figure,
  formulas,
  home,
  measure,
  nets,
  paste,
  path,
  picking,
  privacy,
  pro,
  problems,
  reading,
  scenes,
  section,
  settings,
  sizes,
  solids,
  spheres,
  stacks,
  unfolding,
  viewer,
  views,
};
