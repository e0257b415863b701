import CreditCard from 'lucide-react-native/icons/credit-card';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Share from 'lucide-react-native/icons/share';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Notice } from '@/components/ui/Notice';
import { Page } from '@/components/ui/Page';

const PRIVACY_POINTS = [
  {
    icon: Smartphone,
    title: 'Stored on your phone',
    message:
      'Sessions, cards, goals, letters and wallpapers are kept on this phone. There is no account and no server. On iPhone, your own iCloud or computer backup can include them.',
  },
  {
    icon: EyeOff,
    title: 'No tracking',
    message: 'Switchback has no analytics, crash reporting or ad networks.',
  },
  {
    icon: Share,
    title: 'Shared only by you',
    message:
      'An export or a study card goes only where you send it. A support email holds the app version and your plan, never your study data.',
  },
  {
    icon: CreditCard,
    title: 'Purchases',
    message:
      'Your app store handles payment. Switchback learns only which plan you have and until when.',
  },
  {
    icon: Trash,
    title: 'Yours to delete',
    message: 'Delete all data, in More, removes everything that Switchback has stored.',
  },
];

export default function PrivacyRoute(): ReactNode {
  return (
    <Page title="Privacy">
      <AppText role="heading" variant="heading">
        What you study is your business
      </AppText>
      {PRIVACY_POINTS.map((point) => (
        <Notice key={point.title} {...point} />
      ))}
    </Page>
  );
}
