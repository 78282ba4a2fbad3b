import { createContext, useContext, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

/** Beyond twice its size, text would leave no room for the figure. */
const LARGEST_TEXT = 2;
/** Bars stay on screen all the time, so they grow less, as the system's own do. */
const LARGEST_BAR_TEXT = 1.3;

const ExportScale = createContext<number | null>(null);
const LargestText = createContext(LARGEST_TEXT);

/** Wraps a bar, whose text follows the system's size only so far. */
export const BarText = ({ children }: { children: ReactNode }) => (
  <LargestText value={LARGEST_BAR_TEXT}>{children}</LargestText>
);

/** Lays text, notation and reports out at an export's scale, whatever the system's text size. */
export const ScaleProvider = ({ scale, children }: { scale: number; children: ReactNode }) => (
  <ExportScale value={scale}>{children}</ExportScale>
);

/** The factor for spaces and rules: 1 except in an export. */
export const useLayoutScale = (): number => useContext(ExportScale) ?? 1;

/** The factor for words and notation alike. */
export function useTextScale(): number {
  const { fontScale } = useWindowDimensions();
  const largest = useContext(LargestText);
  return useContext(ExportScale) ?? Math.min(fontScale, largest);
}
