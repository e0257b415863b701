import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { TextField } from '@/components/ui/TextField';
import { usePageLayout } from '@/components/ui/use-page-layout';
import { THEME_COLORS } from '@/constants/colors';
import { MIN_TOUCH_SIZE, RADIUS } from '@/constants/layout';
import { SUBJECT_COLORS, SUBJECT_ICON_NAMES } from '@/constants/subjects';
import { createThemedStyles } from '@/context/ThemeContext';
import { MAX_SUBJECT_NAME_LENGTH, type SubjectFields } from '@/lib/subjects/subject';

import { SUBJECT_ICONS } from './subject-icons';
import { SubjectTile } from './SubjectTile';

type Props = {
  fields: SubjectFields;
  nameError: string | null;
  onChange: (fields: SubjectFields) => void;
};

const COLUMN_COUNT = 6;
const CELL_SIZE = 48;

export function SubjectFieldset({ fields, nameError, onChange }: Props): ReactNode {
  const styles = useStyles();
  const { contentWidth } = usePageLayout();
  const cellSize = Math.min(CELL_SIZE, Math.max(MIN_TOUCH_SIZE, contentWidth / COLUMN_COUNT - 4));
  const cellStyle = { width: cellSize, height: cellSize };
  const columnGap = (contentWidth - COLUMN_COUNT * cellSize - 1) / (COLUMN_COUNT - 1);

  return (
    <>
      <View style={styles.preview}>
        <SubjectTile subject={fields} size={80} />
      </View>
      <TextField
        label="Name"
        placeholder="e.g. Organic Chemistry"
        autoCapitalize="words"
        returnKeyType="done"
        value={fields.name}
        characterLimit={MAX_SUBJECT_NAME_LENGTH}
        error={nameError}
        onChangeText={(name) => onChange({ ...fields, name })}
      />
      <SectionLabel title="Colour" />
      <View role="radiogroup" aria-label="Colour" style={[styles.grid, { columnGap }]}>
        {Object.entries(SUBJECT_COLORS).map(([colorName, color]) => (
          <PressableScale
            key={color}
            role="radio"
            aria-label={colorName}
            aria-checked={color === fields.color}
            onPress={() => onChange({ ...fields, color })}
            style={[styles.swatchRing, cellStyle, color === fields.color && styles.selectedRing]}
          >
            <View style={[styles.swatch, { backgroundColor: color }]}>
              {color === fields.color && <Icon icon={Check} tint={THEME_COLORS.light.text} />}
            </View>
          </PressableScale>
        ))}
      </View>
      <SectionLabel title="Icon" />
      <View role="radiogroup" aria-label="Icon" style={[styles.grid, { columnGap }]}>
        {SUBJECT_ICON_NAMES.map((icon) => (
          <PressableScale
            key={icon}
            role="radio"
            aria-label={`${icon} icon`}
            aria-checked={icon === fields.icon}
            onPress={() => onChange({ ...fields, icon })}
            style={[styles.iconCell, cellStyle, icon === fields.icon && styles.selectedIconCell]}
          >
            <Icon icon={SUBJECT_ICONS[icon]} color={icon === fields.icon ? 'onPrimary' : 'text'} />
          </PressableScale>
        ))}
      </View>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  preview: { alignItems: 'center' },
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 8 },
  swatchRing: { padding: 2, borderRadius: RADIUS.pill, borderWidth: 2, borderColor: 'transparent' },
  selectedRing: { borderColor: colors.text },
  swatch: { flex: 1, borderRadius: RADIUS.pill, alignItems: 'center', justifyContent: 'center' },
  iconCell: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.small,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedIconCell: { backgroundColor: colors.primary, borderColor: colors.primary },
}));
