import type { StoreOffer } from '../../services/billing';

/** The saving against twelve monthly payments, rounded down, or `null` when there is none. */
export function getYearlySavingPercent(offers: readonly StoreOffer[]): number | null {
  const monthlyPrice = offers.find(({ product }) => product === 'monthly')?.price;
  const yearlyPrice = offers.find(({ product }) => product === 'yearly')?.price;
  if (!monthlyPrice || !yearlyPrice) return null;
  const percent = Math.floor(100 - (100 * yearlyPrice) / (12 * monthlyPrice));
  return percent > 0 ? percent : null;
}
