import { z } from 'zod/v3';

import { MAX_NAME_LENGTH } from '@/lib/limits';

import { createTextField } from './formFields';

export const nameFormSchema = z.object({
	displayName: createTextField({ maxLength: MAX_NAME_LENGTH }),
});
