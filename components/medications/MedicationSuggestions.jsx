import Pencil from 'lucide-react-native/icons/pencil';
import Pill from 'lucide-react-native/icons/pill';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useWatch } from 'react-hook-form';

import { RowGroup, Section } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { ErrorState, Skeleton } from '@/components/ui/States';
import { useServices } from '@/context/ServicesProvider';
import { useOwnMedicationsQuery } from '@/hooks/useMedications';
import { formatDose } from '@/lib/entryText';
import { capitalizeText, formatRelativeDateTime } from '@/lib/format';
import { MAX_NAME_LENGTH } from '@/lib/limits';
import { listSuggestions } from '@/lib/ownMedications';

/** "Last: 10 mg · Today, 13:05" */
function describeLastEntry(entry, now) {
	const parts = [formatDose(entry), formatRelativeDateTime(entry.takenAt, now)];
	return `Last: ${parts.filter(Boolean).join(' · ')}`;
}

/** The rows under the name field: own medicines, bundled names, and the text as typed. */
export function MedicationSuggestions({ onPick, onKeepText }) {
	const typedName = useWatch({ name: 'name' }).trim();
	const now = useServices().clock.getNow();
	const query = useOwnMedicationsQuery();

	if (typedName.length > MAX_NAME_LENGTH) {
		return null;
	}

	const rows = listSuggestions(typedName, query.data ?? []).map((suggestion) => {
		const { name, genericName, lastEntry } = suggestion;
		return (
			<Row
				key={name}
				icon={lastEntry ? RotateCcw : Pill}
				tone="medication"
				title={capitalizeText(name)}
				subtitle={lastEntry ? describeLastEntry(lastEntry, now) : genericName}
				trailing={null}
				onPress={() => onPick(suggestion)}
			/>
		);
	});

	if (typedName !== '') {
		return (
			<RowGroup>
				{rows}
				<Row
					icon={Pencil}
					tone="note"
					title={`Use “${typedName}” as typed`}
					trailing={null}
					onPress={onKeepText}
				/>
			</RowGroup>
		);
	}
	if (query.isError) {
		return (
			<ErrorState title="Your medicines could not be loaded" onRetry={() => query.refetch()} />
		);
	}
	if (query.isPending) {
		return <Skeleton rowCount={2} />;
	}
	return (
		rows.length > 0 && (
			<Section title="Your medicines">
				<RowGroup>{rows}</RowGroup>
			</Section>
		)
	);
}
