import { Color, NoColorSpace } from 'three';

const parsed = new Map<string, Color>();

/** A theme colour's channels in 0..1, as written: figures blend in sRGB, as Skia does. */
export function channelsOf(hex: string): Color {
  let color = parsed.get(hex);
  if (!color) parsed.set(hex, (color = new Color().setStyle(hex, NoColorSpace)));
  return color;
}
