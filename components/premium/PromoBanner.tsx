import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { openPaywall } from '@/components/ui/navigation';
import { Panel } from '@/components/ui/Panel';
import { MIN_TOUCH_SIZE, RADIUS } from '@/constants/layout';
import { usePremiumStatus } from '@/hooks/premium/use-entitlement';

type Props = {
  /** Completes "Go Premium for …". */
  benefit: string;
};

/** Renders only for free users. */
export function PromoBanner({ benefit }: Props): ReactNode {
  const status = usePremiumStatus().data;
  if (!status || status.isPremium) return null;
  return (
    <Panel onPress={() => openPaywall()} style={styles.banner}>
      <Icon icon={Sparkles} color="accent" />
      <AppText variant="caption" color="textSecondary" style={styles.text}>
        <AppText variant="caption" weight="semibold">
          Go Premium
        </AppText>
        {` for ${benefit}`}
      </AppText>
      <Icon icon={ChevronRight} color="textSecondary" size={18} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: 10,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    borderRadius: RADIUS.small,
  },
  text: { flex: 1 },
});
