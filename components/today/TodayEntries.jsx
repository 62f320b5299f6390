import { EntryRow } from '@/components/entries/EntryRow';
import { Card, RowGroup, Section } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';

export function TodayEntries({ entries }) {
	return (
		<Section title="Today’s entries">
			{entries.length === 0 ? (
				<Card>
					<Text variant="secondary">Nothing recorded today. Tap Add to make an entry.</Text>
				</Card>
			) : (
				<RowGroup>
					{entries.map((entry) => (
						<EntryRow key={entry.id} entry={entry} />
					))}
				</RowGroup>
			)}
		</Section>
	);
}
