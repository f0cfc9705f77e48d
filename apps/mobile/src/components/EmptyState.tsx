import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tint } from '../theme/colors';
import { SPACING } from '../theme/metrics';
import { CenteredContent } from './CenteredContent';
import { IconBadge } from './IconBadge';
import { Text } from './Text';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  tint?: Tint;
  /** What the user can do next. */
  children?: ReactNode;
}

/** Fills the free space of a screen in its empty, error, locked or success state. */
export function EmptyState({
  icon,
  title,
  message,
  tint = 'primary',
  children,
}: EmptyStateProps): ReactNode {
  return (
    <CenteredContent>
      <IconBadge icon={icon} tint={tint} size={104} />
      <View style={styles.text}>
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        {message !== undefined && (
          <Text color="textSecondary" align="center">
            {message}
          </Text>
        )}
      </View>
      {Boolean(children) && <View style={styles.actions}>{children}</View>}
    </CenteredContent>
  );
}

const styles = StyleSheet.create({
  text: { gap: SPACING.sm, marginTop: SPACING.sm, maxWidth: '100%' },
  actions: { gap: SPACING.sm, minWidth: 160, maxWidth: '100%' },
});
