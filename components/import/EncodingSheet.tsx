import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { OptionRow } from '@/components/ui/OptionRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { decodeSample, ENCODING_CHOICES } from '@/lib/import/encodings';

type Props = {
  isOpen: boolean;
  sample: Uint8Array;
  selectedEncoding: string | undefined;
  onSelect: (encoding: string) => void;
  onClose: () => void;
};

/** Most single-byte encodings accept any file, so each choice shows how it reads this one. */
export function EncodingSheet({
  isOpen,
  sample,
  selectedEncoding,
  onSelect,
  onClose,
}: Props): ReactNode {
  function handleSelect(encoding: string): void {
    onClose();
    onSelect(encoding);
  }

  return (
    <Sheet title="Encoding" isOpen={isOpen} onClose={onClose}>
      <AppText variant="paragraph" color="textSecondary">
        Pick the one that looks right.
      </AppText>
      <RowGroup>
        {ENCODING_CHOICES.map(({ value, label }) => (
          <OptionRow
            key={value}
            title={label}
            subtitle={decodeSample(sample, value)}
            isSelected={value === selectedEncoding}
            onPress={() => handleSelect(value)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
