import { z } from 'zod';

/** The code of a 401 whose token belonged to a member who was removed from the clinic. */
export const MEMBERSHIP_REVOKED_CODE = 'membership_revoked';

/** The code of a 401 whose token belonged to an account that was deleted. */
export const ACCOUNT_DELETED_CODE = 'account_deleted';

/** The body of every JSON error response. */
export const errorResponseSchema = z.object({ code: z.string(), message: z.string() });
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
