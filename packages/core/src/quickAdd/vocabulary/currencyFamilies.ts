/** Currencies that share a name or a sign, as keys for `Vocabulary.currencies`. */
export const DOLLARS = 'USD CAD AUD NZD SGD HKD TWD JMD TTD BBD BSD BZD FJD GYD NAD XCD BND LRD';
export const PESOS = 'MXN COP ARS CLP UYU DOP CUP PHP';
export const RUPEES = 'INR PKR NPR LKR MUR SCR';
export const URDU_RUPEES = 'PKR INR NPR LKR MUR SCR';
export const POUNDS = 'GBP EGP LBP SYP SDG SSP';
export const RIYALS = 'SAR QAR OMR YER IRR';
export const DIRHAMS = 'AED MAD';
export const DINARS = 'KWD JOD BHD IQD DZD TND LYD RSD';
export const LIRAS = 'TRY LBP SYP JOD';
export const CENTS = `${DOLLARS} EUR ${PESOS} ZAR KES PEN BRL GTQ`;
export const FRANCS = 'CHF XOF XAF';
