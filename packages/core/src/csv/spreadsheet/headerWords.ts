import { createWordMatcher } from '../cells/wordLists';
import type { ImportField } from '../importResult';

/**
 * Column headers in English, Spanish, Hindi, Urdu and Arabic. Specific fields precede general ones,
 * so that "Invoice due date" is a due date. Within a field, the better header comes first.
 */
export const matchHeader = createWordMatcher<ImportField | 'ignored'>([
  [
    'ignored',
    `=id, =no, =s no, =sr no, days, overdue by, tax, vat, gst, rate, hours, qty, quantity, interest,
    reminder, reminded, method, address, client id, customer id, dias, iva, metodo`,
  ],
  [
    'paidAt',
    `paid on, date paid, paid date, paid at, payment date, repaid on, date repaid, returned on,
    date returned, settled on, resolved at, date received, received on, fecha de pago,
    fecha de cobro, pagado el, भुगतान की तारीख, भुगतान तिथि, ادائیگی کی تاریخ, تاريخ الدفع,
    تاريخ السداد`,
  ],
  [
    'promisedDate',
    `promised date, due date, date due, due on, due by, =due, =payment due, duedate, promiseddate,
    deadline, promised, pay by, repay by, return by, return date, repayment date, expected,
    vencimiento, vence, fecha limite, fecha prometida, fecha de devolucion, देय तिथि, देय तारीख,
    नियत तारीख, नियत तिथि, अंतिम तिथि, वादे की तारीख, آخری تاریخ, مقررہ تاریخ, وعدے کی تاریخ,
    واپسی کی تاریخ, الاستحقاق, موعد السداد, الموعد`,
  ],
  [
    'startedAt',
    `started at, startedat, start date, invoice date, issue date, date, issued, since, =when, =day,
    lent on, borrowed on, created, fecha, desde, emision, तारीख, दिनांक, तिथि, تاریخ, التاريخ,
    مورخہ`,
  ],
  ['currency', `currency, curr, ccy, =cur, moneda, divisa, मुद्रा, करेंसी, کرنسی, العملة, عملة`],
  [
    'status',
    `status, =state, =settled, =returned, =resolved, =done, estado, estatus, situacion, स्थिति,
    حالت, صورتحال, اسٹیٹس, حیثیت, الحالة`,
  ],
  [
    'remaining',
    `remaining, outstanding, balance, amount due, still owed, still owes, unpaid, =left, =pending,
    pendiente, saldo, restante, resta, बाकी, बकाया, शेष, باقی, بقایا, بقیہ, المتبقي, الباقي, الرصيد`,
  ],
  [
    'paid',
    `amount paid, paid amount, =paid, paid back, paid so far, total paid, repaid, received, pagado,
    pagada, cobrado, abonado, abono, भुगतान, चुकाया, जमा, ادا شدہ, وصول, المدفوع, مدفوع, المسدد`,
  ],
  [
    'payableAmount',
    `=i owe, =you owe, amount i owe, =borrowed, amount borrowed, =payable, =debo, =yo debo,
    =por pagar, =देना है, =देने हैं, =دینا ہے, =دینے ہیں, =علي`,
  ],
  [
    'amount',
    `amount, amt, total, sum, =owed, =owes, =owes me, =owed to me, =lent, =receivable, =debt, =loan,
    value, price, cost, fee, how much, =money, importe, monto, cantidad, valor, suma, precio,
    =deuda, =debe, =me debe, =por cobrar, cuanto, राशि, रकम, धनराशि, =रुपये, =उधार, =लेना है, =कुल,
    =رقم, کل رقم, =روپے, =ادھار, =لینا ہے, المبلغ, مبلغ, القيمة, الإجمالي, =الدين, =لي`,
  ],
  [
    'direction',
    `direction, who owes whom, lent or borrowed, lent borrowed, sentido, दिशा, लेन देन, سمت,
    لین دین, الاتجاه`,
  ],
  ['kind', `kind, type, category, tipo, categoria, प्रकार, श्रेणी, قسم, نوعیت, النوع, الفئة`],
  [
    'contact',
    `contact, phone, mobile, whatsapp, email, e mail, tel, contacto, telefono, movil, celular,
    correo, संपर्क, फ़ोन, मोबाइल, ईमेल, رابطہ, فون, موبائل, ای میل, الهاتف, الجوال, البريد`,
  ],
  [
    'notes',
    `notes, note, comments, comment, remarks, memo, notas, nota, comentarios, observaciones,
    टिप्पणी, नोट, नोट्स, نوٹ, نوٹس, تبصرہ, ملاحظات, ملاحظة`,
  ],
  [
    'creditorName',
    `creditor, lender, =owed to, =borrowed from, =paid by, acreedor, prestamista, लेनदार, قرض خواہ,
    الدائن`,
  ],
  [
    'title',
    `title, description, =what, what for, =for, =for what, reason, purpose, details, item, project,
    service, =work, =job, subject, particulars, expense, =thing, invoice, =inv, inv no, reference,
    =ref, titulo, concepto, descripcion, =que, motivo, detalle, proyecto, articulo, factura,
    शीर्षक, विवरण, कारण, सामान, वस्तु, =क्या, عنوان, تفصیل, تفصیلات, وجہ, چیز, =کیا, العنوان, الوصف,
    البيان, التفاصيل, السبب, الغرض, الفاتورة, رقم الفاتورة`,
  ],
  [
    'personName',
    `person, debtor, borrower, client, customer, name, who, friend, company, party, counterparty,
    tenant, student, owed by, lent to, bill to, billed to, contact name, persona, deudor, cliente,
    nombre, quien, amigo, empresa, व्यक्ति, नाम, ग्राहक, देनदार, =कौन, شخص, نام, گاہک, کلائنٹ, مقروض,
    =کون, الشخص, الاسم, اسم, العميل, المدين, الزبون`,
  ],
]);
