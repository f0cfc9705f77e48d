import * as v from 'valibot';
import { idSchema } from '../contracts/primitives';

/** The body of `PUT /push-token`. */
export const pushTokenRequestSchema = v.object({
  pushToken: v.pipe(
    v.string(),
    v.regex(/^Expo(?:nent)?PushToken\[[!-~]{1,200}\]$/, 'Expected an Expo push token'),
  ),
});

/** The `data` of a push or a digest. Without `itemId`, a tap opens the due items. */
export const notificationDataSchema = v.object({ itemId: v.optional(idSchema) });
export type NotificationData = v.InferOutput<typeof notificationDataSchema>;

/** Android notification channels. The phone creates them, and a push must name an existing one. */
export const NOTIFICATION_CHANNEL_IDS = ['digests', 'linkResponses'] as const;
export type NotificationChannelId = (typeof NOTIFICATION_CHANNEL_IDS)[number];
