import { z } from 'zod';

import { zNotificationRefType } from '../api';

const targetSchema = z.object({ id: z.number(), refType: zNotificationRefType, refId: z.number() });

/** The fields of a notification that decide which screen it opens. */
export type NotificationTarget = z.infer<typeof targetSchema>;

/** Returns the target in a banner's `data`, or undefined for a summary. */
export function parseNotificationTarget(data: unknown): NotificationTarget | undefined {
  return targetSchema.safeParse(data).data;
}
