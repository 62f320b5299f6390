import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { EntryFormSheet } from '@/components/entries/EntryFormSheet';
import { TextField } from '@/components/form/TextField';
import { TimeField } from '@/components/form/TimeField';
import { useDuplicateCheck } from '@/hooks/useMedications';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { createMedicationFormSchema, getDoseText } from '@/schemas/medicationForm';

import { MedicationSuggestions } from './MedicationSuggestions';
import { UnitField } from './UnitField';

export function MedicationForm({ entry, initialTime }) {
	const form = useSchemaForm((now) => createMedicationFormSchema({ now, entry }), {
		name: entry?.name ?? '',
		rxcui: entry?.rxcui ?? null,
		doseText: getDoseText(entry?.dose),
		unit: entry?.unit ?? '',
		takenAt: initialTime,
	});
	const shouldSave = useDuplicateCheck(entry);
	const [isSuggesting, setIsSuggesting] = useState(!entry);
	// A prefilled dose belongs to a picked name, and goes with it. A typed or stored dose stays.
	const [isDosePrefilled, setIsDosePrefilled] = useState(false);

	function setValues(values) {
		for (const [name, value] of Object.entries(values)) {
			form.setValue(name, value, { shouldDirty: true });
			form.clearErrors(name);
		}
	}

	function changeName(name) {
		setValues({ name, rxcui: null, ...(isDosePrefilled && { doseText: '', unit: '' }) });
		setIsDosePrefilled(false);
		setIsSuggesting(true);
	}

	function changeDose(doseText) {
		setValues({ doseText });
		setIsDosePrefilled(false);
	}

	function closeSuggestions() {
		Keyboard.dismiss();
		setIsSuggesting(false);
	}

	function pickSuggestion({ name, rxcui = null, lastEntry }) {
		setValues({ name, rxcui });
		if (lastEntry?.dose !== undefined && form.getValues('doseText').trim() === '') {
			setValues({ doseText: getDoseText(lastEntry.dose), unit: lastEntry.unit ?? '' });
			setIsDosePrefilled(true);
		}
		closeSuggestions();
	}

	return (
		<EntryFormSheet entryType="medication" entry={entry} form={form} shouldSave={shouldSave}>
			<TextField
				name="name"
				label="Name"
				icon={Search}
				placeholder="Type the medicine’s name"
				autoCapitalize="none"
				autoCorrect={false}
				enterKeyHint="done"
				onChangeText={changeName}
			/>
			{isSuggesting && (
				<MedicationSuggestions onPick={pickSuggestion} onKeepText={closeSuggestions} />
			)}
			<TextField
				name="doseText"
				label="Dose (optional)"
				inputMode="decimal"
				onChangeText={changeDose}
			/>
			<UnitField />
			<TimeField name="takenAt" />
		</EntryFormSheet>
	);
}
