import Share from 'lucide-react-native/icons/share';
import { type ReactNode, useRef, useState } from 'react';
import type { View } from 'react-native';

import { CardPreview } from '@/components/share/CardPreview';
import { SHARE_TEMPLATES } from '@/components/share/share-templates';
import { TemplatePicker } from '@/components/share/TemplatePicker';
import { PeriodControl } from '@/components/stats/PeriodControl';
import { ActionButton } from '@/components/ui/ActionButton';
import { openPaywall } from '@/components/ui/navigation';
import { Page } from '@/components/ui/Page';
import { QueryContent } from '@/components/ui/QueryContent';
import { useIsPremium } from '@/hooks/premium/use-entitlement';
import { useShareSummary } from '@/hooks/stats/use-stats';
import { useDataMutation } from '@/hooks/use-data-mutation';
import { useRouteParameter } from '@/hooks/use-route-parameter';
import { canViewStatsPeriod } from '@/lib/premium/limits';
import { STATS_PERIODS, type StatsPeriod } from '@/lib/stats/periods';
import { shareCard } from '@/services/use-cases/share-card';

export default function ShareRoute(): ReactNode {
  const periodParameter = useRouteParameter('period');
  const [requestedPeriod, setRequestedPeriod] = useState(
    STATS_PERIODS.find((option) => option === periodParameter) ?? 'week',
  );
  const [fallbackPeriod, setFallbackPeriod] = useState<StatsPeriod>('week');
  const [template, setTemplate] = useState(SHARE_TEMPLATES[0]);
  const cardRef = useRef<View>(null);
  const isPremium = useIsPremium();
  // The request is kept, so the card shows the month as soon as a purchase unlocks it.
  const period = canViewStatsPeriod(isPremium, requestedPeriod) ? requestedPeriod : fallbackPeriod;
  const summaryQuery = useShareSummary(period);
  const sharing = useDataMutation(shareCard, { failureMessage: 'Couldn’t share the card.' });

  function handlePeriodChange(newPeriod: StatsPeriod): void {
    setRequestedPeriod(newPeriod);
    if (canViewStatsPeriod(isPremium, newPeriod)) return;
    setFallbackPeriod(period);
    openPaywall('stats');
  }

  function handleShare(): void {
    if (cardRef.current) sharing.mutate({ view: cardRef.current, period });
  }

  return (
    <Page
      variant="modal"
      title="Share card"
      body="fixed"
      footer={
        <ActionButton
          label="Share"
          icon={Share}
          isBusy={sharing.isPending}
          isDisabled={summaryQuery.isError}
          onPress={handleShare}
        />
      }
    >
      <PeriodControl value={period} dayLabel="Today" onChange={handlePeriodChange} />
      <QueryContent query={summaryQuery}>
        {(summary) =>
          summary && (
            <>
              <CardPreview summary={summary} template={template} cardRef={cardRef} />
              <TemplatePicker value={template} onChange={setTemplate} />
            </>
          )
        }
      </QueryContent>
    </Page>
  );
}
