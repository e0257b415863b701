import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { PressableScale } from '@/components/ui/PressableScale';
import { RADIUS } from '@/constants/layout';
import { createThemedStyles } from '@/context/ThemeContext';

export type AnswerOption = {
  label: string;
  /** A second line, such as the next interval. */
  detail?: string;
  tone?: 'primary' | 'danger';
  onPress: () => void;
};

const MAX_FONT_SCALE = 1.3;

export function AnswerButton({ label, detail, tone, onPress }: AnswerOption): ReactNode {
  const styles = useStyles();
  const isPrimary = tone === 'primary';
  const textProps = {
    numberOfLines: 1,
    adjustsFontSizeToFit: true,
    maxFontSizeMultiplier: MAX_FONT_SCALE,
  };
  return (
    <PressableScale
      aria-label={detail === undefined ? label : `${label}, ${detail}`}
      onPress={onPress}
      style={[styles.button, isPrimary && styles.primary]}
    >
      <AppText
        variant="callout"
        weight="bold"
        color={isPrimary ? 'onPrimary' : (tone ?? 'text')}
        {...textProps}
      >
        {label}
      </AppText>
      {detail !== undefined && (
        <AppText variant="caption" color={isPrimary ? 'onPrimary' : 'textSecondary'} {...textProps}>
          {detail}
        </AppText>
      )}
    </PressableScale>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    flex: 1,
    height: 68,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: RADIUS.small,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  primary: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
