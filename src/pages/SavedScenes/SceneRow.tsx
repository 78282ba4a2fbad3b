import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../Components/Controls/IconButton';
import { Tappable } from '../../Components/Controls/Tappable';
import { Note } from '../../Components/Layout/Note';
import { useFigureStyle } from '../../Components/Notation/useFigureStyle';
import { Txt } from '../../Components/Text/Txt';
import { withMarks } from '../../geometry/model/points';
import { symbolOf, unitOf } from '../../geometry/solids/formulas';
import { kindOf } from '../../geometry/solids/registry';
import type { LabelStyle } from '../../notation/expr';
import { plainText } from '../../notation/plainText';
import { solidOf, statedIn } from '../../reading/readSolid';
import { useAppSelector } from '../../state/hooks';
import type { SavedScene } from '../../state/stored/sceneTables';
import { accessTo } from '../../state/trials';
import { solidName } from '../../state/whichSolid';
import { colors, space } from '../../theme/theme';
import { Thumbnail } from './Thumbnail';

export type SceneAction = 'open' | 'rename' | 'delete';

interface Props {
  saved: SavedScene;
  onAction(action: SceneAction, saved: SavedScene): void;
}

function localTime(timestamp: string) {
  const date = new Date(timestamp);
  const time = [date.getHours(), date.getMinutes()].map((part) => String(part).padStart(2, '0')).join(':');
  return { year: date.getFullYear(), month: date.getMonth() + 1, day: date.getDate(), time };
}

function givensText({ solidType, params, names }: SavedScene, labelStyle: LabelStyle): string {
  const kind = kindOf(solidType, params.n)!;
  // Only renamed points call for the solid itself, which is slow to make for each row.
  const solid = Object.keys(names).length > 0 ? withMarks(solidOf(solidType, params), [], names) : undefined;
  return statedIn(kind, params)
    .map((given) => {
      const typed = params[given.key];
      return `${plainText(symbolOf(given, solid), labelStyle)} = ${unitOf(given) ? typed.replace(/\d$/, '$&°') : typed}`;
    })
    .concat(params.n ? `n = ${params.n}` : [])
    .join(', ');
}

export const SceneRow = memo(function SceneRow({ saved, onAction }: Props) {
  const { t } = useTranslation();
  const { name, tool } = saved;
  const access = useAppSelector((state) => (tool === 'viewer' ? 'pro' : accessTo(state, tool)));
  const { labelStyle } = useFigureStyle();
  const solidText = () => (saved.built ? t(solidName(saved)) : givensText(saved, labelStyle));
  const kind = [
    tool === 'viewer' ? solidText() : t(`home.tools.${tool}.name`),
    // Opening the scene would spend the trial, so the row says so first.
    ...(access === 'unused' ? [t('scenes.usesTrial')] : []),
    ...(access === 'used' ? [t('scenes.readOnly')] : []),
  ];
  return (
    <View style={styles.row}>
      <Tappable
        testID="saved-scene"
        onPress={() => onAction('open', saved)}
        pressedColor={colors.tint}
        style={styles.scene}
      >
        <Thumbnail path={saved.thumbnailPath} solidType={saved.solidType} />
        <View style={styles.words}>
          <Txt variant="strong" userText>
            {name}
          </Txt>
          <Note userText>{kind.join(' · ')}</Note>
          <Note>{t('scenes.date', localTime(saved.updatedAt))}</Note>
        </View>
      </Tappable>
      <IconButton icon="rename" label={t('scenes.renameOne', { name })} onPress={() => onAction('rename', saved)} />
      <IconButton icon="trash" label={t('scenes.deleteOne', { name })} onPress={() => onAction('delete', saved)} />
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: space.xs,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.rule,
  },
  scene: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingLeft: space.l,
    paddingVertical: space.s,
  },
  words: { flex: 1 },
});
