import {z} from 'zod';

export const fakeApiSwitchesSchema = z.strictObject({
  delayMs: z.number().min(0).max(60_000).default(0),
  /** Closes each connection without a response. */
  isOffline: z.boolean().default(false),
  /** Answers each request with this status. */
  refusalStatus: z.literal([400, 401, 429, 503, null]).default(null),
});

export type FakeApiSwitches = z.infer<typeof fakeApiSwitchesSchema>;
