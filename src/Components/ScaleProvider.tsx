import { createContext, useContext, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

/** Beyond twice its size, text would leave no room for the figure. */
const LARGEST_TEXT = 2;

const ExportScale = createContext<number | null>(null);

/** Lays text, notation and reports out at an export's scale, whatever the system's text size. */
export const ScaleProvider = ({ scale, children }: { scale: number; children: ReactNode }) => (
  <ExportScale value={scale}>{children}</ExportScale>
);

/** The factor for spaces and rules: 1 except in an export. */
export const useLayoutScale = (): number => useContext(ExportScale) ?? 1;

/** The factor for words and notation alike. */
export function useTextScale(): number {
  const { fontScale } = useWindowDimensions();
  return useContext(ExportScale) ?? Math.min(fontScale, LARGEST_TEXT);
}
