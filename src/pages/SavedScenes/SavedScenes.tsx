import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { Button } from '../../Components/Controls/Button';
import { Loading } from '../../Components/Layout/Loading';
import { Page } from '../../Components/Layout/Page';
import { Alert } from '../../Components/Text/Status';
import { Txt } from '../../Components/Text/Txt';
import type { ScreenProps } from '../../routes/types';
import { useAppDispatch } from '../../state/hooks';
import { announce } from '../../state/notices';
import { deleteDamagedScenes, deleteScene, noteSeen, renameScene, sceneOf } from '../../state/savedScenes';
import type { SavedScene } from '../../state/stored/sceneTables';
import { persist } from '../../state/writes';
import { colors, space } from '../../theme/theme';
import { DeleteDialog } from './DeleteDialog';
import { PassedOver } from './PassedOver';
import { RenameDialog } from './RenameDialog';
import { SceneRow, type SceneAction } from './SceneRow';
import { useSceneList } from './useSceneList';

export function SavedScenes({ navigation }: ScreenProps<'saved'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { list, refresh, readMore } = useSceneList();
  const [asking, setAsking] = useState<{ action: SceneAction; saved: SavedScene } | null>(null);
  const close = () => setAsking(null);

  const act = useCallback(
    async (action: SceneAction, saved: SavedScene) => {
      if (action !== 'open') return setAsking({ action, saved });
      const scene = sceneOf(saved);
      // The tools' geometry is loaded only now, so that the list opens without it.
      const tools = await import('../../tools').catch(() => null);
      if (!tools) return void dispatch(announce('home.notLoaded.notice'));
      try {
        tools.presentScene(scene);
      } catch {
        return void dispatch(announce('scenes.cannotOpen'));
      }
      noteSeen(saved);
      navigation.navigate(scene.tool, { scene, savedId: saved.id });
    },
    [dispatch, navigation],
  );

  function change(id: string, write: () => Promise<void>) {
    close();
    void dispatch(persist(`change ${id}`, () => write().then(refresh)));
  }

  return (
    <Page title={t('scenes.title')} scroll={false}>
      {list === undefined && <Loading />}
      {list === null && (
        <View style={styles.blank}>
          <Alert text={t('scenes.listFailed')} />
          <Button label={t('scenes.retry')} onPress={refresh} />
        </View>
      )}
      {list && (
        <FlatList
          testID="scene-list"
          data={list.scenes}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <SceneRow saved={item} onAction={act} />}
          onEndReached={readMore}
          windowSize={7}
          contentContainerStyle={styles.list}
          ListHeaderComponent={
            <PassedOver list={list} onDelete={(ids) => change('damaged', () => deleteDamagedScenes(ids))} />
          }
          ListEmptyComponent={
            <View style={styles.blank}>
              <Txt color={colors.quiet}>{t('scenes.empty')}</Txt>
            </View>
          }
        />
      )}
      {asking?.action === 'rename' && (
        <RenameDialog
          name={asking.saved.name}
          onClose={close}
          onRename={(name) => change(asking.saved.id, () => renameScene(asking.saved.id, name))}
        />
      )}
      {asking?.action === 'delete' && (
        <DeleteDialog
          question={t('scenes.deleteQuestion', { name: asking.saved.name })}
          onClose={close}
          onDelete={() => change(asking.saved.id, () => deleteScene(asking.saved))}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1 },
  blank: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: space.l, padding: space.xl },
});
