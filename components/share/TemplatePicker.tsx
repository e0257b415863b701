import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PickerTile, TILE_HEIGHT } from '@/components/ui/PickerTile';

import { SHARE_TEMPLATES, type ShareTemplate } from './share-templates';

type Props = { value: ShareTemplate; onChange: (template: ShareTemplate) => void };

export function TemplatePicker({ value, onChange }: Props): ReactNode {
  return (
    <View role="radiogroup" aria-label="Template" style={styles.picker}>
      {SHARE_TEMPLATES.map((template) => (
        <PickerTile
          key={template.name}
          label={template.name}
          hasCaption
          isSelected={template === value}
          onPress={() => onChange(template)}
          style={styles.tile}
        >
          <LinearGradient colors={template.swatchColors} style={StyleSheet.absoluteFill} />
        </PickerTile>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { flexDirection: 'row', justifyContent: 'center', gap: 8, paddingBottom: 4 },
  tile: { minWidth: TILE_HEIGHT },
});
