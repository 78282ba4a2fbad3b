import { lazy, type ComponentType } from 'react';

/** A module's named component, whose code is neither fetched nor evaluated until it is first rendered. */
export const lazily = <Name extends string, Props>(
  name: Name,
  load: () => Promise<Record<Name, ComponentType<Props>>>,
) => lazy(async () => ({ default: (await load())[name] }));
