import type { Product } from '@iou/core';
import { useLingui } from '@lingui/react/macro';
import Store from 'lucide-react-native/icons/store';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { LoadingState } from '../../components/LoadingState';
import { ScrollBody } from '../../components/ScrollBody';
import { Text } from '../../components/Text';
import { useServices } from '../../services/useServices';
import { useIsOnline } from '../../state/useIsOnline';
import { SPACING } from '../../theme/metrics';
import { useHasLargeText } from '../../theme/useHasLargeText';
import { BenefitList } from './BenefitList';
import { OfferOption } from './OfferOption';
import { OutcomeBanner } from './OutcomeBanner';
import { PaywallLinks } from './PaywallLinks';
import { useCheckout } from './useCheckout';
import { useOffers } from './useOffers';
import { getYearlySavingPercent } from './yearlySaving';

export function PlanChooser(): ReactNode {
  const { t } = useLingui();
  const { haptics } = useServices();
  const isOnline = useIsOnline();
  const hasLargeText = useHasLargeText();
  const { offers, reloadOffers } = useOffers();
  const { isBusy, outcome, startPurchase, startRestoration } = useCheckout();
  const [chosenProduct, setChosenProduct] = useState<Product | null>(null);
  const selectedProduct = chosenProduct ?? offers?.[0]?.product;
  const hasOpenPayment = outcome?.status === 'pending' || outcome?.status === 'unconfirmed';

  function selectProduct(product: Product): void {
    haptics.playEffect('selection');
    setChosenProduct(product);
  }

  function renderOffers(): ReactNode {
    if (!isOnline)
      return <Banner icon={WifiOff} message={t`You’re offline. Connect to see the plans.`} />;
    if (!offers) return <LoadingState message={t`Getting prices…`} />;
    if (offers.length === 0) {
      const action = { label: t`Try again`, onPress: reloadOffers };
      return (
        <Banner icon={Store} message={t`The store isn’t available right now.`} action={action} />
      );
    }
    return (
      <View role="radiogroup" aria-label={t`Plan`} style={styles.offers}>
        {offers.map((offer) => (
          <OfferOption
            key={offer.product}
            offer={offer}
            savingPercent={offer.product === 'yearly' ? getYearlySavingPercent(offers) : null}
            isSelected={offer.product === selectedProduct}
            isDisabled={isBusy}
            onSelect={() => selectProduct(offer.product)}
          />
        ))}
        <Text variant="caption" color="textSecondary" align="center">
          {t`Subscriptions renew automatically. Cancel any time in your store account.`}
        </Text>
        <Text
          variant="caption"
          color="textSecondary"
          align="center"
        >{t`Screenshot import can’t read Arabic or Urdu, but you can paste the text.`}</Text>
      </View>
    );
  }

  const footer = (
    <>
      {outcome && <OutcomeBanner outcome={outcome} />}
      <Button
        label={t`Continue`}
        isDisabled={!isOnline || !offers?.length || hasOpenPayment}
        isLoading={isBusy}
        onPress={() => selectedProduct && startPurchase(selectedProduct)}
      />
      <PaywallLinks isRestoreDisabled={isBusy} onRestore={startRestoration} />
    </>
  );
  // Large benefits would fill the sheet, and leave Continue without a visible price.
  return (
    <ScrollBody footer={footer}>
      {!hasLargeText && <BenefitList />}
      {renderOffers()}
      {hasLargeText && <BenefitList />}
    </ScrollBody>
  );
}

const styles = StyleSheet.create({ offers: { gap: SPACING.sm } });
