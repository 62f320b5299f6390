import { router } from 'expo-router';
import { memo, useDeferredValue, useState } from 'react';

import { ENTRY_APPEARANCE } from '@/components/entries/entryAppearance';
import { RowGroup, Section } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { formatMedicationUse } from '@/lib/trendText';

import { GradeCard } from './GradeCard';
import { GradeGrid } from './GradeGrid';
import { SymptomSelector } from './SymptomSelector';
import { WellbeingCard } from './WellbeingCard';

/** Stands in for the chart of an `entryType` that the period lacks, and opens its form. */
function MissingChartRow({ entryType, title, subtitle }) {
	return (
		<RowGroup>
			<Row
				{...ENTRY_APPEARANCE[entryType]}
				title={title}
				subtitle={subtitle}
				onPress={() => router.navigate(`/${entryType}`)}
			/>
		</RowGroup>
	);
}

/** Both charts share the selected day. A choice that a new period lacks is ignored. */
function Charts({ summary, scrollToTop }) {
	const { days, symptoms, wellbeing } = summary;
	const [symptomCode, setSymptomCode] = useState(null);
	const [day, setDay] = useState(null);
	const symptom = symptoms.find(({ code }) => code === symptomCode) ?? symptoms[0];
	const cardProps = {
		summary,
		symptom,
		selectedDay: days.includes(day) ? day : null,
		onSelectDay: setDay,
	};

	return (
		<>
			{symptoms.length > 1 && (
				<SymptomSelector
					symptoms={symptoms}
					value={symptom.code}
					onChange={setSymptomCode}
					onCollapse={scrollToTop}
				/>
			)}
			{symptom && <GradeCard {...cardProps} />}
			{wellbeing.meanScore === null ? (
				<MissingChartRow
					entryType="wellbeing"
					title="No well-being in this period"
					subtitle="Record how you feel"
				/>
			) : (
				<WellbeingCard {...cardProps} />
			)}
			{!symptom && (
				<MissingChartRow
					entryType="complaint"
					title="No complaints in this period"
					subtitle="Record a complaint"
				/>
			)}
		</>
	);
}

function MedicationList({ medications }) {
	return (
		<Section title="Medicines in this period">
			<RowGroup>
				{medications.map((medication) => (
					<Row
						key={medication.name}
						{...ENTRY_APPEARANCE.medication}
						title={medication.name}
						subtitle={formatMedicationUse(medication)}
					/>
				))}
			</RowGroup>
		</Section>
	);
}

const Overview = memo(function Overview({ summary: { days, symptoms, medications } }) {
	return (
		<>
			{symptoms.length > 0 && <GradeGrid days={days} symptoms={symptoms} />}
			{medications.length > 0 && <MedicationList medications={medications} />}
		</>
	);
});

/** Memoised, because the screen renders again whenever it gains or loses focus. */
export const TrendsContent = memo(function TrendsContent({ summary, scrollToTop }) {
	// The overview starts below the first screenful, so the charts need not wait for its cells.
	const deferredSummary = useDeferredValue(summary, null);
	return (
		<>
			<Charts summary={summary} scrollToTop={scrollToTop} />
			{deferredSummary && <Overview summary={deferredSummary} />}
		</>
	);
});
