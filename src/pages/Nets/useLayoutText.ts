import { useTranslation } from 'react-i18next';
import { oriented, type Cells } from '../../geometry/nets/cells';

/** Says in words where a shape's squares lie, row by row, for those who cannot see it. */
export function useLayoutText(shape: Cells): string {
  const { t } = useTranslation();
  const cells = oriented(shape, 0);
  const rows = Array.from({ length: Math.max(-1, ...cells.map(([row]) => row)) + 1 }, (_, row) => {
    const columns = cells.filter(([r]) => r === row).map(([, column]) => column + 1);
    return t('nets.row', { columns: columns.sort().join(t('nets.columnSeparator')) });
  });
  return t('nets.layout', { rows: rows.join(t('nets.rowSeparator')) });
}
