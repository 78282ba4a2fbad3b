import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ReportCard } from '../../Components/Notation/ReportCard';
import { usePlainPhrase } from '../../Components/Notation/usePlainPhrase';
import { useTextScale } from '../../Components/Text/ScaleProvider';
import { useSpoken } from '../../Components/Text/speech';
import { LINE_HEIGHT } from '../../Components/Text/Txt';
import type { Report } from '../../notation/phrase';
import { space, textSize, TOUCH } from '../../theme/theme';

interface Props {
  report: Report;
  /** Keeps the controls in one place from tap to tap, by leaving only the shape and the area above them. */
  split: boolean;
  children: ReactNode;
}

/** The report, with the controls under it or in its middle. */
export function SplitReport({ report, split, children }: Props) {
  const { headline, findings, notes } = report;
  const plain = usePlainPhrase();
  useSpoken(headline ? plain(headline) : '');
  const minHeight = textSize.title * LINE_HEIGHT * useTextScale() + space.s + TOUCH;
  return (
    <>
      <View style={split && { minHeight }} role="status">
        <ReportCard report={split ? { headline, findings: findings.slice(0, 1) } : report} />
      </View>
      {children}
      {split && <ReportCard report={{ findings: findings.slice(1), notes }} />}
    </>
  );
}
