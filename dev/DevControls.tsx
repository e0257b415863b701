import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { THEME_COLORS } from '@/constants/colors';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/lib/time/units';
import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { FAKE_BILLING_MODES } from './billing.fake';
import type { DevEnvironment } from './create-dev-environment';
import { loadSampleData } from './sample-data/load-sample-data';

type Props = { environment: DevEnvironment; onRestart: () => void };

const CLOCK_STEPS = {
  '+1 min': MINUTE_MS,
  '+25 min': 25 * MINUTE_MS,
  '+1 hour': HOUR_MS,
  '+1 day': DAY_MS,
  '+30 days': 30 * DAY_MS,
  '−1 hour': -HOUR_MS,
};

export function DevControls({ environment, onRestart }: Props): ReactNode {
  const { services, clock, billing } = environment;
  const [status, setStatus] = useState('');
  const [billingMode, setBillingMode] = useState(billing.getMode);

  function renderButton(label: string, runAction: () => Promise<string>): ReactNode {
    return (
      <ActionButton
        key={label}
        label={label}
        variant="secondary"
        isCompact
        onPress={() => runAction().then(setStatus, (error: unknown) => setStatus(String(error)))}
      />
    );
  }

  async function moveClock(offsetMs: number): Promise<string> {
    await clock.setOffsetMs(offsetMs);
    return `Clock: ${new Date(clock.now()).toLocaleString()}`;
  }

  async function changeSubscription(applyChange: () => void): Promise<string> {
    applyChange();
    // The app checks with the store when it returns to the foreground.
    await clock.setOffsetMs(clock.getOffsetMs());
    return 'Subscription changed';
  }

  async function loadData(): Promise<string> {
    const wasLoaded = await loadSampleData(services);
    onRestart();
    return wasLoaded ? 'Sample data loaded' : 'The app already has data; delete it in More first';
  }

  return (
    <ScrollView style={styles.panel} contentContainerStyle={styles.content}>
      <AppText variant="headline">Developer controls</AppText>
      <AppText variant="caption" color="textSecondary">
        {status}
      </AppText>
      <SectionLabel title="Data" />
      {renderButton('Load a sample semester', loadData)}
      <SectionLabel title="Clock" />
      <View style={styles.row}>
        {Object.entries(CLOCK_STEPS).map(([label, stepMs]) =>
          renderButton(label, () => moveClock(clock.getOffsetMs() + stepMs)),
        )}
        {renderButton('Real time', () => moveClock(0))}
      </View>
      <SectionLabel title="Subscription" />
      <View style={styles.row}>
        {renderButton('Grant', () => changeSubscription(billing.grantSubscription))}
        {renderButton('Expire', () => changeSubscription(billing.expireSubscription))}
      </View>
      <SectionLabel title="Store answers" />
      <View style={styles.row}>
        {FAKE_BILLING_MODES.map((mode) => (
          <Chip
            key={mode}
            label={mode}
            isSelected={mode === billingMode}
            onPress={() => {
              billing.setMode(mode);
              setBillingMode(mode);
            }}
          />
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: { backgroundColor: THEME_COLORS.light.surfaceRaised },
  content: { gap: 8, padding: 16, paddingVertical: 48 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
});
