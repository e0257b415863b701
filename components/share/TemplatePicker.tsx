import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { PressableScale } from '@/components/ui/PressableScale';
import { RADIUS } from '@/constants/layout';
import { createThemedStyles } from '@/context/ThemeContext';

import { SHARE_TEMPLATES, type ShareTemplate } from './share-templates';

type Props = { value: ShareTemplate; onChange: (template: ShareTemplate) => void };

export function TemplatePicker({ value, onChange }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Template" style={styles.picker}>
      {SHARE_TEMPLATES.map((template) => (
        <PressableScale
          key={template.name}
          role="radio"
          aria-checked={template === value}
          isRepeatable
          onPress={() => onChange(template)}
          style={styles.option}
        >
          <View style={[styles.ring, template === value && styles.selectedRing]}>
            <LinearGradient colors={template.swatchColors} style={styles.swatch} />
          </View>
          <AppText
            variant="caption"
            color={template === value ? 'text' : 'textSecondary'}
            maxFontSizeMultiplier={1.5}
          >
            {template.name}
          </AppText>
        </PressableScale>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  picker: { flexDirection: 'row', justifyContent: 'center', gap: 10, paddingBottom: 4 },
  option: { alignItems: 'center', gap: 2 },
  ring: { padding: 2, borderWidth: 2, borderColor: 'transparent', borderRadius: RADIUS.small + 2 },
  selectedRing: { borderColor: colors.primary },
  swatch: { width: 48, height: 56, borderRadius: RADIUS.small - 2 },
}));
