import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import type { ColorRole } from '@/constants/colors';
import { useColors } from '@/context/ThemeContext';

type Props = {
  icon: LucideIcon;
  color?: ColorRole;
  /** A literal colour, such as a subject's. It takes precedence over `color`. */
  tint?: string;
  size?: number;
  isFilled?: boolean;
};

/** Decorative: the control or text beside it carries the label. */
export function Icon({ icon: Glyph, color = 'text', tint, size = 20, isFilled }: Props): ReactNode {
  const colors = useColors();
  const strokeColor = tint ?? colors[color];
  return (
    <Glyph aria-hidden size={size} color={strokeColor} fill={isFilled ? strokeColor : 'none'} />
  );
}
