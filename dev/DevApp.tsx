import { SwitchbackApp } from '@/SwitchbackApp';
import { type ReactNode, Suspense, use, useEffect, useState } from 'react';
import { DevSettings, Modal, Platform, StyleSheet, useWindowDimensions, View } from 'react-native';

import type { DevEnvironment } from './create-dev-environment';
import { DevControls } from './DevControls';

type Props = { environmentPromise: Promise<DevEnvironment> };

// From this width the page's margin beside the app's centred column fits the controls.
const SIDE_PANEL_MIN_WINDOW_WIDTH = 1120;

/** The controls open from the phone's developer menu, and sit in the margin of a wide browser. */
function LoadedDevApp({ environmentPromise }: Props): ReactNode {
  const environment = use(environmentPromise);
  const { width } = useWindowDimensions();
  const [launchCount, setLaunchCount] = useState(0);
  const [isModalOpen, setIsModalOpen] = useState(false);
  const isBrowser = Platform.OS === 'web';

  useEffect(() => {
    if (!isBrowser) DevSettings.addMenuItem('Switchback controls', () => setIsModalOpen(true));
  }, [isBrowser]);

  const controls = (
    <DevControls environment={environment} onRestart={() => setLaunchCount(launchCount + 1)} />
  );
  return (
    <>
      <SwitchbackApp key={launchCount} services={environment.services} />
      {isBrowser && width >= SIDE_PANEL_MIN_WINDOW_WIDTH && (
        <View style={styles.sidePanel}>{controls}</View>
      )}
      <Modal
        visible={isModalOpen}
        presentationStyle="pageSheet"
        animationType="slide"
        allowSwipeDismissal
        onRequestClose={() => setIsModalOpen(false)}
      >
        {controls}
      </Modal>
    </>
  );
}

export function DevApp({ environmentPromise }: Props): ReactNode {
  return (
    <Suspense>
      <LoadedDevApp environmentPromise={environmentPromise} />
    </Suspense>
  );
}

const styles = StyleSheet.create({
  sidePanel: { position: 'absolute', top: 0, bottom: 0, right: 0, width: 260 },
});
