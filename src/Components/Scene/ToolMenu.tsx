import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { carried } from '../../state/carry';
import { PRO_TOOLS, type ProTool, type Scene } from '../../state/scene';
import { Dialog } from '../Controls/Dialog';
import { IconButton } from '../Controls/IconButton';
import { ToolRow } from '../Purchase/ToolRow';

export function ToolMenu({ scene, onOpen }: { scene: Scene; onOpen(): void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [visible, setVisible] = useState(false);
  const close = () => setVisible(false);

  function show() {
    onOpen();
    setVisible(true);
  }

  function open(tool: ProTool) {
    close();
    navigation.navigate(tool, { scene: carried(scene, tool) });
  }

  return (
    <>
      <IconButton icon="tools" label={t('home.toolMenu')} captioned testID="open-tools" onPress={show} />
      <Dialog visible={visible} title={t('home.toolMenu')} onClose={close}>
        <View>
          {PRO_TOOLS.filter((tool) => tool !== scene.tool).map((tool) => (
            <ToolRow key={tool} tool={tool} testID={`menu-${tool}`} onPress={() => open(tool)} />
          ))}
        </View>
      </Dialog>
    </>
  );
}
