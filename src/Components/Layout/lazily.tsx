import { lazy, type ComponentType } from 'react';

/** A component's code could not be fetched. */
export class NotLoaded extends Error {}

const resets = new Set<() => void>();

/** React keeps a failed load for good. After this, each one that failed is tried again when it is next rendered. */
export function forgetFailedLoads(): void {
  resets.forEach((reset) => reset());
  resets.clear();
}

/** A module's named component, whose code is neither fetched nor evaluated until it is first rendered or preloaded. */
export function lazily<Name extends string, Props extends object>(
  name: Name,
  load: () => Promise<Record<Name, ComponentType<Props>>>,
) {
  let Component: ComponentType<Props> = lazy(preload);

  async function preload() {
    try {
      Component = (await load())[name];
      return { default: Component };
    } catch (cause) {
      resets.add(reset);
      throw new NotLoaded(`Could not load ${name}`, { cause });
    }
  }
  function reset() {
    Component = lazy(preload);
  }
  const Lazy = (props: Props) => <Component {...props} />;
  return Object.assign(Lazy, { preload });
}
