import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../Components/Controls/Button';
import { ReportCard } from '../../Components/Notation/ReportCard';
import { useReveal } from '../../Components/Scene/PanelScrollView';
import { useKeypadTarget } from '../../Components/Sizes/KeypadProvider';
import { SidesAndSizes, type SizesProps } from '../../Components/Sizes/SidesAndSizes';
import { BarText } from '../../Components/Text/ScaleProvider';
import type { SolidType } from '../../geometry/solids/registry';
import { space } from '../../theme/theme';
import { firstParts } from '../../tools/classroom/lesson';
import type { SceneReport } from '../../tools/types';

interface ButtonsProps {
  revealed: number;
  total: number;
  onReveal(count: number): void;
}

/** They give their room to the keypad while a size is typed. */
export function RevealButtons({ revealed, total, onReveal }: ButtonsProps) {
  const { t } = useTranslation();
  const done = revealed === total;
  if (useKeypadTarget() || total === 0) return null;
  return (
    <View style={styles.buttons}>
      <BarText>
        <Button
          kind="quiet"
          label={t('classroom.lesson.previous')}
          disabled={revealed === 0}
          onPress={() => onReveal(revealed - 1)}
          testID="reveal-previous"
        />
        <View style={styles.next}>
          <Button
            kind="primary"
            label={t('classroom.lesson.next')}
            disabled={done}
            onPress={() => onReveal(revealed + 1)}
            testID="reveal-next"
          />
        </View>
        <Button
          kind="quiet"
          label={t(done ? 'classroom.lesson.none' : 'classroom.lesson.all')}
          onPress={() => onReveal(done ? 0 : total)}
          testID="reveal-all"
        />
      </BarText>
    </View>
  );
}

interface Props extends Omit<SizesProps, 'solidType'> {
  /** Null where the figure has no sizes to change. */
  solidType: SolidType | null;
  report: SceneReport;
  revealed: number;
}

/** The sizes or the problem, and as much of the report as is revealed, with its newest part in view. */
export function LessonPanel({ solidType, report, revealed, ...sizes }: Props) {
  const reveal = useReveal();
  const card = useRef<View>(null);
  const scrolledFor = useRef(revealed);
  const shown = firstParts(report, revealed);

  function followNewest() {
    if (revealed > scrolledFor.current) reveal(card.current, 'bottom');
    scrolledFor.current = revealed;
  }

  return (
    <>
      {solidType && <SidesAndSizes solidType={solidType} {...sizes} />}
      <View ref={card} collapsable={false} onLayout={followNewest}>
        <ReportCard report={solidType ? { ...shown, given: undefined } : shown} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', paddingVertical: space.xs },
  next: { flex: 1 },
});
