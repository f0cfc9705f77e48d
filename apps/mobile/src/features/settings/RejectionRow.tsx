import { useLingui } from '@lingui/react/macro';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { useFormatter } from '../../i18n/language';
import { useAccount } from '../../state/contexts';
import { useDataset } from '../../state/useLocalState';
import type { RejectedMutation } from '../../store/outboxStorage';
import { getMutationDetails, MUTATION_LABELS, REASON_DESCRIPTIONS } from './rejectionDescriptions';

export function RejectionRow({ rejection }: { rejection: RejectedMutation }): ReactNode {
  const { t } = useLingui();
  const { store } = useAccount();
  const { id, mutation, reason } = rejection;
  const formatter = useFormatter();
  const details = getMutationDetails(mutation, useDataset(), formatter);
  return (
    <Row
      label={formatter.joinParts([t(MUTATION_LABELS[mutation.type]), ...details])}
      description={t(REASON_DESCRIPTIONS[reason])}
      trailing={
        <IconButton
          icon={X}
          label={t`Dismiss`}
          background="surfaceMuted"
          size={32}
          onPress={() => store.dismissRejection(id)}
        />
      }
    />
  );
}
