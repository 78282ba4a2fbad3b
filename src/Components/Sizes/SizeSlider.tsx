import { useCallback, useEffect, useEffectEvent, useRef, useState, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { quantityOf, symbolOf, unitOf } from '../../geometry/solids/formulas';
import type { SolidType } from '../../geometry/solids/registry';
import type { Sized } from '../../geometry/solids/types';
import { type Params, readingOf } from '../../reading/readSolid';
import { colors, space, TOUCH } from '../../theme/theme';
import { KEEP_FOCUS } from '../Controls/Tappable';
import { MathText } from '../Notation/MathText';
import { Playhead } from '../PlayerBar/Playhead';
import { Scrubber } from '../PlayerBar/Scrubber';
import { useTextScale } from '../Text/ScaleProvider';
import { Txt } from '../Text/Txt';
import { reachOf, type Scale, scaleFor, Slide, textAt } from './Slide';
import type { SizePreview } from './sizePreview';

/** Fixed, so that the track does not move under the finger. */
const NAME_WIDTH = 68;

interface Props {
  solidType: SolidType;
  params: Params;
  points: Sized['points'];
  /** The key of the given that it changes. */
  given: string;
  onPreview: SizePreview;
  /** Called when it comes to rest. */
  onChange(params: Params): void;
}

/** The value that the slider would rest on if it were let go. */
function Goal({ thumb, textFor }: { thumb: Playhead; textFor(share: number): string }) {
  const subscribe = useCallback((listener: () => void) => thumb.subscribe(listener), [thumb]);
  return (
    <Txt color={colors.accent} numberOfLines={1}>
      {useSyncExternalStore(subscribe, () => textFor(thumb.value))}
    </Txt>
  );
}

/** Changes one given continuously. The scene hears nothing until it rests, on a round value. */
export function SizeSlider({ solidType, params, points, given, onPreview, onChange }: Props) {
  const { t } = useTranslation();
  const solid = readingOf(solidType, params);
  const quantity = quantityOf(solid.kind, given)!;
  // The scale follows what is typed, but holds still under the slider's own changes.
  const [slid, setSlid] = useState<{ to: string; scale: Scale }>();
  const scale = slid?.to === JSON.stringify([given, params]) ? slid.scale : scaleFor(solid, quantity);
  const share = solid.sizes[given].toNumber() / reachOf(scale);
  const [thumb] = useState(() => new Playhead(share));
  const slide = useRef<Slide>(null);
  const latest = useRef({ solidType, params, given, scale, share, onPreview, onChange });
  latest.current = { solidType, params, given, scale, share, onPreview, onChange };

  const follow = useEffectEvent((moved: number) => {
    const sized = slide.current?.to(moved);
    if (sized) onPreview({ ...sized, sliding: given });
  });
  useEffect(() => thumb.subscribe((moved) => follow(moved)), [thumb]);
  useEffect(() => thumb.set(share), [thumb, share, slid]);

  const hold = useCallback(() => {
    const now = latest.current;
    return (slide.current ??= new Slide(now.solidType, now.params, now.given, now.scale));
  }, []);
  const release = useCallback(() => {
    const now = latest.current;
    const rested = thumb.value === now.share ? now.params : hold().restAt(thumb.value);
    slide.current = null;
    setSlid({ to: JSON.stringify([now.given, rested]), scale: now.scale });
    // New params bring their own figure. Ending the preview first would show the old one for a frame.
    if (JSON.stringify(rested) === JSON.stringify(now.params)) now.onPreview(null);
    else now.onChange(rested);
  }, [hold, thumb]);

  return (
    <View style={styles.slider} {...KEEP_FOCUS}>
      <View aria-hidden style={[styles.name, { width: NAME_WIDTH * useTextScale() }]}>
        <MathText expr={symbolOf(quantity, { points })} />
        <Goal
          thumb={thumb}
          textFor={(moved) =>
            moved === share
              ? ''
              : `= ${textAt(quantity, scale, Math.round(moved * scale.steps))}${unitOf(quantity) ? '°' : ''}`
          }
        />
      </View>
      <Scrubber
        playhead={thumb}
        rested={share}
        onHold={hold}
        onRelease={release}
        label={t('sizes.slider', { name: t(quantity.name) })}
        valueText={params[given]}
        step={1 / scale.steps}
        testID="size-slider"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  slider: { flexGrow: 1, flexBasis: 3 * TOUCH, flexDirection: 'row', alignItems: 'center' },
  name: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
