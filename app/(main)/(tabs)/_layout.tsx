import { Tabs } from 'expo-router/js-tabs';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Layers from 'lucide-react-native/icons/layers';
import Mountain from 'lucide-react-native/icons/mountain';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';

import { PillTabBar, type TabItem } from '@/components/ui/PillTabBar';

const TABS: TabItem[] = [
  { name: 'index', label: 'Focus', icon: Timer },
  { name: 'cards', label: 'Cards', icon: Layers },
  { name: 'stats', label: 'Stats', icon: ChartNoAxesColumn },
  { name: 'goals', label: 'Goals', icon: Mountain },
  { name: 'more', label: 'More', icon: Ellipsis },
];

export default function TabsLayout(): ReactNode {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={({ state, navigation }) => (
        <PillTabBar
          tabs={TABS}
          selectedName={state.routes[state.index]?.name}
          onSelect={(name) => navigation.navigate(name)}
        />
      )}
    >
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
