import './device/expo';
import { disk, faults, launchIndex } from './device/phone';
import { settle, texts } from './driver';

const launches = [];

/**
 * One life of the app, from a cold start on Home until it is killed. A journey's launches run in order, each in a new
 * process, on the disk that the last one left.
 */
export const launch = (title, steps) => void launches.push({ title, steps });

/** Called once the app's bytecode has been evaluated. The runner reads the last line printed. */
globalThis.walk = () => {
  const { title, steps } = launches[launchIndex];
  globalThis.HermesInternal.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_id, error) => faults.push(`A promise was left rejected: ${error?.stack ?? error}`),
  });
  let fault;
  try {
    globalThis.RN$AppRegistry.runApplication('main', { rootTag: 1, initialProps: {}, fabric: true });
    settle();
    steps();
    settle();
    if (globalThis.__glErrors() > 0) throw new Error('GL reported an error.');
  } catch (error) {
    fault = `${title}: ${error.message}\nOn screen: ${texts().join(' | ')}`;
  }
  globalThis.print(JSON.stringify({ fault, disk, more: launchIndex + 1 < launches.length }));
};
