import { CURRENCIES } from '../../money';
import {
  DINARS,
  DIRHAMS,
  DOLLARS,
  FRANCS,
  LIRAS,
  PESOS,
  POUNDS,
  RIYALS,
  RUPEES,
} from './currencyFamilies';
import type { Vocabulary } from './vocabulary';

const I_WILL = "{i'll|ill|i will|we'll|we will|i'd|i would|i can|i should|i must|i gotta|imma}";
const I_MUST = "{i have to|i need to|we have to|we need to|i'm going to|i'm gonna|im gonna}";
const PAY = '{pay|repay|venmo|zelle|reimburse|transfer|settle}';
const GIVE = '{return|give|send|bring}';
const ME = '{me|us}';

/** Only names with a country, such as "Norwegian Krone", because others are also plain words. */
const ISO_CURRENCY_NAMES = Object.fromEntries(
  CURRENCIES.filter(({ englishName }) => /^\w+( \w+){1,3}$/.test(englishName)).map(
    ({ code, englishName }) => [code, `${englishName}{s|r|}`],
  ),
);

export const ENGLISH: Vocabulary = {
  locales: ['en'],
  script: 'latin',
  isVerbFinal: false,
  values: {
    // prettier-ignore
    number: {
      1: 'one', 2: 'two, {a|} couple {of|}', 3: 'three', 4: 'four', 5: 'five', 6: 'six', 7: 'seven',
      8: 'eight', 9: 'nine', 10: 'ten', 11: 'eleven', 12: 'twelve', 13: 'thirteen', 14: 'fourteen',
      15: 'fifteen', 16: 'sixteen', 17: 'seventeen', 18: 'eighteen', 19: 'nineteen', 20: 'twenty',
      30: 'thirty', 40: 'forty, fourty', 50: 'fifty', 60: 'sixty', 70: 'seventy', 80: 'eighty',
      90: 'ninety',
    },
    // prettier-ignore
    ordinal: {
      1: 'first', 2: 'second', 3: 'third', 4: 'fourth', 5: 'fifth', 6: 'sixth', 7: 'seventh',
      8: 'eighth', 9: 'ninth', 10: 'tenth', 11: 'eleventh', 12: 'twelfth', 13: 'thirteenth',
      14: 'fourteenth', 15: 'fifteenth', 16: 'sixteenth', 17: 'seventeenth', 18: 'eighteenth',
      19: 'nineteenth', 20: 'twentieth', 30: 'thirtieth',
    },
    // prettier-ignore
    scale: {
      5: 'fiver', 10: 'tenner', 100: 'hundred', 1e3: 'thousand, grand',
      1e5: 'lakh, lakhs, lac, lacs', 1e6: 'million, millions, mn', 1e7: 'crore, crores, cr',
      1e9: 'billion, bn',
    },
    // prettier-ignore
    weekday: {
      0: 'sunday, sun', 1: 'monday, mon', 2: 'tuesday, tue, tues', 3: 'wednesday, wed, weds',
      4: 'thursday, thu, thur, thurs', 5: 'friday, fri, end of {the|} week, eow',
      6: 'saturday, sat, weekend',
    },
    // prettier-ignore
    month: {
      1: 'january, jan', 2: 'february, feb', 3: 'march, mar', 4: 'april, apr', 5: 'may',
      6: 'june, jun', 7: 'july, jul', 8: 'august, aug', 9: 'september, sep, sept',
      10: 'october, oct', 11: 'november, nov', 12: 'december, dec',
    },
    holiday: {
      101: "new year 's {day|}",
      1031: 'halloween',
      1224: 'christmas eve',
      1225: '{christmas|xmas} {day|}',
      1231: "new year 's eve",
    },
    dayOffset: {
      [-2]: '{the|} day before yesterday',
      [-1]: 'yesterday, yday, last night, the day before',
      0: 'today, tonight, tonite, this {morning|afternoon|evening}, eod, end of {the|} day',
      1: 'tomorrow, tmrw, tmr, tmw, tomorow, tommorow, tommorrow, tomoz, 2 moro, {the|} next day',
      2: '{the|} day after {tomorrow|tmrw|}',
    },
    unit: {
      1: '{business|working|} {day|days}',
      7: 'week, weeks, wk, wks',
      14: 'fortnight, fortnights',
      30: 'month, months',
      365: 'year, years, yr, yrs',
    },
  },
  currencies: {
    ...ISO_CURRENCY_NAMES,
    [DOLLARS]: 'dollar, dollars, buck, bucks',
    [PESOS]: 'peso, pesos',
    [RUPEES]: 'rupee, rupees',
    [POUNDS]: 'pound, pounds',
    [RIYALS]: 'riyal, riyals, rial, rials',
    [DIRHAMS]: 'dirham, dirhams',
    [DINARS]: 'dinar, dinars',
    [LIRAS]: 'lira, liras',
    [FRANCS]: 'franc, francs, swiss {franc|francs}',
    'KES TZS UGX': 'shilling, shillings',
    'SEK NOK DKK': 'krona, kronor, krone, kroner',
    USD: '{us|american} {dollar|dollars}',
    CAD: 'canadian {dollar|dollars}',
    AUD: '{australian|aussie} {dollar|dollars}',
    NZD: '{new zealand|nz} {dollar|dollars}',
    SGD: 'singapore {dollar|dollars}',
    HKD: 'hong kong {dollar|dollars}',
    EUR: 'euro, euros',
    GBP: 'quid, sterling, {pound|pounds} sterling, british {pound|pounds}',
    EGP: 'egyptian {pound|pounds}',
    LBP: 'lebanese {pound|pounds|lira}',
    INR: 'indian {rupee|rupees}',
    PKR: 'pakistani {rupee|rupees}',
    NPR: '{nepali|nepalese} {rupee|rupees}',
    MXN: 'mexican {peso|pesos}',
    COP: 'colombian {peso|pesos}',
    PHP: 'philippine {peso|pesos}',
    SAR: 'saudi {riyal|riyals}',
    QAR: 'qatari {riyal|riyals|rial|rials}',
    OMR: 'omani {riyal|riyals|rial|rials}',
    AED: '{uae|emirati} {dirham|dirhams}',
    MAD: 'moroccan {dirham|dirhams}',
    KWD: 'kuwaiti {dinar|dinars}',
    JOD: 'jordanian {dinar|dinars}',
    BHD: 'bahraini {dinar|dinars}',
    IQD: 'iraqi {dinar|dinars}',
    JPY: '{japanese|} yen',
    CNY: '{chinese|} yuan, renminbi',
    KRW: '{korean|} won',
    MYR: '{malaysian|} {ringgit|ringgits}',
    THB: '{thai|} baht',
    IDR: 'rupiah',
    BDT: 'taka',
    NGN: 'naira',
    ZAR: 'rand',
    BRL: 'reais',
    PLN: 'zloty, zlotys',
    RUB: 'ruble, rubles, rouble, roubles',
    UAH: 'hryvnia, hryvnias',
    ILS: 'shekel, shekels',
    RON: '{romanian|} {leu|lei}',
  },
  phrases: [
    [['next'], 'next, coming, upcoming, following, this coming, nxt'],
    [['previous'], 'last, past, previous, this past'],
    [['current', 'determiner', 'connector'], 'this'],
    [['final'], 'end, last, last day'],
    [['initial'], 'start, beginning'],
    [['middle'], 'mid, middle'],
    [['agoAfter'], 'ago, back, earlier'],
    [['beforeDuration', 'connector'], 'in, within, after, in {about|around|another}'],
    [['afterDuration', 'connector'], 'later, from {now|}, after, time'],
    [['beforeDay', 'connector'], 'on, {on|by|due|before|until} the'],
    [['afterDay'], 'st, nd, rd, th'],
    [['dateFiller', 'connector'], 'of, the, on, in'],
    [
      ['deadline', 'future'],
      '{by|due|before|until} the, by, due, until, till, til, before, deadline, eta, expected, overdue, {was|is} due, due {on|by|back|date}, no later than',
    ],
    [['since'], 'since'],
    [['timeOfDay'], 'morning, afternoon, evening, night'],
    [['beforeTime', 'connector'], 'at, @'],
    [['afterTime'], "am, pm, o'clock"],
    [['and', 'connector'], 'and'],
    [['one'], 'a, an'],
    [['needsCount'], 'grand, mn, bn, cr, lac, million, millions'],
    [['decimalPoint', 'noun'], 'point'],
    [['half'], '{a|} half {a|}'],
    [['subunit'], 'cent, cents, pence, p, c, paisa, paise, fils'],
    [['remainder'], 'left, remaining, balance, outstanding, still owes {me|us|}'],
    [['measure'], 'pound, pounds'],
    [
      ['measure', 'noun'],
      `ft, foot, feet, inch, inches, lb, lbs, kilo, kilos, litre, litres, liter, liters, gallon,
      gallons, metre, metres, meter, meters, mile, miles, hour, hours, hrs, minute, minutes,
      mins, percent, times, x, pcs, pieces, pair, pairs, pack, people, person, nights, dozen, copies,
      pages, units, items, sessions, lessons, seater, watt, volt`,
    ],
    [
      ['identifier', 'noun'],
      `invoice, inv, order, ticket, case, claim, ref, reference, number, num, id, po, tracking,
      application, request, room, flat, apt, apartment, unit, flight, table, chapter, volume, vol,
      season, version, size, model, account, policy, receipt, quote, estimate, pr, form, phase,
      milestone, {invoice|order|ticket|case|claim|ref|tracking|bill|cheque} no`,
    ],

    [
      ['payable', 'debt', 'beforePerson'],
      `{i|we} {still|also|now|} owe, {i am|i'm|im} in debt to, my debt to, iou to`,
    ],
    [['payable', 'future', 'debt', 'beforePerson'], `${I_WILL} ${PAY}, ${I_MUST} ${PAY}`],
    [['payable', 'future', 'beforePerson'], `${I_WILL} ${GIVE}, ${I_MUST} ${GIVE}`],
    [['loan'], `${I_WILL} return, ${I_MUST} return`],
    [
      ['payable', 'past', 'loan', 'afterPerson'],
      `{lent|loaned|spotted|fronted|advanced} ${ME}, let ${ME} {borrow|use}`,
    ],
    [
      ['payable', 'past', 'afterPerson'],
      `covered {for|} ${ME}, {paid for|covered} my, paid for ${ME}`,
    ],
    [
      ['payable', 'promise', 'future', 'beforePerson'],
      '{i|we} {promised|told}, {i|we} {said|swore} {i|we} would',
    ],
    [['payable', 'possession'], "{i|we} {still|} have, i've {still|} got"],
    [['payable', 'afterPerson'], '{is|} waiting {for|on} {me|my}, is owed'],
    [
      ['receivable', 'debt', 'afterPerson'],
      `{still|} {owes|ows|owez} {me|us|}, {owe|owed|owing} ${ME}`,
    ],
    [
      ['receivable', 'debt', 'beforePerson'],
      "{owed|unpaid|payable} by, {due|owed|payment} from, {i'm|im|i am} owed, collect {from|}, chase {up|}, invoiced, billed, charge",
    ],
    [
      ['receivable', 'debt', 'future', 'afterPerson'],
      `{pay|pays|paying|repay|repays|repaying|venmo|zelle|paypal} ${ME} {back|}`,
    ],
    [
      ['receivable', 'future', 'afterPerson'],
      `{send|sends|sending|give|gives|giving|transfer|bring} ${ME}`,
    ],
    [
      ['receivable', 'debt', 'afterPerson'],
      "{hasn't|hasnt|has not|didn't|didnt|did not|never|haven't} {paid|pay} {me|us|}",
    ],
    [
      ['receivable', 'possession', 'afterPerson', 'determiner', 'possessive'],
      '{has|have|has got|got|took|kept|is using|is holding|using} {my|our}',
    ],
    [
      ['receivable', 'loan', 'past', 'afterPerson', 'determiner', 'possessive'],
      '{borrowed|took|borrow|borrowing} {my|our}',
    ],
    [
      ['receivable', 'beforePerson'],
      '{waiting|wait|waitin} {for|on}, awaiting, expecting, remind, ask, asked, follow up with',
    ],
    [['receivable'], `from ${ME}, off ${ME}, to ${ME}`],
    [['receivable', 'loan', 'future'], 'get, getting, {get|getting|want|need} {it|them} back'],
    [['subjectOwes', 'debt', 'afterPerson', 'beforePerson'], 'owe, owing, owed'],
    [
      ['subjectOwes', 'debt', 'future', 'afterPerson', 'beforePerson'],
      '{pay|pays|paying|repay|repays|repaying} {back|}, venmo, zelle, transfer, settle {up|}, settling',
    ],
    [
      ['subjectOwes', 'loan', 'future', 'afterPerson'],
      'return, returns, returning, {give|giving|bring|bringing|brings|gives} {it|them|} back, drop {it|them} {off|back}',
    ],
    [
      ['subjectOwes', 'future', 'afterPerson', 'beforePerson'],
      'give, send, sending, sends, bring, bringing, giving',
    ],
    [
      ['subjectOwes', 'loan', 'past', 'afterPerson', 'maybeBeforePerson'],
      'borrowed, borrowing, borowed, took',
    ],
    [['receivable', 'loan', 'past', 'beforePerson'], '{borrowed|taken} by, {on loan|loan} to'],
    [['payable', 'loan', 'beforePerson'], '{on loan|loan} from'],
    [
      ['subjectOwes', 'promise', 'future', 'afterPerson', 'maybeBeforePerson'],
      `{promised|promises|swore|agreed|offered} {me|us|} {to|}, committed to`,
    ],
    [
      ['subjectIsOwed', 'loan', 'past', 'afterPerson', 'beforePerson'],
      '{lent|loaned|lended|lend|lending|leant} {out|}, gave, let, left',
    ],
    [
      ['subjectIsOwed', 'debt', 'past', 'beforePerson'],
      'covered, spotted, fronted, advanced, paid, paid for, sent, transferred, bought, sold',
    ],
    [['loan'], 'borrow, back, returned, give back'],
    [['beforePerson', 'task'], 'told, tell'],
    [['possession', 'subjectOwes', 'maybeBeforePerson'], 'have'],
    [
      ['payable', 'reply', 'beforePerson'],
      '{need to|have to|must|gotta|i need to|i have to} {reply|respond|get back} to',
    ],
    [['possession', 'afterPerson'], 'has, keeps'],
    [['possession', 'addressee', 'possessive', 'determiner'], '{have|got} your'],
    [['possession', 'beforePerson'], '{is|are|still} {with|at}'],
    [
      ['task', 'future', 'afterPerson'],
      "will, would, said, says, {said|says} {he'd|she'd|they'd|he'll|she'll|they'll}, {has|needs|going|supposed|meant} to, gonna, should, must",
    ],
    [
      ['future'],
      "he'll, she'll, they'll, he'd, she'd, they'd, it'll, {need|have|got} to, gotta, back",
    ],
    [['self', 'future', 'task'], `${I_WILL}, ${I_MUST}`],
    [['self'], "i, we, i'm, im, i've"],
    [['addressee'], "you, u, ya, your, ur, you're"],
    [
      ['demand', 'debt'],
      `{you|u} {still|} owe {me|us|}, {can|could|will} {you|u} {please|} {pay|send|transfer} {me|}, {please|pls} {pay|send|transfer} {me|}`,
    ],
    [
      ['demand', 'loan'],
      '{you|u} {still|} have my, {can|could} {you|u} {return|bring}, {please|pls} return',
    ],

    [
      ['money', 'noun'],
      'money, cash, rent, salary, wages, payment, invoice, debt, fee, fees, dues, installment, instalment, emi, share, bill, deposit, bonus, commission, paycheck',
    ],
    [['refundable'], 'deposit, returned, cancelled, canceled, overcharged, airline'],
    [['noun', 'debt'], 'loan, iou, unpaid'],
    [
      ['refund', 'noun', 'maybeAfterPerson'],
      'refund, refunds, reimbursement, rebate, chargeback, cashback, money back, deposit back, store credit, compensation',
    ],
    [
      ['refund', 'future', 'afterPerson'],
      `{refunding|reimbursing|reimburse|refunded|reimbursed} {me|us|}, {refund|refunds} ${ME}, {to|will} refund`,
    ],
    [
      ['delivery', 'noun', 'maybeAfterPerson'],
      'delivery, package, packages, parcel, shipment, courier, shipping, replacement',
    ],
    [
      ['delivery', 'future', 'afterPerson'],
      'deliver, delivers, delivering, delivered, ship, ships, shipped, dispatched',
    ],
    [['delivery', 'past'], 'ordered, preordered, pre ordered'],
    [
      ['transit', 'future'],
      'arrive, arrives, arriving, arrived, arrival, comes, come, land, on {its|the} way',
    ],
    [['transit'], 'order, coming, tracking'],
    [
      ['approval', 'noun', 'maybeAfterPerson'],
      'approval, approvals, sign off, signoff, signature, permission, authorization, authorisation, clearance, go ahead, green light',
    ],
    [
      ['approval', 'future', 'afterPerson'],
      'approve, approves, approving, sign, signs, signed {off|}, authorize, authorise, to ok',
    ],
    [['approval', 'beforePerson'], 'approved {by|}, {a|the} {yes|ok|okay} from'],
    [
      ['reply', 'noun', 'maybeAfterPerson'],
      'reply, response, answer, callback, feedback, rsvp, confirmation',
    ],
    [
      ['reply', 'future', 'afterPerson'],
      `replied, replies, replying, respond, responds, responded, answered, confirm, confirmed, {get|gets|getting|got|gotten} back to ${ME}, {call|text|email|write|ring|calling|called|texted|written} {me|us|} back, let ${ME} know`,
    ],
    [
      ['reply', 'future', 'beforePerson'],
      '{hear|heard|hearing} {back|} {from|}, no word from, emailed, texted, messaged',
    ],
    [['promise', 'noun', 'maybeAfterPerson'], 'promise, favor, favour'],

    [['beforePerson', 'oblique', 'connector'], 'from, frm, off'],
    [['maybeBeforePerson', 'oblique', 'connector'], 'to, with, by, at'],
    [['maybeAfterPerson', 'connector'], "'s, to"],
    [['afterPerson'], "hasn't, hasnt, haven't, didn't, didnt, won't, is, was, needs, wants"],
    [
      ['determiner', 'connector'],
      'the, a, an, some, that, those, these, for, about, re, his, her, their, your, of',
    ],
    [['determiner', 'possessive', 'connector'], 'my, our'],
    [
      ['alsoName'],
      'april, may, june, august, jan, will, bill, sun, mon, sterling, rand, ring, case, won, lira, lei',
    ],
    [['namePrefix'], 'mr, mrs, ms, miss, dr, prof, van, uncle, aunt, auntie, aunty, coach, cousin'],
    [
      ['nameSuffix'],
      'inc, ltd, llc, corp, co, company, group, studio, studios, media, bank, agency, airlines, airways, motors, store, jr, sons, design, insurance, energy, gym, hotel',
    ],
    [['nameParticle', 'connector'], 'von, der, bin, al'],
    [
      ['role'],
      `mom, mum, mother, dad, father, brother, sister, sis, son, daughter, wife, husband, grandma,
      grandpa, nan, friend, roommate, flatmate, housemate, neighbor, neighbour, landlord, landlady,
      tenant, boss, manager, client, customer, colleague, coworker, plumber, electrician, mechanic,
      contractor, builder, cleaner, nanny, babysitter, nephew, niece, girlfriend, boyfriend, partner, buddy, teacher, supervisor, agent, seller, buyer, supplier, vendor, painter, carpenter, photographer, accountant, lawyer, recruiter, dentist, doctor, tailor, airline, bank`,
    ],
    [
      ['adverb'],
      'still, also, just, already, now, yet, only, never, not, finally, really, definitely, apparently',
    ],
    [
      ['connector'],
      `me, us, he, she, they, him, them, it, its, is, are, were, be, been, being, have, had, do, does,
      did, but, or, so, if, as, when, what, who, which, can, could, no, up, out, over, there, then,
      than, pending, waiting, need, want, please, pls, ok, let 's, okay, hey, hi, hello, sorry, thanks, lol,
      mate, bro, dude, btw, fyi, note, reminder, remember, don't, dont, forget, asap, soon, around,
      approx, total, worth, each, per, all, rest, more, another, any, again, yes, yeah, sure, use`,
    ],
    [
      ['object'],
      `{book|novel|textbook|charger|cable|laptop|computer|phone|tablet|camera|tripod|speaker}{s|},
      {monitor|keyboard|controller|console|game|projector|printer|drone|guitar|drill|ladder|hammer}{s|},
      {saw|tool|wrench|mower|lawnmower|trailer|tent|bag|backpack|suitcase|cooler|bike}{s|},
      {bicycle|scooter|helmet|car|truck|van|key|jacket|coat|hoodie|sweater|shirt}{s|},
      {suit|tie|shoe|boot|sneaker|umbrella|chair|sofa|desk|bed|lamp|fridge}{s|},
      {tv|pot|pan|plate|bowl|container|blender|mixer|grill|vacuum|iron|racket}{s|},
      {bat|ball|club|ski|board|kayak|dumbbell|weight|pen|notebook|calculator|card}{s|},
      {dvd|record|bottle|blanket|stroller|seat|ring|necklace|earring|adapter|drive|mic}{s|},
      {washer|dryer|dishwasher|heater|fan|cord}{s|},
      {dress|watch|box|dish|lens|couch|mattress|glass}{|es}, headphones, earbuds, earphones, notes,
      sunglasses, jeans, clothes, tupperware, power bank, powerbank, furniture, passport, batteries,
      toolbox, pressure washer, scarf, hat, cap, gloves, mat, microwave, oven, freezer, refrigerator, wardrobe, bookshelf, curtains, rug, tires, tyres, parts, router, mouse, treadmill, contacts, cake, sleeping bag, hard drive, air fryer, washing machine, machine`,
    ],
    [
      ['noun'],
      `lunch, dinner, breakfast, brunch, coffee, pizza, food, groceries, drinks, beer, beers, gas, fuel,
      petrol, taxi, cab, ride, parking, trip, holiday, vacation, flights, tickets, concert, movie,
      party, wedding, birthday, gift, present, flowers, utilities, electricity, water, internet, wifi,
      repair, repairs, work, job, project, website, logo, contract, lease, proposal, budget, report,
      expense, expenses, visa, permit, building, planning, mortgage, leave, pto, tax, taxes, security,
      interview, offer, email, message, text, call, letter, documents, document, papers, photos,
      files, slides, draft, timesheet, tuition, school, office, house, home, kitchen, door, new, old,
      spare, extra, grocery, sushi, tacos, burgers, wine, snacks, takeout, takeaway, tip, bet, poker, golf, gig, show, festival, train, bus, toll, haircut, vet, tutoring, babysitting, cleaning, consulting, freelance, half, portion, split, advance, final, monthly, annual, late, insurance, warranty, job offer, scholarship, licence, license, vacation days, sick, overtime, results, test, lab, exam, wedding photos, prescription, mail, stuff, things, business, council, city, college, university, bathroom, sink, roof, fence, garden, lawn, laundry, medical, travel, credit, purchase, subscription, membership, meeting,
      fix, help, clean, finish, put, picked, grabbed, booked, split, lost, found, called, chip, chipped, signed up, helped, met, saw, keep, kept, made, built, wrote, submitted, applied, filed, requested, contacted, dropped, mow, wash, drive, babysit, install, replace, write, upload, move, teach, introduce, print, build, edit, review, check, buy, take, make, paint, pick, drop, cook, go, look`,
    ],
  ],
};
