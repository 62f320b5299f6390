import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useEffect, useRef, useState } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { RedFlag } from '@/components/complaints/ComplaintNotes';
import { GradeOptions } from '@/components/complaints/GradeOptions';
import { TemperatureField } from '@/components/complaints/TemperatureField';
import { FieldError } from '@/components/form/FieldError';
import { TextField } from '@/components/form/TextField';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { useRevealView } from '@/components/ui/SheetScrollView';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { formatGrade, GRADE_LABELS } from '@/lib/labels';
import { OTHER_SYMPTOM_CODE } from '@/lib/symptoms';

import { NumberOptions } from './NumberOptions';

function getStatusText(grade, previousGrade) {
	if (grade !== null) {
		return GRADE_LABELS[grade];
	}
	return previousGrade === undefined ? '' : `Last time: ${formatGrade(previousGrade)}`;
}

/** The check-in row `rows.<rowIndex>`. One that `wasJustPicked` opens expanded and scrolls into view. */
export function SymptomCard({ rowIndex, symptom, previousGrade, wasJustPicked }) {
	const { field, fieldState } = useController({ name: `rows.${rowIndex}.grade` });
	const [isExpanded, setIsExpanded] = useState(wasJustPicked);
	const cardRef = useRef(null);
	const revealView = useRevealView();
	const grade = field.value;
	const statusText = getStatusText(grade, previousGrade);

	useEffect(() => {
		if (wasJustPicked) {
			revealView(cardRef.current);
		}
	}, [wasJustPicked, revealView]);

	return (
		<Card ref={cardRef} className="gap-2.5 p-3.5 pt-0">
			<Touchable
				label={[symptom.name, statusText, 'all five descriptions'].filter(Boolean).join(', ')}
				aria-expanded={isExpanded}
				className="-mb-2.5 min-h-12 flex-row flex-wrap content-center items-center justify-between gap-x-3 py-1"
				onPress={() => setIsExpanded(!isExpanded)}
			>
				<View className="max-w-full flex-row items-center gap-1">
					<Text variant="strong" className="shrink">
						{symptom.name}
					</Text>
					<Icon icon={isExpanded ? ChevronUp : ChevronDown} size={18} />
				</View>
				<Text variant="secondary" className="max-w-full">
					{statusText}
				</Text>
			</Touchable>
			{symptom.asksTemperature && <TemperatureField name={`rows.${rowIndex}.temperatureText`} />}
			{symptom.code === OTHER_SYMPTOM_CODE && (
				<TextField name={`rows.${rowIndex}.text`} label="What is the complaint?" multiline />
			)}
			{isExpanded ? (
				<GradeOptions
					symptom={symptom}
					selectedGrade={grade}
					onSelect={field.onChange}
					optionClassName="bg-background"
				/>
			) : (
				<NumberOptions
					label={`${symptom.name} grade`}
					optionLabels={symptom.gradeTexts.map(
						(text, number) => `${symptom.name} ${number}, ${GRADE_LABELS[number]}. ${text}`,
					)}
					columnCount={5}
					value={grade}
					onChange={field.onChange}
					getSelectedColor={(number) => `grade${number}`}
				/>
			)}
			{!isExpanded && grade !== null && (
				<Text variant="secondary">{symptom.gradeTexts[grade]}</Text>
			)}
			<FieldError message={fieldState.error?.message} />
			{grade > 0 && symptom.redFlagText && <RedFlag text={symptom.redFlagText} />}
		</Card>
	);
}
