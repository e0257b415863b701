import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/context/ThemeContext';

import { AppText } from './AppText';
import { Panel } from './Panel';
import { SectionLabel } from './SectionLabel';

type Props = { title?: string; footnote?: string; children: ReactNode };

/** Rows on one panel, with dividers between them. */
export function RowGroup({ title, footnote, children }: Props): ReactNode {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.group}>
      {title !== undefined && <SectionLabel title={title} />}
      <Panel style={styles.panel}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <View style={styles.divider} />}
            {row}
          </Fragment>
        ))}
      </Panel>
      {footnote !== undefined && (
        <AppText variant="caption" color="textSecondary" style={styles.footnote}>
          {footnote}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  group: { gap: 8 },
  panel: { padding: 0 },
  divider: { height: 1, marginHorizontal: 16, backgroundColor: colors.border },
  footnote: { paddingHorizontal: 4 },
}));
