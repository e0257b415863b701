import ChartPie from 'lucide-react-native/icons/chart-pie';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Headphones from 'lucide-react-native/icons/headphones';
import Image from 'lucide-react-native/icons/image';
import Layers from 'lucide-react-native/icons/layers';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';

const BENEFITS = [
  { icon: Layers, text: 'Unlimited flashcard decks' },
  { icon: ChartPie, text: 'Month view, subjects, best hours' },
  { icon: Headphones, text: 'All 4 sounds and 6 clock themes' },
  { icon: Image, text: 'Unlimited wallpapers' },
  { icon: EyeOff, text: 'No ads' },
  { icon: LifeBuoy, text: 'Priority support' },
];

export function BenefitList(): ReactNode {
  return BENEFITS.map(({ icon, text }) => (
    <View key={text} style={styles.row}>
      <Icon icon={icon} color="accent" />
      <AppText variant="paragraph" weight="medium" style={styles.text}>
        {text}
      </AppText>
    </View>
  ));
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: { flex: 1 },
});
