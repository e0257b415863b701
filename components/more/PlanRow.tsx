import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { openPaywall } from '@/components/ui/navigation';
import { RowGroup } from '@/components/ui/RowGroup';
import { useColors } from '@/context/ThemeContext';
import { usePremiumStatus } from '@/hooks/premium/use-entitlement';

export function PlanRow(): ReactNode {
  const colors = useColors();
  const plan = usePremiumStatus().data?.plan;
  return (
    <RowGroup>
      <ListRow
        leading={
          <View style={{ paddingVertical: 6 }}>
            <IconTile icon={Sparkles} tint={colors.accent} />
          </View>
        }
        title={plan?.title ?? 'Your plan'}
        subtitle={plan?.detail}
        onPress={() => openPaywall()}
      />
    </RowGroup>
  );
}
