import {
  useIsMutating,
  useMutation,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { displayToast } from '@/components/ui/toast';
import { useServices } from '@/context/ServicesContext';
import { invalidateData } from '@/hooks/query-client';
import { reportFailure } from '@/hooks/use-data-mutation';
import {
  BillingError,
  type BillingErrorCode,
  type BillingProduct,
} from '@/services/interfaces/billing';
import { loadProducts, purchasePremium, restorePurchases } from '@/services/use-cases/premium';

type StoreRequest = { kind: 'purchase'; productId: string } | { kind: 'restore' };

type StoreActions = {
  buyProduct: (productId: string) => void;
  restorePurchases: () => void;
  isBuying: boolean;
  isRestoring: boolean;
};

const PRODUCTS_QUERY_KEY = ['products'];
const STORE_MUTATION_KEY = ['store'];

const BILLING_ERROR_MESSAGES: Record<BillingErrorCode, string> = {
  offline: 'You’re offline. Connect to the internet and try again.',
  unavailable: 'Purchases aren’t available in this version of Switchback.',
  refused: 'The store declined the payment. Check your payment method and try again.',
  cancelled: 'Purchase cancelled. You haven’t been charged.',
  timeout: 'The store took too long to answer. If you were charged, tap Restore purchases.',
};

const RESULT_MESSAGES = {
  purchase: {
    granted: 'Welcome to Premium. Everything is unlocked.',
    notGranted: 'The store hasn’t approved your purchase yet. Premium starts once it does.',
  },
  restore: {
    granted: 'Premium restored.',
    notGranted: 'Nothing to restore: this store account has no active subscription.',
  },
};

/** Prices are fetched each time the Paywall opens. A billing failure is data, since it is expected. */
export function useProducts(): UseQueryResult<BillingProduct[] | BillingError> {
  const services = useServices();
  return useQuery({
    queryKey: PRODUCTS_QUERY_KEY,
    queryFn: () =>
      loadProducts(services).catch((error: unknown) => {
        if (error instanceof BillingError) return error;
        throw error;
      }),
    staleTime: 0,
    gcTime: 0,
  });
}

function useIsRequesting(kind: StoreRequest['kind']): boolean {
  const requestCount = useIsMutating({
    mutationKey: STORE_MUTATION_KEY,
    predicate: ({ state }) => (state.variables as StoreRequest).kind === kind,
  });
  return requestCount > 0;
}

/** One store request runs at a time across the app. `onGranted` runs only while still mounted. */
export function useStoreActions(onGranted?: () => void): StoreActions {
  const services = useServices();
  const queryClient = useQueryClient();
  const { mutate } = useMutation({
    mutationKey: STORE_MUTATION_KEY,
    mutationFn: (request: StoreRequest) =>
      request.kind === 'purchase'
        ? purchasePremium(services, request.productId)
        : restorePurchases(services),
    onSuccess: (isGranted, { kind }) => {
      if (isGranted) services.haptics.play('success');
      displayToast({ message: RESULT_MESSAGES[kind][isGranted ? 'granted' : 'notGranted'] });
      return invalidateData(queryClient);
    },
    onError: (error) => {
      if (!(error instanceof BillingError)) return reportFailure(error, 'Couldn’t finish that.');
      // An open Paywall replaces its prices with "Connect to buy".
      if (error.code === 'offline')
        queryClient.setQueriesData({ queryKey: PRODUCTS_QUERY_KEY }, error);
      displayToast({
        message: BILLING_ERROR_MESSAGES[error.code],
        isError: error.code !== 'cancelled',
      });
    },
  });

  function sendRequest(request: StoreRequest): void {
    if (queryClient.isMutating({ mutationKey: STORE_MUTATION_KEY }) > 0) return;
    mutate(request, { onSuccess: (isGranted) => isGranted && onGranted?.() });
  }

  return {
    buyProduct: (productId) => sendRequest({ kind: 'purchase', productId }),
    restorePurchases: () => sendRequest({ kind: 'restore' }),
    isBuying: useIsRequesting('purchase'),
    isRestoring: useIsRequesting('restore'),
  };
}
