import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';

import { RefusedSaveAdvice, UnwellNote } from '@/components/complaints/ComplaintNotes';
import { SymptomPicker } from '@/components/complaints/SymptomPicker';
import { FormSheet } from '@/components/form/FormSheet';
import { TimeField } from '@/components/form/TimeField';
import { Button } from '@/components/ui/Button';
import { SectionTitle } from '@/components/ui/Card';
import { useSettings } from '@/context/SettingsContext';
import { useDeferredItems } from '@/hooks/useDeferredItems';
import { useSaveEntries } from '@/hooks/useEntries';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { getCheckInSymptomCodes } from '@/lib/checkIn';
import { getSymptom, OTHER_SYMPTOM_CODE } from '@/lib/symptoms';
import { createCheckInFormSchema, createCheckInRow } from '@/schemas/checkInForm';

import { ScoreCard } from './ScoreCard';
import { SymptomCard } from './SymptomCard';
import { YesterdayOffer } from './YesterdayOffer';

const INITIAL_ROW_COUNT = 4;

function Notes() {
	return (
		<>
			<RefusedSaveAdvice rows={useWatch({ name: 'rows' })} />
			<UnwellNote />
		</>
	);
}

export function CheckInForm({ recentComplaints, yesterdayTime }) {
	const { temperatureUnit } = useSettings().profile;
	const saveMutation = useSaveEntries();
	const [isPicking, setIsPicking] = useState(false);
	const [pickedIndex, setPickedIndex] = useState(null);
	const form = useSchemaForm((now) => createCheckInFormSchema({ now, temperatureUnit }), {
		score: null,
		rows: getCheckInSymptomCodes(recentComplaints).map(createCheckInRow),
		recordedAt: null,
	});
	const { fields: rows, append } = useFieldArray({ control: form.control, name: 'rows' });
	const renderedRows = useDeferredItems(rows, INITIAL_ROW_COUNT);

	function pickSymptom(symptomCode, unmatchedText) {
		const rowIndex = rows.findIndex((row) => row.symptomCode === symptomCode);
		// Each "Other complaint" is a different complaint, so it always gets a row of its own.
		const needsRow = rowIndex === -1 || symptomCode === OTHER_SYMPTOM_CODE;
		if (needsRow) {
			append({ ...createCheckInRow(symptomCode), text: unmatchedText }, { shouldFocus: false });
		}
		setPickedIndex(needsRow ? rows.length : rowIndex);
		setIsPicking(false);
	}

	const fields = (
		<>
			{yesterdayTime !== null && <YesterdayOffer yesterdayTime={yesterdayTime} />}
			<TimeField name="recordedAt" />
			<ScoreCard />
			<SectionTitle>At its worst in the last 24 hours</SectionTitle>
			{renderedRows.map(({ id, symptomCode }, rowIndex) => (
				<SymptomCard
					key={id}
					rowIndex={rowIndex}
					symptom={getSymptom(symptomCode)}
					previousGrade={recentComplaints.find((entry) => entry.symptomCode === symptomCode)?.grade}
					wasJustPicked={rowIndex === pickedIndex}
				/>
			))}
			<Button
				label="Another complaint"
				icon={Plus}
				variant="soft"
				onPress={() => setIsPicking(true)}
			/>
		</>
	);

	return (
		<FormSheet
			form={form}
			title={isPicking ? 'Another complaint' : 'Check-in'}
			submitLabel="Save check-in"
			onSave={({ drafts }) => saveMutation.mutateAsync(drafts)}
			isPicking={isPicking}
			onBack={isPicking ? () => setIsPicking(false) : undefined}
			notes={<Notes />}
		>
			{isPicking ? <SymptomPicker onPick={pickSymptom} /> : fields}
		</FormSheet>
	);
}
