import type { ColorSchemePreference } from '@/lib/preferences/preference-schemas';

export const COLOR_SCHEME_CHOICES: { value: ColorSchemePreference; label: string }[] = [
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
  { value: 'system', label: 'System' },
];
