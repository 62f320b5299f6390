import { EntryFormSheet } from '@/components/entries/EntryFormSheet';
import { TextField } from '@/components/form/TextField';
import { TimeField } from '@/components/form/TimeField';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { createWellbeingFormSchema } from '@/schemas/wellbeingForm';

import { ScoreField } from './ScoreField';

export function WellbeingForm({ entry, initialTime }) {
	const form = useSchemaForm((now) => createWellbeingFormSchema({ now, entry }), {
		score: entry?.score ?? null,
		recordedAt: initialTime,
		text: entry?.text ?? '',
	});
	return (
		<EntryFormSheet entryType="wellbeing" entry={entry} form={form}>
			<ScoreField />
			<TimeField name="recordedAt" />
			<TextField name="text" label="Anything to add? (optional)" multiline />
		</EntryFormSheet>
	);
}
