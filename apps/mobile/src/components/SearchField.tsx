import { MAX_LENGTHS } from '@iou/core';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../theme/metrics';
import { useColors } from '../theme/useTheme';
import { Icon } from './Icon';
import { TextInput } from './TextInput';

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
}

export function SearchField({ label, ...inputProps }: SearchFieldProps): ReactNode {
  return (
    <View style={[styles.field, { backgroundColor: useColors().surface }]}>
      <Icon icon={Search} color="textSecondary" size={18} />
      <TextInput
        aria-label={label}
        placeholder={label}
        maxLength={MAX_LENGTHS.title}
        autoCapitalize="none"
        autoCorrect={false}
        clearButtonMode="while-editing"
        returnKeyType="search"
        style={styles.input}
        {...inputProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.pill,
  },
  input: { flex: 1, minHeight: MIN_TOUCH_SIZE },
});
