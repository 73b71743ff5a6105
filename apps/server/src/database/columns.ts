import { timestamp } from 'drizzle-orm/pg-core';

/** A moment in business time. It has no default: the injected clock gives every one. */
export const instant = (name: string) => timestamp(name, { withTimezone: true });
