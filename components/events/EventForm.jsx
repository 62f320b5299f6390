import { EntryFormSheet } from '@/components/entries/EntryFormSheet';
import { TextField } from '@/components/form/TextField';
import { TimeField } from '@/components/form/TimeField';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { createEventFormSchema } from '@/schemas/eventForm';

import { EventTypeField } from './EventTypeField';

export function EventForm({ entry, initialTime }) {
	const form = useSchemaForm((now) => createEventFormSchema({ now, entry }), {
		type: entry?.type ?? null,
		occurredAt: initialTime,
		text: entry?.text ?? '',
	});
	return (
		<EntryFormSheet entryType="event" entry={entry} form={form}>
			<EventTypeField />
			<TimeField name="occurredAt" />
			<TextField name="text" label="Anything to add? (optional)" multiline />
		</EntryFormSheet>
	);
}
