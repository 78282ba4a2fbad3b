import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { ListRow } from '../../Components/Controls/ListRow';
import { Notice } from '../../Components/Layout/Notice';
import { ToolRow } from '../../Components/Purchase/ToolRow';
import { Txt } from '../../Components/Text/Txt';
import type { ScreenProps } from '../../routes/types';
import { useAppSelector } from '../../state/hooks';
import { hasPro } from '../../state/purchases';
import { PRO_TOOLS } from '../../state/scene';
import { colors, space } from '../../theme/theme';
import { BuilderPicture } from './BuilderPicture';
import { SolidGrid } from './SolidGrid';

/** From this width on, the contents spread over two facing pages. */
const SPREAD = 700;

function Part({ part, children }: { part: 'solids' | 'tools' | 'appendix'; children: ReactNode }) {
  const { t } = useTranslation();
  return (
    <View style={styles.part}>
      <View accessible role="heading" aria-level={2} style={styles.heading}>
        <Txt variant="caption" color={colors.quiet}>
          {t(`home.parts.${part}.number`)}
        </Txt>
        <Txt variant="title">{t(`home.parts.${part}.name`)}</Txt>
      </View>
      {children}
    </View>
  );
}

export function Home({ navigation }: ScreenProps<'home'>) {
  const { t } = useTranslation();
  const owned = useAppSelector(hasPro);
  const spread = useWindowDimensions().width >= SPREAD;
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={[styles.contents, spread && styles.wide]}>
        <View>
          <Txt variant="display" role="heading">
            {t('home.title')}
          </Txt>
          <Txt variant="caption" color={colors.quiet}>
            {t('home.subtitle')}
          </Txt>
        </View>
        <View style={spread && styles.spread}>
          <View style={spread && styles.leaf}>
            <View style={styles.lead}>
              <ListRow
                title={t('paste.title')}
                detail={t('home.problem')}
                testID="open-problem"
                onPress={() => navigation.navigate('paste')}
              />
            </View>
            <Part part="solids">
              <SolidGrid
                onOpen={(solid) => navigation.navigate('viewer', { solid })}
                last={{
                  label: t('builder.tile'),
                  testID: 'new-figure',
                  picture: <BuilderPicture />,
                  onPress: () => navigation.navigate('newFigure'),
                }}
              />
            </Part>
          </View>
          <View style={spread && styles.leaf}>
            <Part part="tools">
              {PRO_TOOLS.map((tool) => (
                <ToolRow key={tool} tool={tool} testID={`tool-${tool}`} onPress={() => navigation.navigate(tool)} />
              ))}
              {!owned && (
                <Txt variant="caption" color={colors.quiet} style={styles.footnote}>
                  {t('home.trialRule')}
                </Txt>
              )}
            </Part>
            <Part part="appendix">
              <ListRow title={t('scenes.title')} testID="saved-scenes" onPress={() => navigation.navigate('saved')} />
              <ListRow title={t('settings.title')} testID="settings" onPress={() => navigation.navigate('settings')} />
            </Part>
          </View>
        </View>
      </ScrollView>
      <Notice at="foot" />
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.paper },
  contents: { width: '100%', maxWidth: 520, alignSelf: 'center', padding: space.l, paddingBottom: space.xxl },
  wide: { maxWidth: 1040, paddingHorizontal: space.xl },
  spread: { flexDirection: 'row', gap: space.xxl },
  leaf: { flex: 1 },
  lead: { marginTop: space.m, borderTopWidth: StyleSheet.hairlineWidth, borderColor: colors.rule },
  part: { marginTop: space.l },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: space.m,
    paddingBottom: space.xs,
    borderBottomWidth: 1.5,
    borderColor: colors.ink,
  },
  footnote: { paddingVertical: space.s, borderTopWidth: StyleSheet.hairlineWidth, borderColor: colors.rule },
});
