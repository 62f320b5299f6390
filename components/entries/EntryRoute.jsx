import { useLocalSearchParams } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';

import { QuerySheet } from '@/components/ui/QuerySheet';
import { EmptyState } from '@/components/ui/States';
import { useServices } from '@/context/ServicesProvider';
import { useEntryQuery } from '@/hooks/useEntries';
import { getEntryTime, getInitialEntryTime } from '@/lib/entries';
import { ENTRY_TYPE_LABELS } from '@/lib/labels';

function StoredEntryForm({ id, entryType, Form }) {
	const query = useEntryQuery(id);
	if (query.data?.entryType === entryType) {
		return <Form entry={query.data} initialTime={getEntryTime(query.data)} />;
	}
	return (
		<QuerySheet title={ENTRY_TYPE_LABELS[entryType]} query={query}>
			<EmptyState icon={SearchX} tone="note" title="This entry is no longer in your diary" />
		</QuerySheet>
	);
}

/**
 * Renders `<Form entry initialTime />` from the route's parameters: `id` edits a stored entry, and
 * `day` starts a new one on that day.
 */
export function EntryRoute({ entryType, Form }) {
	const { id, day } = useLocalSearchParams();
	const { clock } = useServices();
	const [initialTime] = useState(() => getInitialEntryTime(day, clock.getNow()));
	return id ? (
		<StoredEntryForm key={id} id={id} entryType={entryType} Form={Form} />
	) : (
		<Form initialTime={initialTime} />
	);
}
