import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Note } from '../../Components/Layout/Note';
import { TitledGroup } from '../../Components/Layout/TitledGroup';
import { asPhrase } from '../../geometry/conditions/termWording';
import type { Condition } from '../../geometry/conditions/types';
import { SIDE_COUNTS } from '../../geometry/solids/regularPolygon';
import { points } from '../../notation/expr';
import { phrase } from '../../notation/phrase';
import { figureName, figureTitle } from '../../state/figureName';
import {
  APEXES,
  FAMILIES,
  type Family,
  firstLetters,
  FOLDED_SIDES,
  polyhedronStart,
  solidStart,
  TOPS,
  USUAL_LETTERING,
  VERTEX_COUNTS,
} from '../../tools/builder/starts';
import { polygonExpr } from '../../tools/builder/wording';
import { Chip, Chips } from './Chips';
import { FoldChoice } from './FoldChoice';

interface Props {
  onChoose(conditions: Condition[]): void;
}

function FamilyChoice({ family, onChoose }: Props & { family: Family }) {
  const { t } = useTranslation();
  const [lettering, setLettering] = useState(USUAL_LETTERING);
  const part = family === 'pyramid' ? 'apex' : 'top';
  const letterings =
    part === 'apex' ? APEXES.map((apex) => ({ ...lettering, apex })) : TOPS.map((top) => ({ ...lettering, top }));
  return (
    <TitledGroup title={t(`builder.names.${family}.any`)}>
      <Chips oneLine>
        <Note>{t(`builder.lettering.${part}`)}</Note>
        {letterings.map((each) => (
          <Chip
            key={each[part]}
            offered
            label={asPhrase(points(...figureTitle(solidStart(family, 3, each))[part === 'apex' ? 0 : 1]))}
            on={each[part] === lettering[part]}
            onPress={() => setLettering(each)}
            testID={`lettering-${family}-${each[part]}`}
          />
        ))}
      </Chips>
      <Chips oneLine>
        {SIDE_COUNTS.map((sides) => {
          const start = solidStart(family, sides, lettering);
          return (
            <Chip
              key={sides}
              label={phrase(figureName(start))}
              onPress={() => onChoose(start)}
              testID={`start-${family}-${sides}`}
            />
          );
        })}
      </Chips>
    </TitledGroup>
  );
}

/** The solids and folds that a figure can begin as. */
export function StartChoice({ onChoose }: Props) {
  const { t } = useTranslation();
  const [folded, setFolded] = useState<number | null>(null);
  if (folded) return <FoldChoice sides={folded} onChoose={onChoose} onCancel={() => setFolded(null)} />;
  return (
    <>
      {FAMILIES.map((family) => (
        <FamilyChoice key={family} family={family} onChoose={onChoose} />
      ))}
      <TitledGroup title={t('builder.byVertices')}>
        <Chips oneLine>
          {VERTEX_COUNTS.map((count) => {
            const start = polyhedronStart(count);
            return (
              <Chip
                key={count}
                label={asPhrase(points(...figureTitle(start)[0]))}
                onPress={() => onChoose(start)}
                testID={`start-polyhedron-${count}`}
              />
            );
          })}
        </Chips>
      </TitledGroup>
      <TitledGroup title={t('builder.fold.title')}>
        <Chips oneLine>
          {FOLDED_SIDES.map((sides) => (
            <Chip
              key={sides}
              label={asPhrase(polygonExpr(firstLetters(sides)))}
              onPress={() => setFolded(sides)}
              testID={`start-fold-${sides}`}
            />
          ))}
        </Chips>
      </TitledGroup>
    </>
  );
}
