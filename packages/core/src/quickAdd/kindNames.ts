import type { ItemKind } from '../contracts';
import type { Locale } from '../locales';

const KIND_NAMES: Record<ItemKind, Record<Locale, string>> = {
  money: { en: 'Money', es: 'Dinero', hi: 'पैसे', ur: 'رقم', ar: 'مال' },
  item: { en: 'Item', es: 'Objeto', hi: 'सामान', ur: 'چیز', ar: 'غرض' },
  refund: { en: 'Refund', es: 'Reembolso', hi: 'रिफ़ंड', ur: 'ریفنڈ', ar: 'استرداد' },
  delivery: { en: 'Delivery', es: 'Entrega', hi: 'डिलीवरी', ur: 'ڈیلیوری', ar: 'توصيل' },
  approval: { en: 'Approval', es: 'Aprobación', hi: 'मंज़ूरी', ur: 'منظوری', ar: 'موافقة' },
  reply: { en: 'Reply', es: 'Respuesta', hi: 'जवाब', ur: 'جواب', ar: 'رد' },
  promise: { en: 'Promise', es: 'Promesa', hi: 'वादा', ur: 'وعدہ', ar: 'وعد' },
  other: { en: 'Other', es: 'Otro', hi: 'अन्य', ur: 'دیگر', ar: 'أخرى' },
};

export function getKindName(kind: ItemKind, locale: Locale): string {
  return KIND_NAMES[kind][locale];
}
