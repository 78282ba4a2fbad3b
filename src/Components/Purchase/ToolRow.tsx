import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../state/hooks';
import { PRO_TOOLS, type ProTool } from '../../state/scene';
import { accessTo } from '../../state/trials';
import { colors } from '../../theme/theme';
import { ContentsRow } from '../Controls/ContentsRow';

interface Props {
  tool: ProTool;
  testID: string;
  onPress(): void;
}

/** A Pro tool in a list, with what it does and whether it may be opened. */
export function ToolRow({ tool, testID, onPress }: Props) {
  const { t } = useTranslation();
  const access = useAppSelector((state) => accessTo(state, tool));
  return (
    <ContentsRow
      number={PRO_TOOLS.indexOf(tool) + 1}
      title={t(`home.tools.${tool}.name`)}
      detail={t(`home.tools.${tool}.about`)}
      badge={{ text: t(`pro.badge.${access}`), color: access === 'used' ? colors.quiet : colors.ink }}
      testID={testID}
      onPress={onPress}
    />
  );
}
