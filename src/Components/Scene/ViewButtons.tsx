import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../Layout/Notice';
import { CornerButton } from './CornerButton';

interface Props {
  onReset(): void;
  /** Null where the figure has no letters. */
  showLabels?: boolean | null;
  onShowLabels?(shown: boolean): void;
  /** Null where the figure has no oblique drawing. */
  oblique?: boolean | null;
  onOblique?(oblique: boolean): void;
}

/** The figure's own buttons, and passing messages between them. A switch that is not given is left out. */
export const ViewButtons = memo(function ViewButtons({
  onReset,
  showLabels = null,
  onShowLabels,
  oblique = null,
  onOblique,
}: Props) {
  const { t } = useTranslation();
  const named = (name: 'reset' | 'labels' | 'oblique') => ({
    icon: name,
    label: t(`figure.${name}`),
    testID: `view-${name}`,
  });
  return (
    <>
      {oblique !== null && (
        <CornerButton {...named('oblique')} corner="topLeft" on={oblique} onPress={() => onOblique?.(!oblique)} />
      )}
      <CornerButton {...named('reset')} corner="topRight" onPress={onReset} />
      {showLabels !== null && (
        <CornerButton
          {...named('labels')}
          corner="bottomRight"
          on={showLabels}
          onPress={() => onShowLabels?.(!showLabels)}
        />
      )}
      <Notice at="figure" />
    </>
  );
});
