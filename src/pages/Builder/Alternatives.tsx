import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Choice } from '../../Components/Controls/Choice';
import { TitledGroup } from '../../Components/Layout/TitledGroup';
import { useLater } from '../../Components/Scene/useLater';
import { alternativesOf } from '../../state/built';
import type { Built } from '../../state/scene';

const searchFrom = (built: Built) => ({ conditions: built.conditions, run: () => alternativesOf(built) });

/** Switches between the figures that the conditions allow, where there are several. */
export function Alternatives({ built, onChange }: { built: Built; onChange(built: Built): void }) {
  const { t } = useTranslation();
  // One search serves a list of conditions, so that the figures keep their numbers.
  const [search, setSearch] = useState(() => searchFrom(built));
  const figures = useLater(search.run);
  if (search.conditions !== built.conditions || figures?.includes(built) === false) setSearch(searchFrom(built));
  if (!figures || figures.length < 2) return null;

  const title = t('builder.alternatives', { number: figures.length });
  const options = figures.map((_, value) => ({
    value,
    label: t('builder.alternative', { number: value + 1 }),
    testID: `alternative-${value}`,
  }));
  return (
    <TitledGroup title={title}>
      <Choice label={title} options={options} value={figures.indexOf(built)} onChange={(i) => onChange(figures[i])} />
    </TitledGroup>
  );
}
