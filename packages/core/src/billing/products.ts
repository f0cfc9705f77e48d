import { PRODUCTS, type Product } from '../contracts';

/** The same identifiers are configured in App Store Connect and in the Play Console. */
export const STORE_PRODUCT_IDS: Record<Product, string> = {
  monthly: 'iou.pro.monthly',
  yearly: 'iou.pro.yearly',
  lifetime: 'iou.pro.lifetime',
};

export function findProduct(storeProductId: string | null | undefined): Product | undefined {
  return PRODUCTS.find((product) => STORE_PRODUCT_IDS[product] === storeProductId);
}
