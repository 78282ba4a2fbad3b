import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TintedKey } from '../../Components/Controls/TintedKey';
import { TitledGroup } from '../../Components/Layout/TitledGroup';
import { WrapRow } from '../../Components/Layout/WrapRow';
import { Txt } from '../../Components/Text/Txt';
import type { Camera } from '../../drawing/camera';
import { foldsToCube } from '../../geometry/nets/folding';
import { space } from '../../theme/theme';
import { squaresOf, type FoldState } from '../../tools/nets/state';
import { uprightCamera } from '../../tools/nets/uprightCamera';

/** A button for each written face, which turns the folded cube so that the face is in front and the right way up. */
export function UprightFaces({ state, onTurn }: { state: FoldState; onTurn(camera: Camera): void }) {
  const { t } = useTranslation();
  const cells = squaresOf(state);
  if (!state.writings?.length || !foldsToCube(cells)) return null;
  return (
    <TitledGroup title={t('nets.upright')}>
      <WrapRow arrange="centred">
        {state.writings.map((writing, i) => (
          <TintedKey
            key={i}
            aria-label={t('nets.faceUpright', { face: writing.text })}
            onPress={() => onTurn(uprightCamera(cells, writing))}
            style={styles.face}
            testID={`upright-${i}`}
          >
            <Txt userText>{writing.text}</Txt>
          </TintedKey>
        ))}
      </WrapRow>
    </TitledGroup>
  );
}

const styles = StyleSheet.create({
  face: { paddingHorizontal: space.s },
});
