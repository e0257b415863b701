import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';

import { Icon } from './Icon';
import { ListRow } from './ListRow';

type Props = {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  isSelected: boolean;
  onPress: () => void;
};

/** One choice in a `RowGroup` of choices. */
export function OptionRow({ isSelected, ...rowProps }: Props): ReactNode {
  return (
    <ListRow
      {...rowProps}
      role="radio"
      isChecked={isSelected}
      trailing={isSelected && <Icon icon={Check} />}
    />
  );
}
