import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Finding } from '../../notation/phrase';
import { plainText } from '../../notation/plainText';
import { resultOf } from '../../notation/quantity';
import { colors, space, TOUCH } from '../../theme/theme';
import type { SceneReport, Wording } from '../../tools/types';
import { TitledGroup } from '../Layout/TitledGroup';
import { useLayoutScale } from '../Text/ScaleProvider';
import { SpokenAsOne } from '../Text/speech';
import { Txt } from '../Text/Txt';
import { MathText } from './MathText';
import type { ParagraphStyle } from './Paragraph';
import { RichText } from './RichText';
import { Sentence } from './Sentence';
import { usePlainPhrase } from './usePlainPhrase';

export function FindingRow({ finding: { id, name, quantity }, ruled = true }: { finding: Finding; ruled?: boolean }) {
  const scale = useLayoutScale();
  const plain = usePlainPhrase();
  const result = resultOf(quantity);
  const spacing = {
    minHeight: TOUCH * scale,
    columnGap: space.xs * scale,
    paddingVertical: space.xs * scale,
    borderBottomWidth: ruled ? StyleSheet.hairlineWidth * scale : 0,
  };
  return (
    <View
      accessible
      role="group"
      aria-label={plain(name) + plainText(result)}
      style={[styles.finding, spacing]}
      testID={`measure-${id}`}
    >
      <SpokenAsOne value>
        <Sentence phrase={name} />
        <MathText expr={result} />
      </SpokenAsOne>
    </View>
  );
}

const Worded = ({ wording, ...style }: { wording: Wording } & ParagraphStyle) =>
  typeof wording === 'string' ? <RichText text={wording} {...style} /> : <Sentence phrase={wording} {...style} />;

/** What is given, and what a tool has found: its verdict, the values, any notes, and the numbered steps. */
export function ReportCard({ report }: { report: SceneReport }) {
  const { given, headline, remarks = [], findings, notes = [], steps = [] } = report;
  const { t } = useTranslation();
  const gap = space.s * useLayoutScale();
  if (!given && !headline && remarks.length + findings.length + notes.length + steps.length === 0) return null;
  return (
    <View style={{ gap }}>
      {given && <Worded wording={given} testID="given" />}
      {headline && <Sentence phrase={headline} variant="title" testID="headline" />}
      {remarks.map(({ title, text }, i) => (
        <TitledGroup key={i} title={t(title)}>
          <Worded wording={text} />
        </TitledGroup>
      ))}
      {findings.length > 0 && (
        <View>
          {findings.map((finding) => (
            <FindingRow key={finding.id} finding={finding} />
          ))}
        </View>
      )}
      {notes.map((note, i) => (
        <Sentence key={i} phrase={note} variant="caption" color={colors.quiet} />
      ))}
      {steps.length > 0 && (
        <Txt variant="strong" role="heading" aria-level={2} style={{ marginTop: gap }}>
          {t('common.steps')}
        </Txt>
      )}
      {steps.map((step, i) => (
        <Worded key={i} wording={step} step={i + 1} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  finding: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    borderColor: colors.rule,
  },
});
