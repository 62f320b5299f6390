import { useWatch } from 'react-hook-form';

import { EntryFormSheet } from '@/components/entries/EntryFormSheet';
import { TextField } from '@/components/form/TextField';
import { TimeField } from '@/components/form/TimeField';
import { Text } from '@/components/ui/Text';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { formatInteger } from '@/lib/format';
import { MAX_TEXT_LENGTH } from '@/lib/limits';
import { createNoteFormSchema } from '@/schemas/noteForm';

function CharacterCounter() {
	const characterCount = useWatch({ name: 'text' }).trim().length;
	const excessCount = characterCount - MAX_TEXT_LENGTH;
	const countText = `${formatInteger(characterCount)} of ${formatInteger(MAX_TEXT_LENGTH)} characters`;
	return (
		<Text
			variant="caption"
			color={excessCount > 0 ? 'destructive' : 'mutedForeground'}
			className="px-1 text-right"
		>
			{excessCount > 0 ? `${countText}, ${formatInteger(excessCount)} too many` : countText}
		</Text>
	);
}

export function NoteForm({ entry, initialTime }) {
	const form = useSchemaForm((now) => createNoteFormSchema({ now, entry }), {
		text: entry?.text ?? '',
		recordedAt: initialTime,
	});
	return (
		<EntryFormSheet entryType="note" entry={entry} form={form}>
			<TextField
				name="text"
				label="Your note"
				placeholder="For example, a question for your next appointment"
				multiline
				className="min-h-52"
			>
				<CharacterCounter />
			</TextField>
			<TimeField name="recordedAt" />
		</EntryFormSheet>
	);
}
