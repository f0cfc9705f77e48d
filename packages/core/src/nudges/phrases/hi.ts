import type { NudgePhrases } from './nudgePhrases';

/** Uses imperative, subjunctive and impersonal forms, which have no grammatical gender. */
export const HINDI_PHRASES: NudgePhrases = {
  greetings: {
    friendly: 'हाय {name}!',
    polite: 'नमस्ते {name},',
    professional: 'नमस्कार {name},',
    firm: '{name},',
  },
  greetingWithoutName: 'नमस्ते,',
  openers: {
    friendly: ['क्या हाल है?', 'बस एक छोटी-सी बात थी।', 'उम्मीद है सब बढ़िया चल रहा है!'],
    polite: ['उम्मीद है आप ठीक हैं।', 'बस एक बात याद दिलानी थी।', 'परेशान करने के लिए माफ़ी।'],
    professional: [
      'आशा है आप सकुशल हैं।',
      'यह संदेश आपको याद दिलाने के लिए है।',
      'एक लंबित विषय पर आपका ध्यान दिलाना है।',
    ],
    firm: ['मुझे यह मामला अब निपटाना है।', 'इस पर आपका ध्यान देना ज़रूरी है।', 'सीधी बात यह है।'],
  },
  followUpOpeners: {
    friendly: ['फिर से मैं!', 'शायद मेरा पिछला मैसेज छूट गया हो।', 'सोचा एक बार फिर पूछ लूँ।'],
    polite: ['मेरे पिछले संदेश के बारे में पूछना था।', 'दोबारा याद दिलाने के लिए माफ़ी।', 'एक बार फिर पूछना था।'],
    professional: [
      'यह मेरे पिछले संदेश के संदर्भ में है।',
      'आपको एक बार फिर याद दिलाना है।',
      'यह विषय अब भी लंबित है, इसलिए दोबारा लिखना पड़ा।',
    ],
    firm: [
      'इस बारे में मैंने पहले भी लिखा था।',
      'मुझे फिर से कहना पड़ रहा है।',
      'यह बात पहले भी याद दिलाई जा चुकी है।',
    ],
  },
  partialPayment: 'अब तक के भुगतान के लिए धन्यवाद।',
  quotedTitle: '“{title}”',
  titleFallbacks: {
    money: 'उधार',
    item: 'मेरा सामान',
    refund: 'मेरी ख़रीदारी',
    delivery: 'मेरे ऑर्डर',
    approval: 'मेरे अनुरोध',
    reply: 'मेरे पिछले संदेश',
    promise: 'हमारी तय बात',
    other: 'हमारी पिछली बात',
  },
  statuses: {
    money: {
      informal: '{title} के पैसे अभी बाकी हैं।',
      formal: '{title} का भुगतान अब भी बकाया है।',
    },
    moneyWithAmount: {
      informal: '{title} के {amount} अभी बाकी हैं।',
      formal: '{title} के {amount} अब भी बकाया हैं।',
    },
    item: {
      informal: '{title} शायद अभी आपके पास है।',
      formal: '{title} अब भी आपके पास है।',
    },
    refund: {
      informal: '{title} का रिफ़ंड अभी तक नहीं आया।',
      formal: '{title} का रिफ़ंड अब तक प्राप्त नहीं हुआ है।',
    },
    refundWithAmount: {
      informal: '{title} का {amount} का रिफ़ंड अभी तक नहीं आया।',
      formal: '{title} का {amount} का रिफ़ंड अब तक प्राप्त नहीं हुआ है।',
    },
    delivery: {
      informal: '{title} की डिलीवरी का अभी इंतज़ार है।',
      formal: '{title} की डिलीवरी अब तक नहीं हुई है।',
    },
    approval: {
      informal: '{title} पर आपकी मंज़ूरी का इंतज़ार है।',
      formal: '{title} की स्वीकृति अब भी लंबित है।',
    },
    reply: {
      informal: '{title} पर आपके जवाब का इंतज़ार है।',
      formal: '{title} पर अब तक कोई उत्तर नहीं मिला है।',
    },
    promise: {
      informal: '{title} के बारे में पूछना था।',
      formal: '{title} से जुड़ा काम अब तक पूरा नहीं हुआ है।',
    },
    other: {
      informal: '{title} के बारे में जानना था।',
      formal: '{title} पर अब तक कोई जानकारी नहीं मिली है।',
    },
  },
  describeWaitingTime: (formattedCount) => `अब ${formattedCount} दिन हो चुके हैं।`,
  missedPromises: {
    friendly: 'आपने {date} कहा था, शायद ध्यान से निकल गया हो।',
    polite: 'आपने {date} की बात की थी, वह तारीख़ निकल चुकी है।',
    professional: 'तय तारीख़ {date} बीत चुकी है।',
    firm: 'आपने {date} का वादा किया था और वह तारीख़ निकल चुकी है।',
  },
  requests: {
    money: {
      friendly: 'जब समय मिले, भेज दीजिए।',
      polite: 'कृपया बता दें कि कब तक भेजना हो पाएगा।',
      professional: 'कृपया भुगतान की तारीख़ की पुष्टि करें।',
      firm: 'कृपया आज ही भुगतान करें या पक्की तारीख़ बताएँ।',
    },
    item: {
      friendly: 'जब हो सके, लौटा दीजिए।',
      polite: 'कृपया बता दें कि कब तक लौटाना हो पाएगा।',
      professional: 'कृपया वापसी की तारीख़ बताएँ।',
      firm: 'कृपया दो दिन के अंदर लौटा दें।',
    },
    refund: {
      friendly: 'ज़रा एक बार देख लीजिए।',
      polite: 'कृपया देखकर बता दें कि बात कहाँ तक पहुँची।',
      professional: 'कृपया इसकी स्थिति और जारी होने की तारीख़ बताएँ।',
      firm: 'कृपया इसे तुरंत जारी करें और पुष्टि भेजें।',
    },
    delivery: {
      friendly: 'कुछ अंदाज़ा है, कब तक होगी?',
      polite: 'कृपया बता दें कि यह कब तक होगी।',
      professional: 'कृपया डिलीवरी की संभावित तारीख़ बताएँ।',
      firm: 'कृपया आज ही डिलीवरी की पक्की तारीख़ बताएँ।',
    },
    approval: {
      friendly: 'समय मिले तो देख लीजिए।',
      polite: 'मेरी ओर से कुछ और चाहिए तो कृपया बता दें।',
      professional: 'कृपया बताएँ कि निर्णय कब तक होगा।',
      firm: 'कृपया कल तक अपना फ़ैसला बताएँ।',
    },
    reply: {
      friendly: 'फ़ुरसत मिले तो बताइए!',
      polite: 'समय मिलने पर कृपया जवाब दे दें।',
      professional: 'कृपया यथाशीघ्र उत्तर दें।',
      firm: 'कृपया आज ही जवाब दें।',
    },
    promise: {
      friendly: 'कोई ख़बर?',
      polite: 'कृपया बता दें कि यह कब तक हो पाएगा।',
      professional: 'कृपया इसके पूरा होने की तारीख़ बताएँ।',
      firm: 'कृपया इसे पूरा करें या आज ही पक्की तारीख़ बताएँ।',
    },
    other: {
      friendly: 'कोई अपडेट है?',
      polite: 'कृपया बता दें कि बात कहाँ तक पहुँची।',
      professional: 'कृपया वर्तमान स्थिति बताएँ।',
      firm: 'कृपया आज ही स्थिति साफ़ करें।',
    },
  },
  promiseConfirmations: {
    friendly: '{date} पक्का है न?',
    polite: 'कृपया बता दें कि {date} अब भी ठीक है या नहीं।',
    professional: 'कृपया तय तारीख़ {date} की पुष्टि करें।',
    firm: '{date} की तारीख़ तय हुई थी, तब तक यह हो जाना चाहिए।',
  },
  closings: {
    friendly: ['शुक्रिया!', 'बहुत-बहुत शुक्रिया!'],
    polite: ['धन्यवाद!', 'आपकी बड़ी मेहरबानी होगी।'],
    professional: ['सहयोग के लिए धन्यवाद।', 'अग्रिम धन्यवाद।'],
    firm: ['धन्यवाद।', 'आपके जवाब का इंतज़ार रहेगा।'],
  },
  listIntroductions: {
    informal: 'हमारे बीच अभी ये बाकी हैं:',
    formal: 'निम्नलिखित अब भी लंबित हैं:',
  },
  listPromise: 'तय तारीख़ {date}',
  listTotal: 'कुल: {amount}',
  listRequests: {
    friendly: 'समय मिले तो देख लीजिए।',
    polite: 'कृपया बता दें कि ये कब तक हो पाएँगे।',
    professional: 'कृपया बताएँ कि इनका निपटारा कब तक होगा।',
    firm: 'कृपया इन्हें निपटाएँ या आज ही पक्की तारीख़ बताएँ।',
  },
  linkIntroduction: 'यहाँ जवाब दें, किसी ऐप की ज़रूरत नहीं:',
  mailSubject: 'रिमाइंडर',
};
