import * as v from 'valibot';
import type { Timestamp } from '../calendar';
import { MAX_LENGTHS } from './limits';
import { paymentMethodsSchema } from './paymentMethods';
import {
  buildTextSchema,
  currencySchema,
  localeSchema,
  timeOfDaySchema,
  timeZoneSchema,
} from './primitives';

export const DEFAULT_DIGEST_TIME = '08:00';

const profileFieldsSchema = v.object({
  /** Empty when the identity provider supplied no name. */
  displayName: buildTextSchema(0, MAX_LENGTHS.displayName),
  defaultCurrency: currencySchema,
  locale: localeSchema,
  digestTime: timeOfDaySchema,
  timeZone: timeZoneSchema,
  paymentMethods: paymentMethodsSchema,
});
export type ProfileFields = v.InferOutput<typeof profileFieldsSchema>;

export const profilePatchSchema = v.partial(profileFieldsSchema);

export const PROFILE_FIELD_GROUPS = {
  displayName: ['displayName'],
  defaultCurrency: ['defaultCurrency'],
  locale: ['locale'],
  digestTime: ['digestTime'],
  timeZone: ['timeZone'],
  paymentMethods: ['paymentMethods'],
} as const satisfies Record<string, readonly (keyof ProfileFields)[]>;

/** The user's synced settings. `id` is the user id. */
export interface Profile extends ProfileFields {
  id: string;
  createdAt: Timestamp;
  /** Time of the latest write to each field. A field that is absent dates from `createdAt`. */
  groupUpdatedAt: Partial<Record<string, Timestamp>>;
}
