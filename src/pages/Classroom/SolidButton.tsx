import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Choice } from '../../Components/Controls/Choice';
import { Dialog } from '../../Components/Controls/Dialog';
import { CornerButton } from '../../Components/Scene/CornerButton';
import { SOLID_TYPES, SOLIDS, type SolidType } from '../../geometry/solids/registry';
import { sizedType, type Subject } from '../../state/scene';
import { solidName } from '../../state/whichSolid';

/** Puts another solid on the canvas. */
export function SolidButton({ subject, onChange }: { subject: Subject; onChange(type: SolidType): void }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const value = sizedType(subject);

  function choose(type: SolidType) {
    setOpen(false);
    if (type !== value) onChange(type);
  }

  return (
    <>
      <CornerButton
        icon="oblique"
        label={t('classroom.changeSolid')}
        corner="bottomLeft"
        onPress={() => setOpen(true)}
        testID="choose-solid"
      />
      <Dialog visible={open} title={t('sizes.solid')} onClose={() => setOpen(false)}>
        <Choice
          label={t('sizes.solid')}
          options={SOLID_TYPES.map((type) => ({
            value: type,
            label: t(type === value ? solidName(subject) : SOLIDS[type].name),
          }))}
          value={value}
          onChange={choose}
        />
      </Dialog>
    </>
  );
}
