import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MountainScene } from '@/components/goals/MountainScene';
import { AppText } from '@/components/ui/AppText';
import { Page } from '@/components/ui/Page';
import { usePageLayout } from '@/components/ui/use-page-layout';

import { BenefitList } from './BenefitList';

type Props = { title: string; subtitle: string; footer: ReactNode; children?: ReactNode };

// The height that the text, plans and buttons need; the mountain takes what is left.
const CONTENT_HEIGHT = 544;
const MIN_HERO_HEIGHT = 132;
const MAX_HERO_HEIGHT = 560;
// The sky above the flag keeps it clear of the status bar.
const HERO_CROP = { top: -20, bottom: 484 };

export function PaywallPage({ title, subtitle, footer, children }: Props): ReactNode {
  const { height, fontScale } = useWindowDimensions();
  const { bottomInset } = usePageLayout();
  const spareHeight = height - bottomInset - CONTENT_HEIGHT * fontScale;
  const heroHeight = Math.min(Math.max(spareHeight, MIN_HERO_HEIGHT), MAX_HERO_HEIGHT);
  // On a short screen the plans come first, so that they are in view beside the Buy button.
  // Otherwise they are part of the footer, which a toast never covers.
  const isShort = spareHeight < MIN_HERO_HEIGHT;
  return (
    <Page
      variant="modal"
      hero={<MountainScene progress={1} hasFlag height={heroHeight} crop={HERO_CROP} />}
      footer={
        isShort ? (
          footer
        ) : (
          <>
            {children}
            {footer}
          </>
        )
      }
    >
      <View style={styles.heading}>
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        <AppText variant="paragraph" weight="medium" color="textSecondary">
          {subtitle}
        </AppText>
      </View>
      {isShort && children}
      <BenefitList />
    </Page>
  );
}

const styles = StyleSheet.create({ heading: { gap: 2, marginVertical: 4 } });
