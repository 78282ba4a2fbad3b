export const colors = {
  paper: '#FCFBF7',
  white: '#FFFFFF',
  /** Keys, fields and pressed rows. */
  tint: '#F1EEE5',
  rule: '#DDD8CB',
  /** The outline of a control. */
  outline: '#8A867C',
  ink: '#1F2328',
  quiet: '#5C5F63',
  /** Whatever is being measured. */
  accent: '#B93A26',
  accentPressed: '#8F2B1B',
  accentWash: '#FBEBE5',
  /** Constructions that lead to it. */
  helper: '#1F5FA6',
  error: '#A61B1B',
  success: '#22663B',
  scrim: '#1F232866',
} as const;

export const space = { xs: 4, s: 8, m: 12, l: 16, xl: 24, xxl: 32 } as const;

export const radius = { control: 6, sheet: 12 } as const;

export const textSize = { caption: 13, body: 16, title: 18, display: 26, math: 18 } as const;

export const fonts = { regular: 'NotoSansSC-Regular', strong: 'NotoSansSC-SemiBold' } as const;

/** The least width and height of anything that can be tapped. */
export const TOUCH = 44;

const RIMS = { base: '#17703F', top: '#7A3FA0' } as const;

/** Colour and width in points of each kind of line in a figure. */
export const tones = {
  edge: { color: colors.ink, width: 1.7 },
  /** Axes, and marks that are not edges. */
  fine: { color: colors.ink, width: 1 },
  /** The hinges of a net: thin and grey-blue, never dashed unless hidden. */
  fold: { color: '#5F7F9E', width: 1 },
  /** Where scissors have been. */
  cut: { color: colors.helper, width: 3 },
  /** The rim of a round base, and the edge of the unrolled side that it meets. */
  baseRim: { color: RIMS.base, width: 2.2 },
  topRim: { color: RIMS.top, width: 2.2 },
  /** An edge that is followed through an unfolding. */
  followed: { color: colors.accent, width: 4 },
  baseRimFollowed: { color: RIMS.base, width: 6 },
  topRimFollowed: { color: RIMS.top, width: 6 },
  /** Characters on the faces of a cube's net. */
  writing: { color: colors.ink, width: 2.4 },
  accent: { color: colors.accent, width: 2.2 },
  accentFine: { color: colors.accent, width: 1.2 },
  helper: { color: colors.helper, width: 1.3 },
  /** The border of a cutting plane. */
  plane: { color: '#8FB0D6', width: 1 },
} as const;

/** Colour and opacity of each kind of surface in a figure. */
export const fills = {
  face: { color: '#E6EEF5', opacity: 1 },
  inside: { color: '#F8F0DA', opacity: 1 },
  lit: { color: '#F7C9B8', opacity: 1 },
  litInside: { color: '#FAD9C4', opacity: 1 },
  pairA: { color: '#F6D58B', opacity: 1 },
  pairB: { color: '#A9D0F0', opacity: 1 },
  pairC: { color: '#B9E0C6', opacity: 1 },
  accentTint: { color: '#FF7A50', opacity: 0.24 },
  followedTint: { color: '#FF7A50', opacity: 0.38 },
  overlapTint: { color: colors.accent, opacity: 0.7 },
  helperTint: { color: colors.helper, opacity: 0.12 },
  planeTint: { color: colors.helper, opacity: 0.07 },
} as const;

/** The classroom's pens. Widths are in points. */
export const pens = {
  colors: { red: '#D92B1F', blue: colors.helper, green: '#1B8544', black: colors.ink },
  widths: { thin: 2, medium: 4, thick: 8 },
} as const;

/** Sizes in a figure, in points. */
export const figureSize = { name: 19, value: 16, dot: 2.6, dash: 6, gap: 4, margin: 30 } as const;

export type Tone = keyof typeof tones;
export type Fill = keyof typeof fills;
