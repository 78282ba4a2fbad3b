import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ProTool, SceneParams, Tool } from '../state/scene';

/** A scene's route is named as its tool. */
export type RootParams = Record<Tool, SceneParams | undefined> & {
  home: undefined;
  newFigure: undefined;
  paste: undefined;
  saved: undefined;
  settings: undefined;
  /** `wanted` is the tool of the read-only scene below, to which a purchase goes back. */
  paywall: { wanted: ProTool } | undefined;
  quiz: undefined;
  problem: { problemId: number };
};

export type ScreenProps<Name extends keyof RootParams> = NativeStackScreenProps<RootParams, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootParams {}
  }
}
