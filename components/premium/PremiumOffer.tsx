import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { type ReactNode, useState } from 'react';

import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { goBack } from '@/components/ui/navigation';
import { Notice } from '@/components/ui/Notice';
import { useProducts, type useStoreActions } from '@/hooks/premium/use-store';
import { useOnForeground } from '@/hooks/use-time';
import { FREE_DECK_COUNT, type PremiumLimit } from '@/lib/premium/limits';
import { BillingError, type BillingProduct } from '@/services/interfaces/billing';

import { PaywallPage } from './PaywallPage';
import { PERIOD_TEXT, PlanPicker } from './PlanPicker';

type Props = { reason: string | undefined; store: ReturnType<typeof useStoreActions> };

const REASON_TEXT: Record<PremiumLimit, string> = {
  decks: `You’ve used your ${FREE_DECK_COUNT} free decks.`,
  wallpapers: 'You’ve used your free wallpaper.',
  clockThemes: 'That clock theme comes with Premium.',
  sounds: 'That sound comes with Premium.',
  stats: 'Deeper stats come with Premium.',
};

const STORE_PROBLEMS = {
  offline: {
    icon: WifiOff,
    title: 'Connect to buy',
    message: 'Buying needs the internet. Everything else in Switchback works without it.',
  },
  unavailable: {
    icon: CircleAlert,
    title: 'Purchases aren’t available',
    message: 'This version of Switchback can’t sell Premium. The free plan works as usual.',
  },
  failed: {
    icon: CircleAlert,
    title: 'Couldn’t load prices',
    message: 'The store isn’t answering right now. Try again in a moment.',
  },
};

function getStoreProblem({
  data,
  isError,
}: ReturnType<typeof useProducts>): keyof typeof STORE_PROBLEMS | null {
  if (data instanceof BillingError)
    return data.code === 'offline' || data.code === 'unavailable' ? data.code : 'failed';
  return isError || data?.length === 0 ? 'failed' : null;
}

export function PremiumOffer({ reason, store }: Props): ReactNode {
  const productsQuery = useProducts();
  const [selectedPeriod, setSelectedPeriod] = useState<BillingProduct['period']>('yearly');
  const problem = getStoreProblem(productsQuery);
  const products = Array.isArray(productsQuery.data) ? productsQuery.data : undefined;
  const product = products?.find(({ period }) => period === selectedPeriod) ?? products?.[0];
  const subtitle =
    Object.entries(REASON_TEXT).find(([key]) => key === reason)?.[1] ?? 'Study without limits.';

  // The user may have left to turn off airplane mode.
  useOnForeground(() => {
    if (problem !== null) void productsQuery.refetch();
  });

  if (problem !== null) {
    const retryButton = (
      <ActionButton
        label="Retry"
        isBusy={productsQuery.isFetching}
        onPress={() => productsQuery.refetch()}
      />
    );
    return (
      <PaywallPage
        title="Switchback Premium"
        subtitle={subtitle}
        footer={
          problem === 'unavailable' ? (
            <ActionButton label="Go back" onPress={goBack} />
          ) : (
            retryButton
          )
        }
      >
        <Notice {...STORE_PROBLEMS[problem]} />
      </PaywallPage>
    );
  }

  return (
    <PaywallPage
      title="Switchback Premium"
      subtitle={subtitle}
      footer={
        <>
          <ActionButton
            label={
              product
                ? `Buy for ${product.price} ${PERIOD_TEXT[product.period].unit}`
                : 'Loading prices'
            }
            isBusy={!product || store.isBuying}
            isDisabled={store.isRestoring}
            onPress={() => product && store.buyProduct(product.id)}
          />
          <ActionButton
            label="Restore purchases"
            variant="plain"
            isBusy={store.isRestoring}
            isDisabled={store.isBuying}
            onPress={store.restorePurchases}
            style={{ marginVertical: -6 }}
          />
          <AppText variant="footnote" color="textSecondary" isCentered maxFontSizeMultiplier={1.4}>
            Renews until you cancel in your store account.
          </AppText>
        </>
      }
    >
      <PlanPicker
        products={products}
        selectedPeriod={product?.period ?? selectedPeriod}
        onSelect={setSelectedPeriod}
      />
    </PaywallPage>
  );
}
