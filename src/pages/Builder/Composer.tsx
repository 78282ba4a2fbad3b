import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { LetterDialog } from '../../Components/Constructing/LetterDialog';
import { offeredPoints } from '../../Components/Constructing/targets';
import { KeptInView } from '../../Components/Scene/PanelScrollView';
import { ROOMY_HEIGHT } from '../../Components/Scene/Verdict';
import { asPhrase } from '../../geometry/conditions/termWording';
import { pointOf } from '../../geometry/model/points';
import { points } from '../../notation/expr';
import { phrase } from '../../notation/phrase';
import { space } from '../../theme/theme';
import { askedBy, type Draft, isFull, takesFace, verbsFor } from '../../tools/builder/draft';
import { freshPoint } from '../../tools/builder/edits';
import { facesOf } from '../../tools/builder/usual';
import { verbPhrase } from '../../tools/builder/wording';
import { Chip, Chips } from './Chips';
import type { Stating } from './useStating';
import { ValueChoice } from './ValueChoice';

/** What can come next in a condition. The letters come first, so that they stay in one place from tap to tap. */
export function Composer({ stating, draft }: { stating: Stating; draft: Draft }) {
  const { model, conditions } = stating;
  const asked = askedBy(draft, freshPoint(model));
  const last = draft.flats[draft.flats.length - 1] ?? [];
  const alone = draft.flats.length === 1 && last.length === 1;
  const [renaming, setRenaming] = useState(false);
  const isLow = useWindowDimensions().height < ROOMY_HEIGHT;
  return (
    <View style={styles.composer}>
      {!isFull(draft) && (
        <KeptInView end="top">
          <Chips oneLine={isLow}>
            {offeredPoints(model).map(({ id, name }) => (
              <Chip
                key={id}
                label={asPhrase(points(name))}
                on={last.includes(id)}
                onPress={() => stating.tap({ point: id })}
                testID={`letter-${name}`}
              />
            ))}
          </Chips>
        </KeptInView>
      )}
      {takesFace(draft) && (
        <Chips oneLine>
          {facesOf(conditions, model).map(({ corners, label }) => (
            <Chip
              key={corners.join()}
              label={label}
              onPress={() => stating.tap({ flat: corners })}
              testID={`face-${corners.join('')}`}
            />
          ))}
        </Chips>
      )}
      {asked && <ValueChoice key={JSON.stringify(asked)} asked={asked} stating={stating} />}
      <Chips>
        {verbsFor(draft).map((verb) => (
          <Chip
            key={verb}
            offered
            label={verbPhrase(verb)}
            onPress={() => stating.tap({ verb })}
            testID={`say-${verb}`}
          />
        ))}
        {alone && (
          <Chip
            offered
            label={phrase('construct.modes.rename')}
            onPress={() => setRenaming(true)}
            testID="say-rename"
          />
        )}
      </Chips>
      {alone && renaming && (
        <LetterDialog
          model={model}
          point={pointOf(model, last[0])}
          onRename={(name) => stating.rename(last[0], name)}
          onClose={() => setRenaming(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ composer: { gap: space.s } });
