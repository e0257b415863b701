import { type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { BUTTON_HEIGHT, RADIUS } from '@/constants/layout';
import { FONT_FAMILIES } from '@/constants/typography';
import { createThemedStyles, useColors } from '@/context/ThemeContext';
import { countCharacters } from '@/lib/text/count-characters';
import { formatNumber } from '@/lib/text/format-count';

import { FieldError } from './FieldError';
import { SectionLabel } from './SectionLabel';

type Props = Omit<TextInputProps, 'maxLength' | 'onFocus' | 'onBlur'> & {
  label: string;
  value: string;
  /** Shows a counter. Longer text is flagged and never cut, so a paste loses nothing. */
  characterLimit?: number;
  error?: string | null;
  ref?: Ref<TextInput>;
};

export function TextField({
  label,
  characterLimit,
  error,
  style,
  ...inputProps
}: Props): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const characterCount = countCharacters(inputProps.value);
  return (
    <View style={styles.field}>
      <SectionLabel
        title={label}
        detail={
          characterLimit
            ? `${formatNumber(characterCount)} / ${formatNumber(characterLimit)}`
            : undefined
        }
        detailColor={characterCount > (characterLimit ?? Infinity) ? 'danger' : 'textSecondary'}
      />
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.text}
        maxFontSizeMultiplier={2}
        {...inputProps}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
          style,
        ]}
      />
      {error ? <FieldError message={error} /> : null}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: 8 },
  input: {
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: 16,
    paddingVertical: 14,
    borderRadius: RADIUS.small,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    color: colors.text,
    fontFamily: FONT_FAMILIES.medium,
    fontSize: 17,
    // The border shows focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 112, textAlignVertical: 'top' },
  focused: { borderColor: colors.text },
  invalid: { borderColor: colors.danger },
}));
