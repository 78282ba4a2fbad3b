import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MathText } from '../../Components/Notation/MathText';
import { useFigureStyle } from '../../Components/Notation/useFigureStyle';
import { usePlainPhrase } from '../../Components/Notation/usePlainPhrase';
import { FlatPicture } from '../../Components/SkiaView/FlatPicture';
import { useTextScale } from '../../Components/Text/ScaleProvider';
import { Txt } from '../../Components/Text/Txt';
import { names } from '../../geometry/construction/wording';
import { rootForms } from '../../geometry/paths/boxPath';
import type { BoxRoute } from '../../geometry/paths/boxRoutes';
import { phrase } from '../../notation/phrase';
import { plainText } from '../../notation/plainText';
import { equalities } from '../../notation/quantity';
import { colors, radius, space, textSize } from '../../theme/theme';
import { drawRoutes } from './drawRoutes';

/** With larger text than this, each unfolding gets a row of its own. */
const LARGEST_IN_A_ROW = 1.4;
const BORDER = 1;

/** The three unfoldings side by side on one scale, with every shortest one marked. */
export const RouteCards = memo(function RouteCards({ routes }: { routes: readonly BoxRoute[] }) {
  const { t } = useTranslation();
  const plain = usePlainPhrase();
  const style = useFigureStyle();
  const [rowWidth, setRowWidth] = useState(0);
  const columns = useTextScale() > LARGEST_IN_A_ROW ? 1 : routes.length;
  const width = Math.floor((rowWidth - space.xs * (columns - 1)) / columns);
  const drawings = width > 0 ? drawRoutes(routes, width - 2 * BORDER, style) : [];

  return (
    <View style={styles.row} onLayout={({ nativeEvent }) => setRowWidth(nativeEvent.layout.width)}>
      {drawings.map((drawing, i) => {
        const { lower, upper, square, shortest } = routes[i];
        const length = equalities(...rootForms(square));
        const name = plain(phrase('path.unfolding', { edge: names(lower[1], upper[1]) }));
        const color = shortest ? colors.accent : colors.ink;
        return (
          <View
            key={i}
            accessible
            role="group"
            aria-label={[name, plainText(length), ...(shortest ? [t('path.shortest')] : [])].join(' ')}
            style={[styles.card, { width }, shortest && styles.shortest]}
            testID="route"
          >
            <FlatPicture drawing={drawing} />
            <MathText expr={length} size={textSize.body} color={color} />
            {shortest && (
              <Txt variant="caption" color={color}>
                {t('path.shortest')}
              </Txt>
            )}
          </View>
        );
      })}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  card: {
    alignItems: 'center',
    paddingBottom: space.xs,
    borderWidth: BORDER,
    borderColor: colors.rule,
    borderRadius: radius.control,
  },
  shortest: { borderColor: colors.accent, backgroundColor: colors.accentWash },
});
