import { POLYFILLS, SUPPLIED } from '../../../scripts/lib/reviewedGlobals';
import { check, press, seeSkiaDraw } from '../driver';
import { launch } from '../launch';

launch('each global that the review takes to be supplied is there', () => {
  press('solid-cube');
  seeSkiaDraw(() => press('save-scene'));
  const missing = [...SUPPLIED, ...Object.keys(POLYFILLS)].filter((name) => globalThis[name] === undefined);
  check(missing.length === 0, `these exist: ${missing.join(', ')}`);
});
