import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { type ReactNode, useState } from 'react';

import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { OptionRow } from '@/components/ui/OptionRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import type { ColumnPreview } from '@/lib/import/types';

type SideColumns = { frontColumn: number; backColumn: number };

type Props = {
  columns: ColumnPreview[];
  sides: SideColumns;
  onChange: (sides: SideColumns) => void;
};

export function ColumnFields({
  columns,
  sides: { frontColumn, backColumn },
  onChange,
}: Props): ReactNode {
  const [openSide, setOpenSide] = useState<'Front' | 'Back' | null>(null);
  const isFrontOpen = openSide === 'Front';

  function getColumnName(column: number): string {
    return columns[column - 1]?.name ?? `Column ${column}`;
  }

  function swapSides(): void {
    onChange({ frontColumn: backColumn, backColumn: frontColumn });
  }

  function handleSelect(column: number): void {
    setOpenSide(null);
    if (column === (isFrontOpen ? backColumn : frontColumn)) swapSides();
    else
      onChange(
        isFrontOpen ? { frontColumn: column, backColumn } : { frontColumn, backColumn: column },
      );
  }

  return (
    <>
      <RowGroup title="Columns">
        <ListRow
          title="Front"
          value={getColumnName(frontColumn)}
          onPress={() => setOpenSide('Front')}
        />
        <ListRow
          title="Back"
          value={getColumnName(backColumn)}
          onPress={() => setOpenSide('Back')}
        />
        <ListRow
          title="Swap sides"
          trailing={<Icon icon={ArrowUpDown} color="textSecondary" size={18} />}
          onPress={swapSides}
        />
      </RowGroup>
      <Sheet
        title={`${openSide} column`}
        isOpen={openSide !== null}
        onClose={() => setOpenSide(null)}
      >
        <RowGroup>
          {columns.map(({ sample }, index) => (
            <OptionRow
              key={index}
              title={getColumnName(index + 1)}
              subtitle={sample.replace(/\s+/g, ' ') || 'Empty'}
              isSelected={index + 1 === (isFrontOpen ? frontColumn : backColumn)}
              onPress={() => handleSelect(index + 1)}
            />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
}
