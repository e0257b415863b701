import type { View } from 'react-native';

import type { ColorSchemePreference } from '@/lib/preferences/preference-schemas';

export type Display = {
  hideSplash: () => void;
  /** Applies the theme to native surfaces, such as the keyboard and the root view. */
  applyTheme: (colorScheme: ColorSchemePreference, backgroundColor: string) => Promise<void>;
  setKeepAwake: (isEnabled: boolean) => Promise<void>;
  /** When false, the app is locked to portrait. */
  setRotationAllowed: (isAllowed: boolean) => Promise<void>;
};

export type ImageCapture = {
  /** Renders `view` to a PNG of the given size in pixels and returns its URI for `Sharing`. */
  captureView: (view: View, size: { widthPx: number; heightPx: number }) => Promise<string>;
};
