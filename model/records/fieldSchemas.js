import { z } from 'zod';

export const idSchema = z.guid();
/** Milliseconds since the Unix epoch. */
export const timestampSchema = z.number().nonnegative();
export const pointSchema = z.object({ x: z.number(), y: z.number() });
export const boundsSchema = pointSchema.extend({ w: z.number().nonnegative(), h: z.number().nonnegative() });
/** A file name relative to the app's storage. The pattern excludes paths that leave `media/`. */
export const mediaFileSchema = z.string().regex(/^media\/[0-9a-f-]{36}\.[a-z0-9]{2,4}$/);

export const INK_COLOR_KEYS = ['black', 'blue', 'red', 'green', 'orange', 'yellow'];
export const inkColorSchema = z.enum(INK_COLOR_KEYS);
