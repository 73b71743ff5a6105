import { z } from 'zod';
import { defineRoute } from '../route';
import { idSchema, instantSchema, okSchema, pageOf, pageQuerySchema } from '../values';

export const NOTIFICATION_TYPES = ['alert', 'fill', 'insight', 'rebalance'] as const;

export const notificationSubjectSchema = z.object({
  kind: z.enum(['instrument', 'order', 'article', 'plan']),
  id: z.string(),
});

export const notificationSchema = z.object({
  id: idSchema,
  userId: idSchema,
  type: z.enum(NOTIFICATION_TYPES),
  title: z.string(),
  body: z.string(),
  read: z.boolean(),
  createdAt: instantSchema,
  /** What a tap opens. */
  subject: notificationSubjectSchema,
});

export const notificationSettingsSchema = z.object({
  alert: z.boolean(),
  fill: z.boolean(),
  insight: z.boolean(),
  rebalance: z.boolean(),
});

export type Notification = z.infer<typeof notificationSchema>;
export type NotificationType = Notification['type'];
export type NotificationSubject = z.infer<typeof notificationSubjectSchema>;
export type NotificationSettings = z.infer<typeof notificationSettingsSchema>;

export const notificationsRoutes = {
  listNotifications: defineRoute({
    method: 'GET',
    path: '/notifications',
    access: 'investor',
    summary: 'The inbox, newest first. The unread count stops at 100',
    query: pageQuerySchema,
    response: pageOf(notificationSchema).extend({ unread: z.number().int() }),
  }),
  markNotificationsRead: defineRoute({
    method: 'POST',
    path: '/notifications/read',
    access: 'investor',
    summary: 'Mark some notifications read, or all when no ids are given',
    body: z.object({ ids: z.array(idSchema).max(100).optional() }),
    response: okSchema,
  }),
  getNotificationSettings: defineRoute({
    method: 'GET',
    path: '/notifications/settings',
    access: 'investor',
    summary: 'Which types of notification are sent',
    response: notificationSettingsSchema,
  }),
  updateNotificationSettings: defineRoute({
    method: 'PATCH',
    path: '/notifications/settings',
    access: 'investor',
    summary: 'Turn types of notification on or off',
    body: notificationSettingsSchema.partial(),
    response: notificationSettingsSchema,
  }),
};
