import { useIsFocused } from 'expo-router';
import type { ComponentProps, ReactNode } from 'react';

import { Page } from '@/components/ui/Page';
import { useAndroidBack } from '@/components/ui/use-android-back';

type Props = ComponentProps<typeof Page> & { onBack: () => void };

/** A page within the import route. Android's back button returns to the previous step too. */
export function ImportStepPage(props: Props): ReactNode {
  useAndroidBack(useIsFocused(), props.onBack);
  return <Page {...props} />;
}
