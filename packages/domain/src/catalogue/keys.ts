import { z } from "zod";

export const idSchema = z.string().regex(/^[a-z0-9]+(-[a-z0-9]+)*$/);

/** A key is also a file name, on the server and on the phone, so it can never hold a path. */
export const mediaKeySchema = z.string().regex(/^[a-z0-9][a-z0-9-]{0,119}\.(webp|mp4)$/);
