import { PortalProvider } from '@gorhom/portal';
import { createContext, type Dispatch, type ReactNode, type SetStateAction, useState } from 'react';
import { StyleSheet, View } from 'react-native';

export const OpenSheetCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

type Props = { children: ReactNode };

/** Hosts sheets, and hides the screen behind an open one from screen readers. */
export function SheetProvider({ children }: Props): ReactNode {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  return (
    <OpenSheetCountContext value={setOpenSheetCount}>
      <PortalProvider>
        <View aria-hidden={openSheetCount > 0} collapsable={false} style={styles.screen}>
          {children}
        </View>
      </PortalProvider>
    </OpenSheetCountContext>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
