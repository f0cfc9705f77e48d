import { getDraftTargets, type DraftChannel, type DraftTarget } from '@iou/core';
import { useLingui } from '@lingui/react/macro';
import type { LucideIcon } from 'lucide-react-native';
import Mail from 'lucide-react-native/icons/mail';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import MessageSquare from 'lucide-react-native/icons/message-square';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { useServices } from '../../services/useServices';
import { SPACING } from '../../theme/metrics';

interface DraftButtonsProps {
  contact: string;
  isDisabled: boolean;
  onPress: (target: DraftTarget) => Promise<void>;
}

/** One button for each app that can reach `contact`. */
export function DraftButtons({ contact, isDisabled, onPress }: DraftButtonsProps): ReactNode {
  const { t } = useLingui();
  const { localization } = useServices();
  const targets = useMemo(
    () => getDraftTargets(contact, localization.getDeviceSettings().region),
    [contact, localization],
  );
  const buttons: Record<DraftChannel, { label: string; icon: LucideIcon }> = {
    whatsApp: { label: t`WhatsApp`, icon: MessageCircle },
    sms: { label: t({ message: 'Text', context: 'SMS' }), icon: MessageSquare },
    mail: { label: t`Mail`, icon: Mail },
  };
  return (
    <View style={styles.row}>
      {targets.map((target) => (
        <Button
          key={target.channel}
          {...buttons[target.channel]}
          variant="surface"
          isDisabled={isDisabled}
          onPress={() => onPress(target)}
          style={styles.button}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, marginTop: 'auto' },
  button: { flexGrow: 1 },
});
