import type { FileErrorCause } from '@iou/core';
import { useLingui } from '@lingui/react/macro';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileUp from 'lucide-react-native/icons/file-up';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Split from 'lucide-react-native/icons/split';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconBadge } from '../../components/IconBadge';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { ScrollBody } from '../../components/ScrollBody';
import { useLanguage } from '../../i18n/language';
import { describeFileError } from './importMessages';

interface FileChooserProps {
  /** Why the previous file was rejected. */
  rejectionCause: FileErrorCause | null;
  onChooseFile: () => Promise<void>;
}

export function FileChooser({ rejectionCause, onChooseFile }: FileChooserProps): ReactNode {
  const { t } = useLingui();
  const language = useLanguage();
  return (
    <ScrollBody footer={<Button label={t`Choose a CSV file`} onPress={onChooseFile} />}>
      {rejectionCause && (
        <Banner
          icon={TriangleAlert}
          tint="danger"
          message={describeFileError(rejectionCause, language)}
        />
      )}
      <EmptyState
        icon={FileUp}
        title={t`Bring your list with you`}
        message={t`You’ll see everything before it’s saved. Items you already have are skipped.`}
      />
      <RowGroup>
        <Row
          leading={<IconBadge icon={FileSpreadsheet} />}
          label={t`Your own spreadsheet`}
          description={t`One row per debt or invoice, saved as CSV`}
        />
        <Row
          leading={<IconBadge icon={Split} />}
          label="Splitwise"
          description={t`A friend’s or a group’s export`}
        />
        <Row
          leading={<IconBadge icon={Hourglass} />}
          label={t`An export from this app`}
          description={t`With its balances and statuses`}
        />
      </RowGroup>
    </ScrollBody>
  );
}
