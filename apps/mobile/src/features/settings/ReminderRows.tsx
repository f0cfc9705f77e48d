import type { TimeOfDay } from '@iou/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactNode } from 'react';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { useFormatter } from '../../i18n/language';
import { useNotificationPermission } from '../../notifications/useNotificationPermission';
import { useServices } from '../../services/useServices';
import { useProfile } from '../../state/useLocalState';
import { useUpdateProfile } from './useUpdateProfile';

const PERMISSION_LABELS = {
  granted: msg({ message: 'On', context: 'notification status' }),
  denied: msg({ message: 'Off', context: 'notification status' }),
  undetermined: msg`Turn on`,
};

function DigestTimeRow(): ReactNode {
  const { t } = useLingui();
  const { formatTime } = useFormatter();
  const { TimePicker } = useServices().dateTimePickers;
  const { digestTime } = useProfile();
  const updateProfile = useUpdateProfile();
  const [isOpen, setIsOpen] = useState(false);
  const title = t`Digest time`;

  function selectTime(time: TimeOfDay): void {
    setIsOpen(false);
    void updateProfile({ digestTime: time });
  }
  return (
    <>
      <Row
        icon={Clock}
        label={title}
        value={formatTime(digestTime)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <TimePicker
          title={title}
          value={digestTime}
          onSelect={selectTime}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export function ReminderRows(): ReactNode {
  const { t } = useLingui();
  const { permission, changePermission } = useNotificationPermission();
  const isDenied = permission === 'denied';
  return (
    <RowGroup>
      <Row
        icon={isDenied ? BellOff : Bell}
        label={t`Notifications`}
        description={isDenied ? t`Allow them in your phone’s settings.` : undefined}
        value={permission ? t(PERMISSION_LABELS[permission]) : ''}
        color={isDenied ? 'warning' : undefined}
        onPress={changePermission}
      />
      <DigestTimeRow />
    </RowGroup>
  );
}
