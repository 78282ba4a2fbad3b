import { memo } from 'react';
import { Platform, Text, type TextProps, type TextStyle } from 'react-native';
import { colors, fonts, textSize } from '../../theme/theme';
import { useTextScale } from './ScaleProvider';

export const VARIANTS = {
  caption: { size: textSize.caption, font: fonts.regular },
  body: { size: textSize.body, font: fonts.regular },
  strong: { size: textSize.body, font: fonts.strong },
  title: { size: textSize.title, font: fonts.strong },
  display: { size: textSize.display, font: fonts.strong },
};

export const LINE_HEIGHT = 1.5;

/** The system's font. A phone's always has Chinese, but a computer's may not, and then the app's own steps in. */
export const systemFont = (fallback: string = fonts.regular) => Platform.select({ web: `System, ${fallback}` });

export type Variant = keyof typeof VARIANTS;

export interface TxtProps extends TextProps {
  variant?: Variant;
  color?: string;
  /** Text that the user or a store wrote is set in the system's font, which has every character. */
  userText?: boolean;
}

export const Txt = memo(function Txt({ variant = 'body', color = colors.ink, userText, style, ...rest }: TxtProps) {
  const { size, font } = VARIANTS[variant];
  const fontSize = size * useTextScale();
  const face: TextStyle = userText
    ? { fontFamily: systemFont(font), fontWeight: font === fonts.strong ? '600' : '400' }
    : { fontFamily: font };
  const metrics = { fontSize, lineHeight: fontSize * LINE_HEIGHT, includeFontPadding: false };
  // The system's text size is applied above. Android's own scaling is not linear, and would part words from notation.
  return <Text allowFontScaling={false} style={[face, metrics, { color }, style]} {...rest} />;
});
