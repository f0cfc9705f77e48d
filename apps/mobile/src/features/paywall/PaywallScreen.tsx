import { isOpen } from '@iou/core';
import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { goBack } from '../../components/goBack';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useFormatter } from '../../i18n/language';
import { useServices } from '../../services/useServices';
import { useReminderContext } from '../../state/contexts';
import { useItems, useLocalState } from '../../state/useLocalState';
import { CurrentPlan } from './CurrentPlan';
import { getHeadline } from './headlines';
import { PlanChooser } from './PlanChooser';

export function PaywallScreen(): ReactNode {
  const { t } = useLingui();
  const { haptics, toaster } = useServices();
  const { feature } = useLocalSearchParams<{ feature?: string }>();
  const { formatNumber } = useFormatter();
  const openItemCount = formatNumber(useItems().filter(isOpen).length);
  const entitlement = useLocalState((state) => state.dataset.entitlement);
  const { tier } = useReminderContext();
  const [initialTier] = useState(tier);

  // Follows the synced entitlement, so a restored or late purchase closes the sheet as well.
  const hasUpgraded = initialTier === 'free' && tier === 'pro';
  const closeAfterUpgrade = useEffectEvent(() => {
    haptics.playEffect('success');
    toaster.showSuccess(t`Welcome to IOU Pro`);
    goBack();
  });
  useEffect(() => {
    if (hasUpgraded) closeAfterUpgrade();
  }, [hasUpgraded]);

  if (entitlement && initialTier === 'pro' && tier === 'pro') {
    return (
      <Sheet>
        <CurrentPlan product={entitlement.product} />
      </Sheet>
    );
  }
  const title = (
    <Text role="heading" variant="title">
      {t(getHeadline(feature, openItemCount))}
    </Text>
  );
  return (
    <Sheet title={title}>
      <PlanChooser />
    </Sheet>
  );
}
