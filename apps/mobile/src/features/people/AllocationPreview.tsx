import type { PaymentAllocation } from '@iou/core';
import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { AmountRow } from '../../components/AmountRow';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { SectionTitle } from '../../components/SectionTitle';
import { useFormatter } from '../../i18n/language';

const MAX_ROW_COUNT = 20;

function AllocationRow({ allocation }: { allocation: PaymentAllocation }): ReactNode {
  const { t } = useLingui();
  const { formatMoney } = useFormatter();
  const { item, payment, remainingMinorUnits } = allocation;
  const remaining = formatMoney({ ...payment, amountMinorUnits: remainingMinorUnits });
  const isPaidInFull = remainingMinorUnits === 0;
  return (
    <AmountRow
      label={item.title}
      description={isPaidInFull ? t`Paid in full` : t`${remaining} left`}
      descriptionColor={isPaidInFull ? 'primary' : 'textSecondary'}
      amount={payment.amountMinorUnits > 0 ? { text: formatMoney(payment) } : null}
    />
  );
}

export function AllocationPreview({
  allocations,
}: {
  allocations: PaymentAllocation[];
}): ReactNode {
  const { t } = useLingui();
  const itemCount = allocations.length - MAX_ROW_COUNT;
  return (
    <>
      <SectionTitle>{t`Oldest first`}</SectionTitle>
      <RowGroup>
        {allocations.slice(0, MAX_ROW_COUNT).map((allocation) => (
          <AllocationRow key={allocation.item.id} allocation={allocation} />
        ))}
        {itemCount > 0 && (
          <Row
            label={t({ message: plural(itemCount, { one: '# more item', other: '# more items' }) })}
            color="textSecondary"
          />
        )}
      </RowGroup>
    </>
  );
}
