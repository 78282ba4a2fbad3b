import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Choice } from '../../Components/Controls/Choice';
import { Dialog } from '../../Components/Controls/Dialog';
import { CornerButton } from '../../Components/Scene/CornerButton';
import { SOLID_TYPES, SOLIDS, type SolidType } from '../../geometry/solids/registry';

/** Puts another solid on the canvas. */
export function SolidButton({ value, onChange }: { value: SolidType | null; onChange(type: SolidType): void }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);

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
          options={SOLID_TYPES.map((type) => ({ value: type, label: t(SOLIDS[type].name) }))}
          value={value}
          onChange={choose}
        />
      </Dialog>
    </>
  );
}
