import type { Product } from '@iou/core';
import { useLingui } from '@lingui/react/macro';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { goBack } from '../../components/goBack';
import { ScrollBody } from '../../components/ScrollBody';
import { useServices } from '../../services/useServices';
import { BenefitList } from './BenefitList';

export function CurrentPlan({ product }: { product: Product }): ReactNode {
  const { t } = useLingui();
  const { billing, toaster, reportError } = useServices();
  const descriptions: Record<Product, string> = {
    monthly: t`You’re on the monthly plan.`,
    yearly: t`You’re on the yearly plan.`,
    lifetime: t`It’s yours for life. Thank you!`,
  };

  async function openSubscriptionSettings(): Promise<void> {
    try {
      await billing.openSubscriptionSettings(product);
    } catch (error) {
      reportError(error);
      toaster.showError(t`The store didn’t respond. Please try again.`);
    }
  }

  const footer = (
    <>
      {product !== 'lifetime' && (
        <Button
          variant="surface"
          label={t`Manage subscription`}
          onPress={openSubscriptionSettings}
        />
      )}
      <Button label={t`Done`} onPress={goBack} />
    </>
  );
  return (
    <ScrollBody footer={footer}>
      <EmptyState icon={BadgeCheck} title={t`You have IOU Pro`} message={descriptions[product]} />
      <Card>
        <BenefitList />
      </Card>
    </ScrollBody>
  );
}
