import type { NudgePhrases } from './nudgePhrases';

/** The CLDR plural categories `few`, `many` and `other`, for a `dayCount` of at least 3. */
function getDayNoun(dayCount: number): string {
  const lastTwoDigits = dayCount % 100;
  if (lastTwoDigits >= 11) return 'يومًا';
  return lastTwoDigits >= 3 ? 'أيام' : 'يوم';
}

/** Avoids second-person verbs. The suffix ك reads as either gender without vowel marks. */
export const ARABIC_PHRASES: NudgePhrases = {
  greetings: {
    friendly: 'أهلًا {name}!',
    polite: 'مرحبًا {name}،',
    professional: 'تحية طيبة {name}،',
    firm: 'السلام عليكم {name}،',
  },
  greetingWithoutName: 'مرحبًا،',
  openers: {
    friendly: ['كيف الحال؟', 'عندي تذكير سريع.', 'أتمنى أن تكون الأمور بخير!'],
    polite: ['أرجو أن تكون أمورك بخير.', 'هذا تذكير بسيط.', 'عذرًا على الإزعاج.'],
    professional: [
      'أرجو أن تصلكم رسالتي وأنتم بخير.',
      'أودّ تذكيركم بأمر معلّق.',
      'أكتب إليكم لمتابعة أمر معلّق.',
    ],
    firm: [
      'أحتاج إلى إنهاء هذا الأمر.',
      'هذا الأمر يحتاج إلى اهتمامك.',
      'سأدخل في الموضوع مباشرة.',
    ],
  },
  followUpOpeners: {
    friendly: ['أنا مرة أخرى!', 'ربما ضاعت رسالتي السابقة بين الرسائل.', 'أحببت أن أسأل من جديد.'],
    polite: ['أتابع رسالتي السابقة.', 'عذرًا على تكرار التذكير.', 'أردت السؤال مرة أخرى.'],
    professional: [
      'أكتب إليكم إلحاقًا برسالتي السابقة.',
      'أودّ تذكيركم مجددًا.',
      'أكتب إليكم مجددًا لأن الأمر ما زال معلّقًا.',
    ],
    firm: ['سبق أن كتبت لك بهذا الشأن.', 'لا بدّ لي من السؤال مجددًا.', 'هذا ليس تذكيري الأول.'],
  },
  partialPayment: 'شكرًا على ما سُدّد حتى الآن.',
  quotedTitle: '«{title}»',
  titleFallbacks: {
    money: 'السلفة',
    item: 'ما أعرتك إياه',
    refund: 'مشترياتي',
    delivery: 'طلبي',
    approval: 'طلبي',
    reply: 'رسالتي الأخيرة',
    promise: 'ما اتفقنا عليه',
    other: 'ما تحدثنا عنه',
  },
  statuses: {
    money: {
      informal: 'لم يصلني مبلغ {title} بعد.',
      formal: 'ما زال مبلغ {title} مستحقًا.',
    },
    moneyWithAmount: {
      informal: 'بقي {amount} من حساب {title}.',
      formal: 'ما زال مبلغ {amount} مستحقًا عن {title}.',
    },
    item: {
      informal: 'أردت تذكيرك بإعادة {title}.',
      formal: 'لم أستعد {title} حتى الآن.',
    },
    refund: {
      informal: 'لم يصلني المبلغ المسترد عن {title} بعد.',
      formal: 'لم أتسلّم المبلغ المسترد عن {title} حتى الآن.',
    },
    refundWithAmount: {
      informal: 'لم يصلني المبلغ المسترد عن {title} بعد، وقدره {amount}.',
      formal: 'لم أتسلّم حتى الآن المبلغ المسترد عن {title}، وقدره {amount}.',
    },
    delivery: {
      informal: 'ما زلت أنتظر وصول {title}.',
      formal: 'لم يتم تسليم {title} حتى الآن.',
    },
    approval: {
      informal: 'ما زلت أنتظر الموافقة على {title}.',
      formal: 'ما زالت الموافقة على {title} معلّقة.',
    },
    reply: {
      informal: 'لم يصلني رد بخصوص {title} بعد.',
      formal: 'لم أتلقَّ ردًا بشأن {title} حتى الآن.',
    },
    promise: {
      informal: 'أردت السؤال عن {title}.',
      formal: 'ما زلت أنتظر الوفاء بالوعد بشأن {title}.',
    },
    other: {
      informal: 'أردت الاطمئنان بخصوص {title}.',
      formal: 'ما زلت أنتظر المستجدات بشأن {title}.',
    },
  },
  describeWaitingTime: (formattedCount, dayCount) =>
    `مضى على ذلك ${formattedCount} ${getDayNoun(dayCount)}.`,
  missedPromises: {
    friendly: 'كان موعدنا {date}، ولعل المشاغل أخذتك.',
    polite: 'كان الموعد {date}، وقد مضى.',
    professional: 'وقد انقضى الموعد المتفق عليه في {date}.',
    firm: 'كان وعدك في {date}، وقد فات الموعد.',
  },
  requests: {
    money: {
      friendly: 'هل يمكنك إرسال المبلغ عندما يتيسّر؟',
      polite: 'هل يمكنك إخباري بموعد يناسبك للسداد؟',
      professional: 'يُرجى تأكيد موعد السداد.',
      firm: 'أرجو السداد اليوم أو تحديد موعد نهائي.',
    },
    item: {
      friendly: 'هل يمكن ذلك قريبًا؟',
      polite: 'هل يمكنك إخباري بموعد يناسبك لذلك؟',
      professional: 'يُرجى إفادتي بموعد الإعادة.',
      firm: 'أرجو الإعادة خلال يومين.',
    },
    refund: {
      friendly: 'هل يمكنك إلقاء نظرة؟',
      polite: 'هل يمكنك التحقق من حالته من فضلك؟',
      professional: 'يُرجى إفادتي بحالته وموعد صرفه.',
      firm: 'أرجو صرفه فورًا وتأكيد ذلك.',
    },
    delivery: {
      friendly: 'هل من أخبار عن الموعد؟',
      polite: 'هل يمكنك إخباري بموعد الوصول؟',
      professional: 'يُرجى تأكيد موعد التسليم المتوقع.',
      firm: 'أرجو تحديد موعد نهائي للتسليم اليوم.',
    },
    approval: {
      friendly: 'هل يمكنك إلقاء نظرة عندما يتيسّر؟',
      polite: 'هل يلزم أي شيء آخر من جهتي؟',
      professional: 'يُرجى إفادتي بموعد صدور القرار.',
      firm: 'أرجو إبلاغي بالقرار غدًا على الأكثر.',
    },
    reply: {
      friendly: 'يسعدني سماع رأيك!',
      polite: 'هل يمكنك الرد عندما يسمح وقتك؟',
      professional: 'يُرجى الرد في أقرب وقت ممكن.',
      firm: 'أرجو الرد اليوم.',
    },
    promise: {
      friendly: 'هل من جديد؟',
      polite: 'هل يمكنك إخباري بالموعد المتوقع؟',
      professional: 'يُرجى تأكيد موعد الإنجاز.',
      firm: 'أرجو إنجاز الأمر أو تحديد موعد نهائي اليوم.',
    },
    other: {
      friendly: 'هل من أخبار؟',
      polite: 'هل يمكنك إخباري أين وصل الأمر؟',
      professional: 'يُرجى إفادتي بالوضع الحالي.',
      firm: 'أرجو توضيح الموقف اليوم.',
    },
  },
  promiseConfirmations: {
    friendly: 'هل ما زلنا على موعدنا في {date}؟',
    polite: 'هل ما زال موعد {date} يناسبك؟',
    professional: 'يُرجى تأكيد الموعد المتفق عليه في {date}.',
    firm: 'اتفقنا على {date}، وأتوقع الالتزام بهذا الموعد.',
  },
  closings: {
    friendly: ['شكرًا!', 'ألف شكر!'],
    polite: ['شكرًا جزيلًا.', 'أقدّر لك ذلك كثيرًا.'],
    professional: ['شكرًا لتعاونكم.', 'مع خالص الشكر والتقدير.'],
    firm: ['شكرًا.', 'بانتظار ردك.'],
  },
  listIntroductions: {
    informal: 'هذا ما بقي معلّقًا بيننا:',
    formal: 'ما زالت البنود التالية معلّقة:',
  },
  listPromise: 'الموعد المتفق عليه {date}',
  listTotal: 'المجموع: {amount}',
  listRequests: {
    friendly: 'هل يمكنك إلقاء نظرة عندما يتيسّر؟',
    polite: 'هل يمكنك إخباري بموعد يناسبك لإنهائها؟',
    professional: 'يُرجى تأكيد موعد تسوية كل بند.',
    firm: 'أرجو تسويتها أو تحديد موعد نهائي اليوم.',
  },
  linkIntroduction: 'يمكن الرد من هنا دون أي تطبيق:',
  mailSubject: 'تذكير',
};
