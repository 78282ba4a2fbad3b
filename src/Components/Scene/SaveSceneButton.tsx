import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Drawing } from '../../drawing/drawing';
import type { Ink } from '../../drawing/ink';
import { newId } from '../../services/storage/newId';
import { RecordTooLarge } from '../../services/storage/records';
import { useAppDispatch } from '../../state/hooks';
import { announce } from '../../state/notices';
import { saveScene } from '../../state/savedScenes';
import type { Scene, SceneParams } from '../../state/scene';
import { persist } from '../../state/writes';
import { Button } from '../Controls/Button';
import { Dialog } from '../Controls/Dialog';
import { IconButton } from '../Controls/IconButton';
import { Txt } from '../Text/Txt';
import { defaultName } from './defaultName';
import { useSceneRoute } from './useSceneRoute';

interface Props {
  scene: Scene;
  /** Stops whatever moves, so that `scene` catches up with the screen. */
  halt(): void;
  /** What is on screen, for the thumbnail. */
  picture(): Drawing | null;
  /** The classroom's pen strokes. */
  strokes?(): Ink | null;
  onSaved?(ink?: Ink | null): void;
}

/** Saves a new scene at one tap. One that is already in the list is saved over or copied, as the user chooses. */
export function SaveSceneButton({ scene, halt, picture, strokes, onSaved }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation<NativeStackNavigationProp<Record<string, SceneParams>>>();
  const route = useSceneRoute();
  const { savedId, readOnly } = route.params ?? {};
  const [asking, setAsking] = useState(false);
  const [presses, setPresses] = useState(0);
  const saving = useRef(false);
  const lastSaved = useRef<{ scene: Scene; strokes?: Ink['strokes'] }>(null);

  async function save(id: string) {
    setAsking(false);
    if (saving.current) return;
    const wanted = { id, name: defaultName(scene, t), scene, picture: picture(), ink: strokes?.() };
    async function write() {
      saving.current = true;
      try {
        const savedAs = await saveScene(wanted);
        lastSaved.current = { scene, strokes: wanted.ink?.strokes };
        if (navigation.getState().routes.some(({ key }) => key === route.key))
          navigation.setParams({ savedId: savedAs });
        dispatch(announce(savedAs === id ? 'scenes.saved' : 'scenes.savedAsCopy'));
        onSaved?.(wanted.ink);
      } catch (error) {
        if (!(error instanceof RecordTooLarge)) throw error;
        dispatch(announce('scenes.tooLarge'));
      } finally {
        saving.current = false;
      }
    }
    await dispatch(persist(`save ${route.key}`, write));
  }

  const saveOrAsk = useEffectEvent(() => {
    if (saving.current) return;
    const unchanged = lastSaved.current?.scene === scene && lastSaved.current.strokes === strokes?.()?.strokes;
    if (unchanged) dispatch(announce('scenes.saved'));
    else if (savedId) setAsking(true);
    else void save(newId());
  });
  // Halting changes the scene, so the saving waits for the render that follows a press.
  // eslint-disable-next-line react-hooks/set-state-in-effect
  useEffect(() => void (presses > 0 && saveOrAsk()), [presses]);

  function press() {
    halt();
    setPresses(presses + 1);
  }

  if (readOnly) return null;
  return (
    <>
      <IconButton icon="save" label={t('scenes.save')} testID="save-scene" onPress={press} />
      {savedId && (
        <Dialog
          visible={asking}
          title={t('scenes.save')}
          onClose={() => setAsking(false)}
          actions={
            <>
              <Button label={t('scenes.saveCopy')} onPress={() => save(newId())} />
              <Button kind="primary" label={t('scenes.saveOver')} onPress={() => save(savedId)} />
            </>
          }
        >
          <Txt>{t('scenes.alreadySaved')}</Txt>
        </Dialog>
      )}
    </>
  );
}
