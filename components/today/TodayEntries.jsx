import { EntryRow } from '@/components/entries/EntryRow';
import { Card, RowGroup, Section } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useDeferredItems } from '@/hooks/useDeferredItems';

const INITIAL_ROW_COUNT = 6;

export function TodayEntries({ entries }) {
	const renderedEntries = useDeferredItems(entries, INITIAL_ROW_COUNT);
	return (
		<Section title="Today’s entries">
			{entries.length === 0 ? (
				<Card>
					<Text variant="secondary">Nothing recorded today. Tap Add to make an entry.</Text>
				</Card>
			) : (
				<RowGroup>
					{renderedEntries.map((entry) => (
						<EntryRow key={entry.id} entry={entry} />
					))}
				</RowGroup>
			)}
		</Section>
	);
}
