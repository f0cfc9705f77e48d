import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/metrics';
import { useColors } from '../theme/useTheme';
import { Card } from './Card';

export function Separator(): ReactNode {
  return <View style={[styles.separator, { backgroundColor: useColors().border }]} />;
}

/** A card of rows with a separator between each two. */
export function RowGroup({ children }: { children: ReactNode }): ReactNode {
  const rows = Children.toArray(children);
  return (
    <Card style={styles.group}>
      {rows.flatMap((row, index) => (index === 0 ? [row] : [<Separator key={index} />, row]))}
    </Card>
  );
}

/** One row of a virtualized list that looks like a `RowGroup`. */
export function GroupedListRow({
  isFirst,
  isLast,
  children,
}: {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}): ReactNode {
  return (
    <Card style={[styles.group, !isFirst && styles.squareTop, !isLast && styles.squareBottom]}>
      {!isFirst && <Separator />}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  group: { paddingVertical: 0, paddingHorizontal: SPACING.lg },
  separator: { height: 1 },
  squareTop: { borderTopStartRadius: 0, borderTopEndRadius: 0 },
  squareBottom: { borderBottomStartRadius: 0, borderBottomEndRadius: 0 },
});
