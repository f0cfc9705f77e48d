import {
  addPaybackUrls,
  buildDraftUrl,
  buildMailSubject,
  logNudge,
  type DraftTarget,
  type NudgedItems,
  type NudgeStyle,
} from '@iou/core';
import { useLingui } from '@lingui/react/macro';
import { useNavigation } from 'expo-router';
import { useRef, useState } from 'react';
import { Platform } from 'react-native';
import { useServices } from '../../services/useServices';
import { useCommitAction } from '../../state/useCommitAction';
import { usePaybackUrls } from './usePaybackUrls';

/**
 * The composer's state at the time of a press. Logging a nudge marks the link responses on `items`
 * as handled, which must not include one that arrives later.
 */
interface Nudge {
  items: NudgedItems;
  text: string;
  style: NudgeStyle;
  includesLinks: boolean;
}

interface NudgeDelivery {
  shareMessage: () => Promise<void>;
  openDraft: (target: DraftTarget) => Promise<void>;
  copyMessage: () => Promise<void>;
  /** `null` until the message is copied. */
  logCopiedMessage: (() => Promise<void>) | null;
}

export function useNudgeDelivery(nudge: Nudge, onLogged: () => void): NudgeDelivery {
  const { t } = useLingui();
  const { shareSheet, urlOpener, clipboard, toaster, haptics } = useServices();
  const navigation = useNavigation();
  const commitAction = useCommitAction();
  const getPaybackUrls = usePaybackUrls();
  const isDelivering = useRef(false);
  const [copiedNudge, setCopiedNudge] = useState<Nudge | null>(null);

  async function commitNudge({ items, style: { tone, locale } }: Nudge): Promise<void> {
    const isSaved = await commitAction(
      (context) => items.flatMap((item) => logNudge(item, { tone, locale }, context)),
      { undoMessage: t`Nudge logged` },
    );
    if (isSaved && navigation.isFocused()) onLogged();
  }

  /** Passes the text with its links to `deliver`, unless the composer closes while they load. */
  async function deliverText(deliver: (text: string) => Promise<void>): Promise<void> {
    if (isDelivering.current) return;
    isDelivering.current = true;
    try {
      const urls = nudge.includesLinks ? await getPaybackUrls(nudge.items) : [];
      if (urls === null || !navigation.isFocused()) return;
      await deliver(addPaybackUrls(nudge.text.trim(), urls, nudge.style.locale));
    } finally {
      isDelivering.current = false;
    }
  }

  return {
    shareMessage: () =>
      deliverText(async (text) => {
        if ((await shareSheet.shareText(text)) !== 'dismissed') await commitNudge(nudge);
      }),
    openDraft: (target) =>
      deliverText(async (body) => {
        const subject = buildMailSubject(nudge.items, nudge.style.locale);
        const url = buildDraftUrl(target, { subject, body }, Platform.OS);
        if (await urlOpener.openUrl(url)) await commitNudge(nudge);
        else toaster.showError(t`Couldn’t open that app. Use “Send via…” instead.`);
      }),
    copyMessage: () =>
      deliverText(async (text) => {
        await clipboard.copyText(text);
        haptics.playEffect('success');
        setCopiedNudge(nudge);
      }),
    logCopiedMessage: copiedNudge && (() => commitNudge(copiedNudge)),
  };
}
