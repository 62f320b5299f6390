import { FormSheet } from '@/components/form/FormSheet';
import { LocalEntryNote } from '@/components/sync/LocalEntryNote';
import { useServices } from '@/context/ServicesProvider';
import { useSettings } from '@/context/SettingsContext';
import { useDeleteEntry, useSaveEntries } from '@/hooks/useEntries';
import { getEntryTime } from '@/lib/entries';
import { getEntryTitle } from '@/lib/entryText';
import { formatRelativeDateTime } from '@/lib/format';
import { ENTRY_TYPE_LABELS } from '@/lib/labels';

/**
 * A FormSheet that saves its values as an entry of `entryType`, over `entry` if given.
 * `shouldSave(values)` may ask a last question, and resolves to whether to go on.
 */
export function EntryFormSheet({ entryType, entry, shouldSave, children, ...sheetProps }) {
	const { clock } = useServices();
	const { profile } = useSettings();
	const saveMutation = useSaveEntries();
	const deleteMutation = useDeleteEntry();

	async function saveEntry(values) {
		if (shouldSave && !(await shouldSave(values))) {
			return false;
		}
		return saveMutation.mutateAsync([{ ...values, entryType, id: entry?.id }]);
	}

	const deletion = entry && {
		label: 'Delete entry',
		title: 'Delete this entry?',
		message: `${getEntryTitle(entry, profile.temperatureUnit)} (${formatRelativeDateTime(getEntryTime(entry), clock.getNow())}) will be removed from your diary.`,
		onDelete: () => deleteMutation.mutateAsync(entry.id),
	};

	return (
		<FormSheet
			title={ENTRY_TYPE_LABELS[entryType]}
			onSave={saveEntry}
			deletion={deletion}
			{...sheetProps}
		>
			{entry?.syncState === 'local' && !sheetProps.isPicking && <LocalEntryNote />}
			{children}
		</FormSheet>
	);
}
