import * as z from 'zod/mini';

import { GORE_COUNTS } from '../../geometry/unfolding/unfold';

/** The unfolding's part of the viewer's state. `UnfoldingOptions` says what each means. */
export const unfoldingFields = {
  gores: z.literal(GORE_COUNTS),
  cuts: z.optional(z.array(z.string())),
  followed: z.optional(z.array(z.string())),
};

export type UnfoldingState = z.infer<z.ZodMiniObject<typeof unfoldingFields>>;
