import type { CalendarMonth, CurrencyCode, MonthlyRecap } from '@iou/core';
import { useLingui } from '@lingui/react/macro';
import Share from 'lucide-react-native/icons/share';
import { useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { useLanguage } from '../../i18n/language';
import { useServices } from '../../services/useServices';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/metrics';
import { buildRecapSentences } from './recapSentences';
import { useMonthName } from './useMonthName';

interface RecapCardProps {
  month: CalendarMonth;
  recap: MonthlyRecap;
  firstCurrency: CurrencyCode;
}

export function RecapCard({ month, recap, firstCurrency }: RecapCardProps): ReactNode {
  const { t } = useLingui();
  const { imageSharer, toaster, reportError } = useServices();
  const imageRef = useRef<View>(null);
  const monthName = useMonthName(month);
  const title = t`${monthName} recap`;
  const [headline, ...details] = buildRecapSentences(recap, firstCurrency, useLanguage());

  async function shareRecap(): Promise<void> {
    try {
      await imageSharer.shareView(imageRef, title);
    } catch (error) {
      reportError(error);
      toaster.showError(t`Couldn’t share the image. Try again.`);
    }
  }

  // The button is a sibling of the captured view, so that the image does not contain it.
  return (
    <View>
      <View ref={imageRef} collapsable={false}>
        <Card background="primary" style={styles.card}>
          <Text
            role="heading"
            variant="caption"
            weight={700}
            color="onPrimary"
            style={styles.title}
          >
            {title}
          </Text>
          <Text variant="heading" color="onPrimary">
            {headline}
          </Text>
          <View>
            {details.map((sentence) => (
              <Text key={sentence} variant="secondary" color="onPrimary">
                {sentence}
              </Text>
            ))}
          </View>
        </Card>
      </View>
      <View style={styles.shareButton}>
        <IconButton
          icon={Share}
          label={t`Share recap`}
          color="onPrimary"
          background="primary"
          onPress={shareRecap}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingVertical: 20 },
  title: { marginEnd: MIN_TOUCH_SIZE },
  shareButton: { position: 'absolute', top: 6, end: 6 },
});
