import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS } from '@/constants/layout';
import { createThemedStyles } from '@/context/ThemeContext';

import { AppText } from './AppText';
import { FieldError } from './FieldError';
import { Panel } from './Panel';
import { SectionLabel } from './SectionLabel';

type Props = { title?: string; footnote?: string; error?: string | null; children: ReactNode };

/** Rows on one panel, with dividers between them. */
export function RowGroup({ title, footnote, error, children }: Props): ReactNode {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  // One labelled row is a form field, and takes the shape of a `TextField`.
  const isField = title !== undefined && rows.length === 1;
  return (
    <View style={styles.group}>
      {title !== undefined && <SectionLabel title={title} />}
      <Panel style={[styles.panel, isField && styles.field, error ? styles.invalid : null]}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <View style={styles.divider} />}
            {row}
          </Fragment>
        ))}
      </Panel>
      {error ? <FieldError message={error} /> : null}
      {footnote !== undefined && (
        <AppText variant="caption" color="textSecondary">
          {footnote}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  group: { gap: 8 },
  panel: { padding: 0 },
  field: { borderRadius: RADIUS.small },
  invalid: { borderColor: colors.danger },
  divider: { height: 1, marginHorizontal: 16, backgroundColor: colors.border },
}));
