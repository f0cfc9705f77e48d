import { RUPEES } from './currencyFamilies';
import type { Vocabulary } from './vocabulary';

const GAVE = '{diya|diye|dia|die|diay|di|dii}';
const TOOK = '{liya|liye|lia|lie|liay|li}';
const WILL_GIVE = '{dega|degi|denge|dengi|de ga|de gi|dein ge|den ge|day ga}';
const WILL_DO = '{karega|karegi|karenge|krega|kregi|kare ga|kare gi|karay ga|karein ge|kardega}';
const I_WILL_GIVE = '{dunga|dungi|doonga|doongi|dun ga|dun gi|doon ga|deta hu|deta hoon}';
const I_WILL_DO = '{karunga|karungi|karoonga|krunga|karun ga|kardunga}';
const TO_DO = '{na|ne|ni|nay}';
const BACK = '{wapas|wapis|vapas|vapis|waapas|waps|return}';
const RETURN = '{lauta|lota|louta}';
const EES = '{ees|is}';
const OF = '{ke|k|kay}';

/** Hindi and Urdu in Latin letters, where the two share their grammar and most words. */
export const ROMANIZED_HINDUSTANI: Vocabulary = {
  locales: ['hi', 'ur'],
  script: 'latin',
  isVerbFinal: true,
  values: {
    // prettier-ignore
    number: {
      1: 'ek, aik', 1.5: 'dedh, derh, dairh, ded', 2: 'do', 2.5: 'dhai, dhaai, adhai, arhai',
      3: 'teen, tin', 4: 'char, chaar', 5: 'panch, paanch, pach',
      6: 'chhe, che, chay, cheh, chhah, chah', 7: 'saat', 8: 'aath, ath', 9: 'nau',
      10: 'das, dus', 11: '{gyara|giyara}{h|}', 12: 'barah, baara{h|}', 13: 'terah',
      14: '{chauda|choda}{h|}', 15: 'pandra{h|}', 16: 'sola{h|}',
      17: '{satra|sattra}{h|}', 18: '{athara|atthara}{h|}', 19: `unn${EES}`, 20: `b${EES}`,
      21: `ikk${EES}`, 22: `ba${EES}`, 23: `te${EES}`, 24: `{chaub|chob}${EES}`,
      25: `{pach|pacch}${EES}`, 26: `{chhabb|chabb}${EES}`, 27: `satta${EES}`,
      28: `{attha|atha}${EES}`, 29: `unt${EES}`, 30: 'tees', 31: `ikt${EES}`,
      32: `batt${EES}`, 33: `taint${EES}`,
      34: `chaunt${EES}`, 35: `paint${EES}`, 36: `{chhatt|chatt}${EES}`, 37: `saint${EES}`,
      38: '{adt|art}ees', 40: `{chal|chaal}${EES}`, 42: `bayal${EES}`, 45: `paintal${EES}`,
      48: `{adtal|artal}${EES}`, 50: 'pachas, pachaas', 51: 'ikyavan, ikyawan', 55: 'pachpan',
      60: 'saath', 65: 'painsath', 70: 'sattar', 75: 'pachattar, pachhattar', 80: 'assi',
      85: 'pachasi', 90: 'nabbe, nawway', 95: 'pachanve, pachanwe',
    },
    ordinal: { 1: 'pehli, pahli, yakum' },
    scale: {
      100: 'sau, so',
      1e3: 'hazar, hazaar, hajar, hajaar, hzr',
      1e5: 'laakh',
      1e7: 'karod, karor',
    },
    portion: { 0.5: 'aadha, adha' },
    fraction: {
      0.5: 'sadhe, saadhe, sade, sarhe, saade',
      0.25: 'sawa, sava',
      [-0.25]: 'paune, pone',
    },
    // prettier-ignore
    weekday: {
      0: 'ravivar, raviwar, itwar, itwaar, itvar', 1: 'somvar, somwar, somvaar, somwaar, peer, pir',
      2: 'mangalvar, mangalwar, mangal', 3: 'budhvar, budhwar, budh',
      4: 'guruvar, guruwar, veervar, jumerat, jumeraat, jumarat',
      5: 'shukravar, shukrawar, juma, jumma, jummah, jumme, jumay, jummay, jume',
      6: 'shanivar, shaniwar, sanichar, hafta, hafte, haftay',
    },
    dayOffset: { 0: 'aaj, aj', 1: 'kal, kl', 2: 'parso, parson, parsoon', 3: 'tarso, tarson' },
    unit: {
      1: 'din, dino, dinon',
      7: 'hafta, hafte, haftay, hafton',
      30: '{mahin|maheen}{a|e|ay|on}',
      365: 'saal',
    },
  },
  currencies: {
    [RUPEES]: 'rupay, rupaye, rupaiye, rupye, rupey, rupe, rupiya, rupaya, rupiye, rupy',
  },
  phrases: [
    [['next'], 'agle, agli, agla, aglay, aane wale'],
    [['previous'], '{pichl|pichhl}{e|i|a|ay}'],
    [['current', 'connector'], 'is, iss, isi'],
    [['final'], 'aakhir, akhir, aakhri, akhri'],
    [['initial'], 'shuru'],
    [['agoAfter'], 'pehle, pahle, pehlay, phle'],
    [['afterDuration', 'connector'], `me, mein, main, mai, mei, {ke|k|} {baad|bad|andar}`],
    [['afterDay'], 'tarikh, tareekh, tarik, taarikh, tareek, ko'],
    [['dateFiller', 'genitive'], `ka, ki, ${OF}`],
    [['deadline', 'connector'], 'tak, tk, se pehle'],
    [['since'], 'se'],
    [['tenseDependent'], 'kal, kl, parso, parson, parsoon, tarso, tarson'],
    [['timeOfDay'], 'subah, shaam, sham, raat, dopahar'],
    [['afterTime'], 'baje, bajay'],
    [['and', 'connector'], 'aur, or'],
    [['but'], 'lekin'],
    [['operator', 'connector'], 'ya'],
    [['division'], 'aadha, adha'],
    [['afterRate', 'connector'], `${OF} {hisab|hisaab} se`],
    [['needsCount'], 'so'],
    [['remainder'], 'baki, baaki, baqi, bache'],

    [['receivable', 'loan', 'future'], `${BACK} {le|lai|mang|mil}${TO_DO}`],
    [['receivable', 'debt', 'future'], `{le|lai|mang|vasool}${TO_DO}`],
    [['collection'], `{le|lai}${TO_DO}, ${BACK} {le|lai}${TO_DO}`],
    [['selfSource'], 'mujhse, mujhsay, mjhse, {mujh|mere|mjh} se, humse'],
    [['receivable', 'future'], 'milega, milenge, milegi, milne, aane, ane, aayenge, ayenge'],
    [
      ['receivable', 'loan', 'future'],
      `${RETURN}{yega|yegi|ega|egi|yenge}, ${RETURN} ${WILL_GIVE},
      ${BACK} {kar|kr|de|} ${WILL_GIVE}, ${BACK} ${WILL_DO}, ${BACK} {nahi|nhi}`,
    ],
    [
      ['receivable', 'task', 'future'],
      `{de|kar|kr|bhej|} ${WILL_GIVE}, ${WILL_DO}, bhejega, bhejegi, bheje ga, dedega, dedegi,
      layega`,
    ],
    [
      ['receivable'],
      `mujhse, mujhsay, mjhse, {mujh|mere|mjh} se, humse, {nahi|nhi|nai} ${GAVE}, intezar,
      intezaar, intizar, intzar, wait`,
    ],
    [
      ['payable', 'loan', 'future'],
      `${RETURN}{unga|ungi}, ${RETURN} ${I_WILL_GIVE}, ${BACK} {kar|kr|de|} ${I_WILL_GIVE},
      ${BACK} ${I_WILL_DO}`,
    ],
    [
      ['payable', 'task', 'future'],
      `{de|kar|kr|bhej|} ${I_WILL_GIVE}, ${I_WILL_DO}, bhejunga, dedunga`,
    ],
    [['payable'], '{mere|meray|hamare} {paas|pas|pass|upar}, mujh {par|pe}, meri taraf'],
    [['subjectOwes', 'future'], `{de|dai|bhej}${TO_DO}, {de|bhej|lauta} do`],
    [['subjectOwes', 'debt', 'future'], `{chuka|pay kar|ada kar|transfer kar}${TO_DO}`],
    [['subjectOwes', 'loan', 'future'], `${RETURN}${TO_DO}, ${BACK} {kar|kr|de}${TO_DO}`],
    [
      ['subjectOwes', 'loan', 'past'],
      `{le|} ${TOOK}, {mang|maang}{a|e|i},
      {le|le kar|le kr|le ke|lekar|leke} {gaya|gayi|gai|gaye|gya|gyi}, borrow {kiya|kiye|ki}`,
    ],
    [['subjectOwes', 'loan', 'past'], `${BACK} ${GAVE}, laya, layi`],
    [['subjectIsOwed', 'loan', 'past'], `{de|} ${GAVE}`],
    [['subjectIsOwed', 'past'], 'bheje, bhare, bhara, {pay|transfer|gpay|paytm} {kiya|kiye}'],
    [['subjectOwes', 'promise', 'future'], 'wada, waada, vada, vaada, promise'],
    [['subjectOwes', 'promise', 'future', 'afterPerson'], 'ka {wada|waada|vada|promise}'],
    [['handover'], `{de|} ${WILL_GIVE}, {de|} ${I_WILL_GIVE}, layega`],
    [['loan'], `udhar, udhaar, udhari, udaar, ${BACK}`],
    [
      ['debt'],
      `baki, baaki, baqi, bakaya, baqaya, karz, karza, qarz, qarza, hisab, hisaab, gpay, paytm,
      phonepe, upi, easypaisa, jazzcash`,
    ],
    [['possession', 'afterPerson'], `${OF} {paas|pas|pass|ghar}`],
    [['task', 'future', 'reported'], 'bola, boli, kaha, {bol|keh} {raha|rahi}'],
    [['past'], 'tha, thi, the, thay, thy'],
    [['future'], 'hoga, hogi, ga, gi, ge, jayega, jayegi'],
    [['self'], 'maine, mene, mainay, meine, {main|mein|mai|me|hum} ne, humne'],
    [['selfObject'], 'mujhe, mujhay, muje, mjhe, mereko, hume, {mer|hamar}{a|i|e|ay}'],
    [['addressee', 'connector'], 'aap, ap, tum, tu, tujhe, tumhe, tumhein, aapko'],
    [['addressee', 'determiner', 'possessive'], '{aapk|apk|tumhar|ter}{a|i|e|ay}'],
    [['demand', 'loan'], '{lauta|bhej|wapas kar|wapis kar|de} do, kab doge'],

    [
      ['money', 'noun'],
      'paise, paisa, paisay, pese, raqam, kiraya, kiraye, tankhwah, kist, qist, committee',
    ],
    [
      ['transit', 'future'],
      '{aa|a}{yega|yegi|ega|egi}, {aaye|aye} {ga|gi}, aana, aani, pahunchega',
    ],
    [['delivery', 'past'], '{manga|mangwa|mangva}{ya|ye|yi|i}'],
    [['approval', 'noun'], 'manzoori, manzuri, manjuri, manzoor, ijazat'],
    [['reply', 'noun'], 'jawab, jawaab, javab, jwb'],
    [['reply', 'future'], '{nahi|nhi} bataya, bata{yega|yegi|ega|egi|unga}'],

    [['afterPerson', 'oblique', 'connector'], 'se, say, sy, ko'],
    [
      ['afterPerson', 'connector'],
      `ne, nay, ny, par, pe, ki taraf {se|}, ${OF} {upar|zimme}, mujhe, mujhay, muje, mjhe, mereko,
      hume, {mere|meray} {liye|lie|liay}, meri taraf se, ${OF} saath`,
    ],
    [['maybeAfterPerson', 'oblique', 'connector'], `ka, ki, ${OF}`],
    [['afterTopic', 'connector'], `${OF} {liye|lie|liay}, wala, wali, wale, walay`],
    [['determiner', 'possessive', 'connector', 'maybeAfterPerson'], '{mer|hamar|apn}{a|i|e|ay}'],
    [['determiner', 'connector'], '{usk|unk}{a|i|e}'],
    [['alsoName'], 'mangal, das'],
    [['nameSuffix'], 'ji, bhai, bhaiya, didi, sahab, sahib, sb, sir, baji, uncle, aunty, traders'],
    [['name', 'nameSuffix'], 'khan, singh, kumar, sharma, gupta, verma, patel, ali, ahmed'],
    [
      ['role'],
      `mummy, papa, ammi, abbu, abu, bhaiya, didi, chacha, chachu, mama, mamu, khala, bhabhi, dost,
      padosi, makan malik, darzi`,
    ],
    [['adverb'], '{abhi|ab} {tak|tk|}, bhi, hi, to, toh, sirf, pakka, zaroor, inshallah'],
    [
      ['connector'],
      `hai, hain, h, hein, han, hay, he, hy, hn, hu, hoon, ho, nahi, nhi, nahin, nai, na, wo, woh,
      ye, yeh, usne, use, usko, lekin, kiya, kia, kiye, kar, kr, karna, karne, karni, raha, rahi,
      rahe, rehte, hua, hui, gaya, aaya, aya, aayi, aaye, mila, mile, mili, chahiye, kuch, koi,
      sab, yaar, yar, bhai, arre, yaad, saath`,
    ],
    [
      ['object'],
      `kitab, kitaab, kitabein, kitaben, gaadi, gadi, gari, chabi, chaabi, chhata, kursi, kursiyan,
      bartan, kapde, kapre, joote, ghadi, saman, samaan, scooty, cycle, mobile, istri, saree`,
    ],
    [
      ['noun'],
      `khana, khane, chai, doodh, dawai, shaadi, shadi, ghar, dukan, kaam, chutti, chhutti, bijli,
      madad, theek, naya, nayi, nashta, nashte, sabzi, ration, rashan, kirana, biryani, samose,
      momos, mithai, silai, mazdoori, chanda, recharge, auto, rickshaw`,
    ],
  ],
};
