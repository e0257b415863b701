import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Panel } from '@/components/ui/Panel';
import { PanelHeader } from '@/components/ui/PanelHeader';

type Props = { title: string; subtitle: string; trailing?: ReactNode; children: ReactNode };

export function ChartPanel({ children, ...headerProps }: Props): ReactNode {
  return (
    <Panel style={styles.panel}>
      <PanelHeader {...headerProps} />
      {children}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 14 },
});
