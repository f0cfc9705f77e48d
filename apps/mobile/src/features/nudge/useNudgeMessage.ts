import {
  addGreeting,
  buildNudgeTemplate,
  type NudgeDefaults,
  type NudgedItems,
  type NudgeStyle,
} from '@iou/core';
import { useLingui } from '@lingui/react/macro';
import { useRef, useState } from 'react';
import { useServices } from '../../services/useServices';
import { useAccount } from '../../state/contexts';
import { useToday } from '../../state/useLocalState';
import { requestNudgeBody } from './requestNudgeBody';

/** A template holds no text, so that it follows changes of the items. */
type Content = { source: 'template' | 'fallback' } | { source: 'writer' | 'user'; text: string };

export interface NudgeMessage {
  text: string;
  style: NudgeStyle;
  isEdited: boolean;
  hasWriterFailed: boolean;
  editText: (text: string) => void;
  /** Replaces the text with the template for the new style. */
  changeStyle: (changes: Partial<NudgeStyle>) => Promise<void>;
  /** Replaces the text with one from the server, about the first item. */
  writeText: () => Promise<void>;
}

export function useNudgeMessage(items: NudgedItems, { tone, locale }: NudgeDefaults): NudgeMessage {
  const { t } = useLingui();
  const { dialogs, localization } = useServices();
  const account = useAccount();
  const today = useToday();
  const [style, setStyle] = useState<NudgeStyle>(() => ({
    tone,
    locale,
    region: localization.getDeviceSettings().region,
  }));
  const [content, setContent] = useState<Content>({ source: 'template' });
  const attemptCount = useRef(0);
  /** Counts the changes of `content`, so that a late response does not overwrite a newer one. */
  const revision = useRef(0);
  const isEdited = content.source === 'user';

  function replaceContent(nextContent: Content): void {
    revision.current += 1;
    setContent(nextContent);
  }

  function confirmReplacement(): Promise<boolean> {
    return dialogs.requestConfirmation({
      title: t`Replace your edited message?`,
      confirmLabel: t`Replace`,
      cancelLabel: t`Keep editing`,
      isDestructive: true,
    });
  }

  async function changeStyle(changes: Partial<NudgeStyle>): Promise<void> {
    const nextStyle = { ...style, ...changes };
    if (nextStyle.tone === style.tone && nextStyle.locale === style.locale) return;
    if (isEdited && !(await confirmReplacement())) return;
    setStyle(nextStyle);
    replaceContent({ source: 'template' });
  }

  async function writeText(): Promise<void> {
    if (isEdited && !(await confirmReplacement())) return;
    const [{ id: itemId, personName }] = items;
    const requestRevision = revision.current;
    const attemptIndex = attemptCount.current;
    attemptCount.current += 1;

    const body = await requestNudgeBody(account, { itemId, ...style, attemptIndex });
    if (revision.current !== requestRevision) return;
    if (body === null) replaceContent({ source: 'fallback' });
    else replaceContent({ source: 'writer', text: addGreeting(body, personName, style) });
  }

  return {
    text: 'text' in content ? content.text : buildNudgeTemplate(items, style, today),
    style,
    isEdited,
    hasWriterFailed: content.source === 'fallback',
    editText: (text) => replaceContent({ source: 'user', text }),
    changeStyle,
    writeText,
  };
}
