import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MAX_CONTENT_WIDTH, RADIUS, TAB_BAR_HEIGHT } from '@/constants/layout';
import { createThemedStyles } from '@/context/ThemeContext';

import { AppText } from './AppText';
import { EdgeFade } from './EdgeFade';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';
import { usePageLayout } from './use-page-layout';

export type TabItem = { name: string; label: string; icon: LucideIcon };

type Props = {
  tabs: TabItem[];
  selectedName: string | undefined;
  onSelect: (name: string) => void;
};

export function PillTabBar({ tabs, selectedName, onSelect }: Props): ReactNode {
  const styles = useStyles();
  const { bottomInset, contentWidth } = usePageLayout();
  return (
    <>
      <EdgeFade style={{ bottom: 0, height: bottomInset + TAB_BAR_HEIGHT }} />
      <View role="tablist" style={[styles.bar, { bottom: bottomInset, width: contentWidth + 8 }]}>
        {tabs.map(({ name, label, icon }) => {
          const isSelected = name === selectedName;
          const color = isSelected ? 'text' : 'textSecondary';
          return (
            <PressableScale
              key={name}
              role="tab"
              aria-label={label}
              aria-selected={isSelected}
              isRepeatable
              onPress={() => onSelect(name)}
              style={[styles.tab, isSelected && styles.selected]}
            >
              <Icon icon={icon} color={color} />
              <AppText
                variant="footnote"
                weight="semibold"
                color={color}
                maxFontSizeMultiplier={1.3}
              >
                {label}
              </AppText>
            </PressableScale>
          );
        })}
      </View>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    position: 'absolute',
    alignSelf: 'center',
    maxWidth: MAX_CONTENT_WIDTH,
    height: TAB_BAR_HEIGHT,
    flexDirection: 'row',
    padding: 5,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.tabBar,
    boxShadow: `0 8px 24px ${colors.shadow}`,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    borderRadius: RADIUS.pill,
  },
  selected: { backgroundColor: colors.surfaceRaised },
}));
