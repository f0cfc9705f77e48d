import { useLingui } from '@lingui/react/macro';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, SCREEN_MARGIN, SPACING } from '../theme/metrics';
import { goBack } from './goBack';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface HeaderProps {
  /** A string is shown as the heading. */
  title?: ReactNode;
  actions?: ReactNode;
}

function HeaderBar({
  leading,
  title,
  actions,
  isLarge = false,
  isTopAligned = false,
}: HeaderProps & { leading?: ReactNode; isLarge?: boolean; isTopAligned?: boolean }): ReactNode {
  return (
    <View style={[styles.bar, isTopAligned && styles.topAligned]}>
      {leading}
      <View style={styles.title}>
        {typeof title === 'string' ? (
          <Text role="heading" variant={isLarge ? 'title' : 'heading'} numberOfLines={2}>
            {title}
          </Text>
        ) : (
          title
        )}
      </View>
      {actions}
    </View>
  );
}

export function TabHeader(props: HeaderProps): ReactNode {
  return <HeaderBar isLarge {...props} />;
}

export function BackHeader(props: HeaderProps): ReactNode {
  const { t } = useLingui();
  return (
    <HeaderBar
      leading={<IconButton icon={ChevronLeft} label={t`Back`} onPress={goBack} />}
      {...props}
    />
  );
}

export function CloseHeader({
  title,
  actions,
  onClose,
}: HeaderProps & { onClose: () => void }): ReactNode {
  const { t } = useLingui();
  return (
    <HeaderBar
      title={title}
      isTopAligned
      actions={
        <>
          {actions}
          <IconButton icon={X} label={t`Close`} onPress={onClose} />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.md,
  },
  topAligned: { alignItems: 'flex-start' },
  title: { flex: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
