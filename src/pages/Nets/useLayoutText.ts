import { useTranslation } from 'react-i18next';
import type { Cells } from '../../geometry/nets/cells';

/** Says in words where a shape's squares lie, row by row, for those who cannot see it. */
export function useLayoutText(cells: Cells): string {
  const { t } = useTranslation();
  const rows = Array.from({ length: Math.max(...cells.map(([row]) => row)) + 1 }, (_, row) => {
    const columns = cells.filter(([r]) => r === row).map(([, column]) => column + 1);
    return t('nets.row', { columns: columns.sort().join(t('nets.columnSeparator')) });
  });
  return t('nets.layout', { rows: rows.join(t('nets.rowSeparator')) });
}
