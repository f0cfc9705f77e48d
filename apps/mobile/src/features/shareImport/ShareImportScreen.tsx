import { useLingui } from '@lingui/react/macro';
import { useEffect, useState, type ReactNode } from 'react';
import { LoadingState } from '../../components/LoadingState';
import { Sheet } from '../../components/Sheet';
import { useServices } from '../../services/useServices';
import { ImportNotice } from './ImportNotice';
import { MessagePicker } from './MessagePicker';
import { useImportState } from './useImportState';

export function ShareImportScreen(): ReactNode {
  const { t } = useLingui();
  const { shareInbox } = useServices();
  const [content, setContent] = useState(() => shareInbox.getContent());
  const state = useImportState(content);

  useEffect(() => {
    const unsubscribe = shareInbox.subscribe(() => setContent(shareInbox.getContent()));
    return () => {
      unsubscribe();
      shareInbox.clearContent();
    };
  }, [shareInbox]);

  return (
    <Sheet title={t`Add from a chat`}>
      {state.status === 'reading' && (
        <LoadingState message={t`Reading the screenshot on this phone…`} />
      )}
      {state.status === 'found' && <MessagePicker messages={state.messages} />}
      {state.status !== 'reading' && state.status !== 'found' && (
        <ImportNotice status={state.status} onContent={setContent} />
      )}
    </Sheet>
  );
}
