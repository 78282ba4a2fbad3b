import { useTranslation } from 'react-i18next';
import { kindOf, SOLID_TYPES, type SolidType } from '../../geometry/solids/registry';
import { Choice } from '../Controls/Choice';

interface Props {
  /** Null where the figure is none of them. */
  value: SolidType | null;
  /** The chosen solid's number of sides, which is part of its name. */
  n?: string;
  among?: readonly SolidType[];
  /** Called only when the solid changes, so that tapping the chosen one loses no sizes or picks. */
  onChange(type: SolidType): void;
}

export function SolidPicker({ value, n, among = SOLID_TYPES, onChange }: Props) {
  const { t } = useTranslation();
  const options = among.map((type) => ({ value: type, label: t(kindOf(type, type === value ? n : undefined)!.name) }));
  return (
    <Choice
      label={t('sizes.solid')}
      options={options}
      value={value}
      onChange={(type) => type === value || onChange(type)}
      oneLine
    />
  );
}
