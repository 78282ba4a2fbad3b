import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MathText } from '../../Components/Notation/MathText';
import { useFigureStyle } from '../../Components/Notation/useFigureStyle';
import { usePlainPhrase } from '../../Components/Notation/usePlainPhrase';
import { FlatPicture } from '../../Components/SkiaView/FlatPicture';
import { useTextScale } from '../../Components/Text/ScaleProvider';
import { Txt } from '../../Components/Text/Txt';
import type { ComparedRoute } from '../../geometry/paths/ends';
import { rootForms } from '../../geometry/paths/surfacePath';
import { plainText } from '../../notation/plainText';
import { briefForm, equalities, isBrief } from '../../notation/quantity';
import { colors, radius, space, textSize } from '../../theme/theme';
import { drawRoutes } from './drawRoutes';

/** With larger text than this, each unfolding gets a row of its own. */
const LARGEST_IN_A_ROW = 1.4;
const BORDER = 1;

/** The unfoldings side by side on one scale, with every shortest one marked. */
export const RouteCards = memo(function RouteCards({ routes }: { routes: readonly ComparedRoute[] }) {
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
        const { square, shortest } = routes[i];
        const length =
          square.isInteger() && isBrief(square) ? equalities(...rootForms(square)) : briefForm(square.sqrt());
        const name = plain(routes[i].name);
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
