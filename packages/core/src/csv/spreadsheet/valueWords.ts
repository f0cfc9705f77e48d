import { ITEM_KINDS, type Direction, type ItemKind } from '../../contracts';
import { LOCALES } from '../../locales';
import { getKindName } from '../../quickAdd';
import { createWordMatcher } from '../cells/wordLists';

export type StatusWord = 'waiting' | 'snoozed' | 'responded' | 'resolved' | ClosingWord;
type ClosingWord = 'settled' | 'forgiven' | 'cancelled';

/** Negations come first, so that "not paid" and "partly paid" stay open. */
export const matchStatus = createWordMatcher<StatusWord>([
  [
    'waiting',
    `waiting, open, not, no, =n, false, never, un paid, non, hasn't, haven't, isn't, wasn't, didn't,
    nothing, unpaid, partial, partially, partly, part, half, some, so far, deposit, installment,
    instalment, pending, awaiting, overdue, due, to be, will, pendiente, parcial, parcialmente,
    parte, mitad, anticipo, sin, nunca, falso, नहीं, आंशिक, आधा, बाकी, बकाया, लंबित, देय, نہیں, غیر,
    جزوی, آدھا, باقی, لا, لم, جزئي, جزئيا, نصف`,
  ],
  ['snoozed', 'snoozed'],
  ['responded', 'responded, replied'],
  ['resolved', '=resolved'],
  [
    'forgiven',
    'forgiven, written off, waived, perdonado, perdonada, condonado, माफ़, معاف, معفى, مسامح',
  ],
  [
    'cancelled',
    'cancelled, canceled, void, voided, anulado, anulada, रद्द, منسوخ, ملغى, ملغي, ملغاة',
  ],
  [
    'settled',
    `paid, repaid, settled, returned, received, cleared, closed, done, complete, completed, =yes,
    =y, =x, =true, ✓, ✔, ✅, pagado, pagada, cobrado, cobrada, saldado, saldada, liquidado,
    devuelto, cancelado, cancelada, =si, =verdadero, =हाँ, =हां, चुकाया, चुकता, भुगतान, मिल गया,
    =ہاں, ادا, وصول, =نعم, مدفوع, مدفوعة, مسدد, مسددة, =تم, تم الدفع, تم السداد, تم التسديد,
    تم الاستلام, تم التحصيل, تم الإرجاع`,
  ],
]);

export const matchDirection = createWordMatcher<Direction>([
  [
    'receivable',
    `receivable, owes me, owe me, owed to me, they owe, owes you, owed to you, =owes, they borrowed,
    borrowed from me, =lent, i lent, =lend, =loaned, =gave, =given, i gave, you gave, to receive,
    me debe, me deben, preste, por cobrar, लेना, लेने, दिया, दिए, لینا, لینے, دیا, دیے, =لي, =لنا,
    =عليه, أقرضت`,
  ],
  [
    'payable',
    `payable, i owe, we owe, you owe, =owe, owed by me, =borrowed, i borrowed, =borrow, they lent,
    lent me, =took, =taken, you got, to pay, debo, debemos, me presto, pedi prestado, por pagar,
    देना, देने, लिया, लिए, دینا, دینے, لیا, لیے, =علي, =علينا, =له, اقترضت`,
  ],
]);

export const matchKind = createWordMatcher<ItemKind>(
  ITEM_KINDS.map((kind) => {
    const names = LOCALES.map((locale) => `=${getKindName(kind, locale)}`);
    return [kind, [`=${kind}`, ...names].join(',')];
  }),
);

/** Words that stand where a name would. */
export const matchNameWord = createWordMatcher<'owner' | 'total'>([
  ['owner', '=me, =i, =myself, =yo, =मैं, =میں, =أنا'],
  [
    'total',
    `=total, =totals, =subtotal, =sub total, =grand total, =sum, =total owed, =total due,
    =total owed to me, =total outstanding, =total general, =totales, =suma, =कुल, =योग, =कुल योग,
    =کل, =میزان, =ٹوٹل, =المجموع, =الإجمالي`,
  ],
]);
