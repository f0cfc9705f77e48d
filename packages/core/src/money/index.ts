export * from './currencies';
export * from './formatMoney';
export * from './money';
export * from './parseAmount';
