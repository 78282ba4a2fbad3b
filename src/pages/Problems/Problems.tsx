import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListRow } from '../../Components/Controls/ListRow';
import { Page } from '../../Components/Layout/Page';
import { TitledGroup } from '../../Components/Layout/TitledGroup';
import type { ScreenProps } from '../../routes/types';
import { useAppSelector } from '../../state/hooks';
import { problemStatusOf } from '../../state/practice';
import { LEVELS, PROBLEMS, type Problem } from '../../tools/problems/catalogue';
import { ProblemScene } from './ProblemScene';

function ProblemRow({ problem: { id, title }, onPress }: { problem: Problem; onPress(): void }) {
  const { t } = useTranslation();
  const status = useAppSelector((state) => problemStatusOf(state, id));
  return (
    <ListRow
      title={t('problems.row', { number: id, title })}
      badge={t(`problems.status.${status}`)}
      onPress={onPress}
      testID={`problem-${id}`}
    />
  );
}

/** The list of problems, or with a scene, one problem in 3D. */
export function Problems({ route, navigation }: ScreenProps<'problems'>) {
  const { t } = useTranslation();
  if (route.params?.scene) return <ProblemScene />;
  return (
    <Page title={t('home.tools.problems.name')}>
      {LEVELS.map((level) => (
        <TitledGroup key={level} title={t(`problems.levels.${level}`)}>
          <View>
            {PROBLEMS.filter((problem) => problem.level === level).map((problem) => (
              <ProblemRow
                key={problem.id}
                problem={problem}
                onPress={() => navigation.push('problem', { problemId: problem.id })}
              />
            ))}
          </View>
        </TitledGroup>
      ))}
    </Page>
  );
}
