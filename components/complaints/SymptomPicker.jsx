import { useState } from 'react';
import { Keyboard, View } from 'react-native';

import { RowGroup, Section } from '@/components/ui/Card';
import { SearchInput } from '@/components/ui/Input';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useDeferredItems } from '@/hooks/useDeferredItems';
import { useRecentComplaintsQuery } from '@/hooks/useEntries';
import {
	getSymptom,
	groupSymptomsByArea,
	OTHER_SYMPTOM_CODE,
	searchSymptoms,
} from '@/lib/symptoms';

import { getSymptomIcon } from './symptomIcons';

const MAX_RECENT_COUNT = 8;

function SymptomSection({ title, symptoms, onPick }) {
	return (
		<Section title={title}>
			<RowGroup>
				{symptoms.map(({ code, name, hint }) => (
					<Row
						key={code}
						icon={getSymptomIcon(code)}
						tone="complaint"
						title={name}
						subtitle={hint}
						onPress={() => onPick(code)}
					/>
				))}
			</RowGroup>
		</Section>
	);
}

function RecentSymptoms({ onPick }) {
	const { data: complaints = [] } = useRecentComplaintsQuery();
	if (complaints.length === 0) {
		return null;
	}
	return (
		<Section title="Recent">
			<View className="flex-row flex-wrap gap-2">
				{complaints.slice(0, MAX_RECENT_COUNT).map(({ symptomCode }) => (
					<Touchable
						key={symptomCode}
						label={getSymptom(symptomCode).name}
						className="min-h-12 max-w-full justify-center rounded-xl bg-card px-4 py-1"
						onPress={() => onPick(symptomCode)}
					>
						<Text className="font-medium">{getSymptom(symptomCode).name}</Text>
					</Touchable>
				))}
			</View>
		</Section>
	);
}

function SearchResults({ query, onPick }) {
	const symptoms = searchSymptoms(query);
	const otherSymptom = getSymptom(OTHER_SYMPTOM_CODE);
	const hasMatches = symptoms.length > 0;
	return (
		<>
			{hasMatches && <SymptomSection title="Matches" symptoms={symptoms} onPick={onPick} />}
			{!symptoms.includes(otherSymptom) && (
				<SymptomSection
					title={hasMatches ? 'None of these?' : 'No match. You can describe it yourself.'}
					symptoms={[otherSymptom]}
					onPick={(symptomCode) => onPick(symptomCode, query.trim())}
				/>
			)}
		</>
	);
}

/** Calls `onPick(symptomCode, unmatchedText)`; the text is a search that ended in Other complaint. */
export function SymptomPicker({ onPick }) {
	const [query, setQuery] = useState('');
	const groups = useDeferredItems(groupSymptomsByArea(), 1);

	function pickSymptom(symptomCode, unmatchedText = '') {
		Keyboard.dismiss();
		onPick(symptomCode, unmatchedText);
	}

	return (
		<>
			<SearchInput
				label="Search complaints"
				placeholder="Search, for example “feeling sick”"
				value={query}
				onChangeText={setQuery}
			/>
			{query.trim() === '' ? (
				<>
					<RecentSymptoms onPick={pickSymptom} />
					{groups.map(({ area, symptoms }) => (
						<SymptomSection key={area} title={area} symptoms={symptoms} onPick={pickSymptom} />
					))}
				</>
			) : (
				<SearchResults query={query} onPick={pickSymptom} />
			)}
		</>
	);
}
