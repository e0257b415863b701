import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { TextField } from '@/components/ui/TextField';
import type { SeparatorChoice } from '@/lib/import/describe-import';

type Props = {
  title: string;
  choices: SeparatorChoice[];
  /** Undefined when nothing was detected or chosen. */
  value: string | undefined;
  onChange: (separator: string) => void;
};

export function SeparatorField({ title, choices, value, onChange }: Props): ReactNode {
  // Keeps the field open while the typed text, such as the start of `;;`, equals a choice.
  const [typedValue, setTypedValue] = useState<string | null>(null);
  const isChoice = choices.some((choice) => choice.value === value);
  const isCustom = value !== undefined && (typedValue === value || !isChoice);

  function handleChoice(separator: string): void {
    setTypedValue(null);
    onChange(separator);
  }

  function handleText(text: string): void {
    setTypedValue(text);
    onChange(text);
  }

  return (
    <>
      <SectionLabel title={title} />
      <View role="radiogroup" aria-label={title} style={styles.choices}>
        {choices.map((choice) => (
          <Chip
            key={choice.label}
            label={choice.label}
            isSelected={!isCustom && choice.value === value}
            onPress={() => handleChoice(choice.value)}
          />
        ))}
        <Chip
          label="Other"
          isSelected={isCustom}
          onPress={() => handleText(isCustom ? value : '')}
        />
      </View>
      {isCustom && (
        <TextField
          label="Separator"
          aria-label={`Separator ${title.toLowerCase()}`}
          placeholder={'Such as ## or \\n---\\n'}
          value={value.replaceAll('\n', '\\n').replaceAll('\t', '\\t')}
          autoFocus={value === ''}
          autoCapitalize="none"
          autoCorrect={false}
          // The default iOS keyboard turns `--` into a dash.
          keyboardType="ascii-capable"
          returnKeyType="done"
          onChangeText={handleText}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ choices: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 } });
