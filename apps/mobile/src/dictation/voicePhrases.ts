import type { Locale } from '@iou/core';

/** As declared in `native/ios/<locale>.lproj`. Siri has no Urdu. */
export const SIRI_PHRASES: Record<Locale, string> = {
  en: 'Add to IOU',
  es: 'Añadir a IOU',
  hi: 'IOU में जोड़ें',
  ur: 'Add to IOU',
  ar: 'أضف إلى IOU',
};

/** Google, not the app, defines the wording of the `CREATE_THING` capability. */
export const ASSISTANT_PHRASE = 'Create Sam owes me 50 in IOU';
