import { useLingui } from '@lingui/react/macro';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { Row } from '../components/Row';
import { RowGroup } from '../components/RowGroup';
import { useLanguage } from '../i18n/language';
import { ASSISTANT_PHRASE, SIRI_PHRASES } from './voicePhrases';

export function VoicePhraseHint(): ReactNode {
  const { t } = useLingui();
  const { locale, formatter } = useLanguage();
  const isAndroid = Platform.OS === 'android';
  const phrase = formatter.isolateText(isAndroid ? ASSISTANT_PHRASE : SIRI_PHRASES[locale]);
  return (
    <RowGroup>
      <Row
        icon={AudioLines}
        label={isAndroid ? t`Tell Google Assistant “${phrase}”` : t`Tell Siri “${phrase}”`}
        description={t`Works even when the app is closed.`}
      />
    </RowGroup>
  );
}
