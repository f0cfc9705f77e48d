import { useLingui } from '@lingui/react/macro';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useFormatter } from '../../i18n/language';
import type { StoreOffer } from '../../services/billing';
import { RADII, SPACING } from '../../theme/metrics';
import { useHasLargeText } from '../../theme/useHasLargeText';
import { useColors } from '../../theme/useTheme';
import { PRODUCT_LABELS } from './productLabels';

interface OfferOptionProps {
  offer: StoreOffer;
  savingPercent: number | null;
  isSelected: boolean;
  isDisabled: boolean;
  onSelect: () => void;
}

export function OfferOption({
  offer,
  savingPercent: saving,
  isSelected,
  isDisabled,
  onSelect,
}: OfferOptionProps): ReactNode {
  const { t } = useLingui();
  const colors = useColors();
  const isStacked = useHasLargeText();
  const priceAlign = isStacked ? 'start' : 'end';
  const { isolateText, formatNumber } = useFormatter();
  const savingPercent = saving === null ? null : formatNumber(saving);
  const labels = PRODUCT_LABELS[offer.product];
  const borderColor = isSelected ? colors.primary : colors.surface;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onSelect}
      style={[styles.option, { backgroundColor: colors.surface, borderColor }]}
    >
      <Icon
        icon={isSelected ? CircleCheck : Circle}
        color={isSelected ? 'primary' : 'textSecondary'}
        size={22}
      />
      <View style={[styles.details, !isStacked && styles.columns]}>
        <View style={styles.name}>
          <Text variant="strong">{t(labels.name)}</Text>
          <Text variant="caption" color="textSecondary">
            {t(labels.billing)}
          </Text>
        </View>
        <View>
          <Text variant="strong" align={priceAlign} isAmount>
            {isolateText(offer.displayPrice)}
          </Text>
          {savingPercent !== null && (
            <Text variant="caption" weight={700} color="primary" align={priceAlign}>
              {t`Save ${savingPercent}%`}
            </Text>
          )}
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    minHeight: 62,
    borderWidth: 2,
    borderRadius: RADII.card,
  },
  details: { flex: 1 },
  columns: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
  name: { flexGrow: 1, flexShrink: 1 },
});
