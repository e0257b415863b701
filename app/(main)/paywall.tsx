import { useNavigation } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';

import { PaywallPage } from '@/components/premium/PaywallPage';
import { PremiumOffer } from '@/components/premium/PremiumOffer';
import { ActionButton } from '@/components/ui/ActionButton';
import { goBack } from '@/components/ui/navigation';
import { Notice } from '@/components/ui/Notice';
import { usePremiumStatus } from '@/hooks/premium/use-entitlement';
import { useStoreActions } from '@/hooks/premium/use-store';
import { useRouteParameter } from '@/hooks/use-route-parameter';

export default function PaywallRoute(): ReactNode {
  const reason = useRouteParameter('reason');
  const navigation = useNavigation();
  const status = usePremiumStatus().data;
  // A notification tap can open another screen while the store is working.
  const store = useStoreActions(() => navigation.isFocused() && goBack());

  if (!status?.isPremium) return <PremiumOffer reason={reason} store={store} />;
  return (
    <PaywallPage
      title="You have Premium"
      subtitle="Thank you for supporting Switchback."
      footer={<ActionButton label="Done" onPress={goBack} />}
    >
      <Notice
        icon={CircleCheck}
        iconColor="success"
        title={status.plan.title}
        message={`${status.plan.detail}. Change or cancel your plan in your store account.`}
      />
    </PaywallPage>
  );
}
