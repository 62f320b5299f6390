import { z } from 'zod/v3';

import { centreLinkSchema } from './settings';

const invalidReplySchema = z.object({ status: z.literal('invalid') });

export const linkTokenReplySchema = z.discriminatedUnion('status', [
	invalidReplySchema,
	centreLinkSchema.pick({ centreName: true, studyId: true, contacts: true }).extend({
		status: z.literal('valid'),
		token: z.string(),
		consentText: z.string(),
	}),
]);

export const redeemReplySchema = z.discriminatedUnion('status', [
	invalidReplySchema,
	centreLinkSchema.extend({ status: z.literal('linked') }),
]);

/** What the phone keeps in the secure store, and presents at every sign-in. */
export const linkCredentialSchema = z.object({ code: z.string(), deviceSecret: z.string() });
