import * as v from 'valibot';
import { PRODUCTS } from '../contracts';

/** An App Store transaction, with its certificate chain, has about 6,000 characters. */
const MAX_TOKEN_LENGTH = 16_384;

/** The body of `POST /billing/purchases`. */
export const receiptSchema = v.object({
  store: v.picklist(['appStore', 'googlePlay']),
  /** Selects the store's endpoint. The granted product is the one that the store reports. */
  product: v.picklist(PRODUCTS),
  /** The App Store's signed transaction, or Google Play's purchase token. */
  token: v.pipe(
    v.string(),
    v.maxLength(MAX_TOKEN_LENGTH),
    v.regex(/^\w[\w.-]*$/, 'Expected a URL-safe token'),
  ),
});
export type Receipt = v.InferOutput<typeof receiptSchema>;

/** `pending` awaits payment. `inactive` is expired, refunded, paused or on hold. */
export type PurchaseState = 'active' | 'pending' | 'inactive';

export interface PurchaseResponse {
  state: PurchaseState;
}
