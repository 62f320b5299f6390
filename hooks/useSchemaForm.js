import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useForm } from 'react-hook-form';

import { useServices } from '@/context/ServicesProvider';

/** A react-hook-form form. `createSchema(now)` runs at each validation, so `now` is never stale. */
export function useSchemaForm(createSchema, defaultValues) {
	const { clock } = useServices();
	return useForm({
		defaultValues,
		resolver: (...resolverArguments) =>
			standardSchemaResolver(createSchema(clock.getNow()))(...resolverArguments),
		// Focus would open the keyboard over the call advice; FieldError scrolls into view instead.
		shouldFocusError: false,
	});
}
