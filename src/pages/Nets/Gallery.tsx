import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Tappable } from '../../Components/Controls/Tappable';
import { TitledGroup } from '../../Components/Layout/TitledGroup';
import { FlatPicture } from '../../Components/SkiaView/FlatPicture';
import { Txt } from '../../Components/Text/Txt';
import { homeCamera } from '../../drawing/camera';
import { drawAnimation } from '../../drawing/drawFigure';
import { DEFAULT_STYLE } from '../../drawing/drawing';
import { FAMILIES, familyOf } from '../../geometry/nets/families';
import { foldAnimation } from '../../geometry/nets/foldAnimation';
import { NETS, TRICKS, type NetShape, type PlacedShape } from '../../geometry/nets/shapes';
import { colors, radius, space } from '../../theme/theme';
import { useLayoutText } from './useLayoutText';

const TILE = { width: 94, height: 84 };
const TILE_STYLE = { ...DEFAULT_STYLE, emphasis: 0.6 };
/** A tile has no letters, so its shape may fill the margin that is kept for them. */
const TILE_ZOOM = 1.3;

interface Props {
  onOpen(shape: PlacedShape): void;
}

function Tile({ shape: { id, cells }, name, onOpen }: Props & { shape: NetShape; name: string }) {
  const { t } = useTranslation();
  const drawing = useMemo(() => {
    const animation = foldAnimation(cells, { plain: true });
    return drawAnimation(animation, { ...homeCamera(animation.pose), zoom: TILE_ZOOM }, 0, TILE, TILE_STYLE);
  }, [cells]);
  return (
    <Tappable
      aria-label={t('nets.described', { name, layout: useLayoutText(cells) })}
      onPress={() => onOpen({ shapeId: id, symmetry: 0 })}
      pressedColor={colors.tint}
      style={styles.tile}
      testID={id}
    >
      <FlatPicture drawing={drawing} />
    </Tappable>
  );
}

function Group({ name, about, shapes, onOpen }: Props & { name: string; about?: string; shapes: NetShape[] }) {
  const { t } = useTranslation();
  return (
    <TitledGroup title={t('nets.group', { name, size: shapes.length })}>
      {about && <Txt color={colors.quiet}>{about}</Txt>}
      <View style={styles.grid}>
        {shapes.map((shape, i) => (
          <Tile key={shape.id} shape={shape} name={t('nets.tile', { name, place: i + 1 })} onOpen={onOpen} />
        ))}
      </View>
    </TitledGroup>
  );
}

/** The 11 nets in their four families, then the 24 shapes that do not fold. */
export const Gallery = memo(function Gallery({ onOpen }: Props) {
  const { t } = useTranslation();
  return (
    <>
      <Txt color={colors.quiet}>{t('nets.galleryIntro')}</Txt>
      {FAMILIES.map((family) => (
        <Group
          key={family}
          name={t(`nets.families.${family}`)}
          shapes={NETS.filter(({ cells }) => familyOf(cells) === family)}
          onOpen={onOpen}
        />
      ))}
      <Group name={t('nets.tricks')} about={t('nets.tricksIntro')} shapes={TRICKS} onOpen={onOpen} />
    </>
  );
});

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.s },
  tile: {
    flexGrow: 1,
    flexBasis: TILE.width,
    maxWidth: 1.3 * TILE.width,
    alignItems: 'center',
    borderRadius: radius.control,
  },
});
