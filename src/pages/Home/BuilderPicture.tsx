import Svg, { Path } from 'react-native-svg';
import { colors, fills } from '../../theme/theme';

/** The tile of figures from conditions: a pyramid with one edge marked as upright. */
export const BuilderPicture = () => (
  <Svg width="100%" height="100%" viewBox="0 0 100 100" fill="none" strokeWidth={1.3} strokeLinejoin="round">
    <Path d="M34 12L12 86H58L90 66ZM34 12L58 86" fill={fills.face.color} stroke={colors.ink} />
    <Path d="M12 86L34 66H90" stroke={colors.ink} strokeDasharray="4 3" />
    <Path d="M34 12V66" stroke={colors.accent} strokeDasharray="4 3" />
    <Path d="M34 59H41V66" stroke={colors.accent} />
  </Svg>
);
