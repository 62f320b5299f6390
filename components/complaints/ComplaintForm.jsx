import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { EntryFormSheet } from '@/components/entries/EntryFormSheet';
import { FieldError } from '@/components/form/FieldError';
import { TextField } from '@/components/form/TextField';
import { TimeField } from '@/components/form/TimeField';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useSettings } from '@/context/SettingsContext';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { getSymptom, OTHER_SYMPTOM_CODE } from '@/lib/symptoms';
import { createComplaintFormSchema, getTemperatureText } from '@/schemas/complaintForm';

import { RedFlag, RefusedSaveAdvice, UnwellNote } from './ComplaintNotes';
import { GradeOptions } from './GradeOptions';
import { SymptomPicker } from './SymptomPicker';
import { TemperatureField } from './TemperatureField';

function ComplaintFields({ symptom }) {
	const { field, fieldState } = useController({ name: 'grade' });
	const { getValues } = useFormContext();
	// A temperature entered under another symptom is never dropped, since it may warn.
	const [hasTemperature] = useState(() => getValues('temperatureText').trim() !== '');
	const isOther = symptom.code === OTHER_SYMPTOM_CODE;
	return (
		<>
			{isOther && <TextField name="text" label="What is the complaint?" multiline />}
			{(symptom.asksTemperature || hasTemperature) && <TemperatureField name="temperatureText" />}
			<View className="px-1">
				<Text variant="heading">How bad was it at its worst?</Text>
				<Text variant="secondary">In the last 24 hours</Text>
			</View>
			<GradeOptions symptom={symptom} selectedGrade={field.value} onSelect={field.onChange} />
			<FieldError message={fieldState.error?.message} />
			<TimeField name="recordedAt" />
			{!isOther && <TextField name="text" label="Anything to add? (optional)" multiline />}
		</>
	);
}

function Notes({ symptom }) {
	const [grade, temperatureText] = useWatch({ name: ['grade', 'temperatureText'] });
	return (
		<>
			<RefusedSaveAdvice rows={[{ symptomCode: symptom.code, grade, temperatureText }]} />
			{symptom.redFlagText && <RedFlag text={symptom.redFlagText} />}
			<UnwellNote />
		</>
	);
}

/** The route parameter `symptomCode` skips the picker. */
export function ComplaintForm({ entry, initialTime }) {
	const { temperatureUnit } = useSettings().profile;
	const params = useLocalSearchParams();
	const initialSymptom = getSymptom(entry?.symptomCode ?? params.symptomCode);
	const [symptom, setSymptom] = useState(initialSymptom);
	const [isPicking, setIsPicking] = useState(!initialSymptom);
	const form = useSchemaForm(
		(now) => createComplaintFormSchema({ now, entry, symptomCode: symptom.code, temperatureUnit }),
		{
			grade: entry?.grade ?? null,
			temperatureText: getTemperatureText(entry?.temperatureC, temperatureUnit),
			recordedAt: initialTime,
			text: entry?.text ?? '',
		},
	);

	function pickSymptom(symptomCode, unmatchedText) {
		const newSymptom = getSymptom(symptomCode);
		if (newSymptom !== symptom) {
			// A grade describes one symptom, so it must be chosen again.
			form.setValue('grade', null, { shouldDirty: true });
			form.clearErrors();
		}
		if (unmatchedText && form.getValues('text') === '') {
			form.setValue('text', unmatchedText, { shouldDirty: true });
		}
		setSymptom(newSymptom);
		setIsPicking(false);
	}

	// The step that the sheet opened on has the close button; the other step leads back to it.
	const isFirstStep = isPicking === !initialSymptom;

	return (
		<EntryFormSheet
			entryType="complaint"
			entry={entry}
			form={form}
			title={isPicking ? 'Complaint' : symptom.name}
			isPicking={isPicking}
			onBack={isFirstStep ? undefined : () => setIsPicking(!isPicking)}
			notes={symptom && <Notes symptom={symptom} />}
		>
			{isPicking ? <SymptomPicker onPick={pickSymptom} /> : <ComplaintFields symptom={symptom} />}
			{!isPicking && isFirstStep && (
				<Button
					label="Choose a different complaint"
					variant="ghost"
					onPress={() => setIsPicking(true)}
				/>
			)}
		</EntryFormSheet>
	);
}
