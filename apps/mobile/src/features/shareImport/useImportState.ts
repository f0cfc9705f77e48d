import {
  readScreenshot,
  readSharedText,
  type CapturedMessage,
  type ScreenshotContent,
} from '@iou/core';
import { useEffect, useMemo, useState } from 'react';
import { useLanguage } from '../../i18n/language';
import type { SharedContent } from '../../services/shareInbox';
import { useServices } from '../../services/useServices';
import { useHasPaidFeature, useProfile } from '../../state/useLocalState';

export type ImportNoticeStatus =
  'idle' | 'locked' | 'nothing_found' | 'unsupported_script' | 'unreadable_image';

export type ImportState =
  | { status: 'found'; messages: CapturedMessage[] }
  | { status: 'reading' }
  | { status: ImportNoticeStatus };

type Recognition = ScreenshotContent | 'failed';

/** Returns `null` while `imageUri` is being read, or is `null`. */
function useRecognition(imageUri: string | null): Recognition | null {
  const { textRecognizer, reportError } = useServices();
  const [result, setResult] = useState<{ imageUri: string; recognition: Recognition }>();

  useEffect(() => {
    if (imageUri === null) return undefined;
    let isCurrent = true;
    void textRecognizer
      .recognizeText(imageUri)
      .then(readScreenshot)
      .catch((error: unknown) => {
        reportError(error);
        return 'failed' as const;
      })
      .then((recognition) => {
        if (isCurrent) setResult({ imageUri, recognition });
      });
    return () => {
      isCurrent = false;
    };
  }, [imageUri, textRecognizer, reportError]);
  return result?.imageUri === imageUri ? result.recognition : null;
}

/** Reads `content` into messages. A screenshot is read once the tier allows it. */
export function useImportState(content: SharedContent | null): ImportState {
  const { displayName } = useProfile();
  const usesArabicScript = useLanguage().direction === 'rtl';
  const canReadImages = useHasPaidFeature('screenshotImport');
  const recognition = useRecognition(
    content?.type === 'image' && canReadImages ? content.imageUri : null,
  );

  return useMemo(() => {
    if (content === null) return { status: 'idle' };
    if (content.type === 'text') {
      const messages = readSharedText(content.text, displayName);
      return messages.length > 0 ? { status: 'found', messages } : { status: 'nothing_found' };
    }
    if (!canReadImages) return { status: 'locked' };
    if (recognition === null) return { status: 'reading' };
    if (recognition === 'failed') return { status: 'unreadable_image' };

    const { messages, hasUnreadableMessages } = recognition;
    if (messages.length > 0) return { status: 'found', messages };
    return {
      status: hasUnreadableMessages || usesArabicScript ? 'unsupported_script' : 'nothing_found',
    };
  }, [content, displayName, canReadImages, recognition, usesArabicScript]);
}
