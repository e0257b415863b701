import { router } from 'expo-router';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Mail from 'lucide-react-native/icons/mail';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { type ReactNode, useState } from 'react';
import { ActivityIndicator, Platform } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { APP_VERSION, SUPPORT_EMAIL } from '@/constants/app';
import { useServices } from '@/context/ServicesContext';
import { useColors } from '@/context/ThemeContext';
import { useIsPremium } from '@/hooks/premium/use-entitlement';
import { useStoreActions } from '@/hooks/premium/use-store';
import { createSupportUrl } from '@/lib/support/create-support-url';

export function HelpRowGroup(): ReactNode {
  const { links } = useServices();
  const colors = useColors();
  const isPremium = useIsPremium();
  const store = useStoreActions();
  const [isAddressShown, setIsAddressShown] = useState(false);

  function contactSupport(): void {
    const url = createSupportUrl({
      address: SUPPORT_EMAIL,
      appVersion: APP_VERSION,
      platform: Platform.OS,
      isPremium,
    });
    links.openUrl(url).catch(() => setIsAddressShown(true));
  }

  return (
    <>
      <RowGroup title="Help">
        <ListRow
          icon={RefreshCw}
          title="Restore purchases"
          trailing={
            store.isRestoring && <ActivityIndicator aria-label="Restoring" color={colors.text} />
          }
          onPress={store.restorePurchases}
        />
        <ListRow
          icon={LifeBuoy}
          title="Contact support"
          value={isPremium ? 'Priority' : undefined}
          onPress={contactSupport}
        />
        <ListRow icon={ShieldCheck} title="Privacy" onPress={() => router.navigate('/privacy')} />
      </RowGroup>
      <Sheet
        title="Contact support"
        isOpen={isAddressShown}
        onClose={() => setIsAddressShown(false)}
      >
        <Notice
          icon={Mail}
          title="No mail app is set up"
          message={`Write to us from any device and mention version ${APP_VERSION}.${isPremium ? ' Put [Priority] in the subject.' : ''}`}
        >
          <AppText selectable variant="callout">
            {SUPPORT_EMAIL}
          </AppText>
        </Notice>
      </Sheet>
    </>
  );
}
