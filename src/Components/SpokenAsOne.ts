import { createContext } from 'react';

/** True inside a control or row that a screen reader says as a whole. TalkBack would otherwise stop at each formula in it. */
export const SpokenAsOne = createContext(false);
