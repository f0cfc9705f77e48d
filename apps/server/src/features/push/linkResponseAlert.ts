import { isolateText, type LinkResponse, type Locale } from '@iou/core';
import type { PushMessage } from '../../services/pushSender';

interface AlertTexts {
  title: string;
  link_done: string;
  link_more_time: string;
}

const ALERT_TEXTS: Record<Locale, AlertTexts> = {
  en: { title: 'Reply received', link_done: 'marked as done', link_more_time: 'needs more time' },
  es: {
    title: 'Respuesta recibida',
    link_done: 'dice que ya está',
    link_more_time: 'necesita más tiempo',
  },
  hi: { title: 'जवाब आया है', link_done: 'पूरा होने की सूचना दी है', link_more_time: 'और समय चाहिए' },
  ur: {
    title: 'جواب آ گیا ہے',
    link_done: 'مکمل ہونے کی اطلاع دی ہے',
    link_more_time: 'مزید وقت چاہیے',
  },
  ar: { title: 'وصلك رد', link_done: 'وصل تأكيد بالإتمام', link_more_time: 'مطلوب وقت إضافي' },
};

export function buildLinkResponseAlert(
  itemTitle: string,
  response: LinkResponse,
  locale: Locale,
): NonNullable<PushMessage['alert']> {
  const texts = ALERT_TEXTS[locale];
  const summary =
    response.type === 'link_reply' ? isolateText(response.payload.message) : texts[response.type];
  return { title: texts.title, body: `${isolateText(itemTitle)}: ${summary}` };
}
