import { type ReactNode, useState } from 'react';
import { ScrollView, type ScrollViewProps, View } from 'react-native';

import { createThemedStyles } from '@/context/ThemeContext';

type Props = ScrollViewProps & { header: ReactNode; hero: ReactNode };

/** The header floats over `hero`, and turns opaque when the content after `hero` scrolls under it. */
export function HeroScrollView({ header, hero, children, ...scrollProps }: Props): ReactNode {
  const styles = useStyles();
  const [headerHeight, setHeaderHeight] = useState(0);
  const [heroHeight, setHeroHeight] = useState(0);
  const [isHeaderOpaque, setIsHeaderOpaque] = useState(false);

  return (
    <>
      <View
        onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}
        style={[styles.header, isHeaderOpaque && styles.opaque]}
      >
        {header}
      </View>
      <ScrollView
        {...scrollProps}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) =>
          setIsHeaderOpaque(nativeEvent.contentOffset.y > Math.max(heroHeight - headerHeight, 0))
        }
      >
        <View onLayout={({ nativeEvent }) => setHeroHeight(nativeEvent.layout.height)}>{hero}</View>
        {children}
      </ScrollView>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
  opaque: { backgroundColor: colors.background },
}));
