import { getTextDirection, LOCALE_NAMES, LOCALES } from '@iou/core';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import Lock from 'lucide-react-native/icons/lock';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { SelectChip } from '../../components/Select';
import { TextInput } from '../../components/TextInput';
import { useHasPaidFeature } from '../../state/useLocalState';
import { SPACING } from '../../theme/metrics';
import { getTextStyle } from '../../theme/typography';
import type { NudgeMessage } from './useNudgeMessage';

const LOCALE_OPTIONS = LOCALES.map((value) => ({ value, label: LOCALE_NAMES[value] }));
const MESSAGE_FONT_SIZE = 17;

function WriteChip({ onWrite }: { onWrite: () => Promise<void> }): ReactNode {
  const { t } = useLingui();
  if (useHasPaidFeature('aiNudges')) {
    return <Chip label={t`Write`} icon={Sparkles} tint="primary" onPress={onWrite} />;
  }
  return (
    <Chip
      label={t`Write · Pro`}
      icon={Lock}
      tint="primary"
      onPress={() => router.navigate('/paywall?feature=aiNudges')}
    />
  );
}

interface MessageCardProps {
  message: NudgeMessage;
  canWrite: boolean;
  /** `null` hides the Copy button. */
  onCopy: (() => Promise<void>) | null;
}

export function MessageCard({ message, canWrite, onCopy }: MessageCardProps): ReactNode {
  const { t } = useLingui();
  const { locale } = message.style;
  const direction = getTextDirection(locale);
  return (
    <Card style={styles.card}>
      <TextInput
        aria-label={t`Message`}
        placeholder={t`Type your message`}
        multiline
        scrollEnabled={false}
        value={message.text}
        onChangeText={message.editText}
        // The message's language, not the app's, decides its font and direction.
        style={[
          styles.input,
          getTextStyle(locale, 'body', { fontSize: MESSAGE_FONT_SIZE }),
          { writingDirection: direction, textAlign: direction === 'rtl' ? 'right' : 'left' },
        ]}
      />
      <View style={styles.actions}>
        {canWrite && <WriteChip onWrite={message.writeText} />}
        <SelectChip
          title={t`Message language`}
          tint="neutral"
          options={LOCALE_OPTIONS}
          value={locale}
          onChange={(selectedLocale) => message.changeStyle({ locale: selectedLocale })}
        />
        {onCopy && (
          <View style={styles.lastAction}>
            <Chip label={t`Copy`} icon={Copy} tint="neutral" onPress={onCopy} />
          </View>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingBottom: SPACING.md },
  input: { minHeight: 96 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  lastAction: { marginStart: 'auto' },
});
