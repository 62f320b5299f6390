import CircleCheck from 'lucide-react-native/icons/circle-check';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { mergeClasses } from '@/components/ui/mergeClasses';
import { Text } from '@/components/ui/Text';
import { RadioOption } from '@/components/ui/Touchable';
import { useTheme } from '@/context/ThemeProvider';
import { GRADE_LABELS } from '@/lib/labels';

/** The five grades of `symptom`, each with its description. */
export function GradeOptions({ symptom, selectedGrade, onSelect, optionClassName }) {
	const { colors } = useTheme();
	return (
		<View role="radiogroup" aria-label={`${symptom.name} grade`} className="gap-2">
			{symptom.gradeTexts.map((gradeText, grade) => (
				<RadioOption
					key={grade}
					label={`${grade}, ${GRADE_LABELS[grade]}. ${gradeText}`}
					isSelected={grade === selectedGrade}
					onSelect={() => onSelect(grade)}
					className={mergeClasses(
						'min-h-16 flex-row items-center gap-3 rounded-2xl border-2 bg-card px-3 py-2.5',
						grade === selectedGrade ? 'border-primary' : 'border-transparent',
						optionClassName,
					)}
				>
					<View
						className="h-10 w-10 items-center justify-center rounded-lg"
						style={{ backgroundColor: colors[`grade${grade}`] }}
					>
						<Text variant="fixed" color={`grade${grade}Foreground`}>
							{grade}
						</Text>
					</View>
					<View className="flex-1">
						<View className="flex-row items-center gap-2">
							<Text variant="strong" className="flex-1">
								{GRADE_LABELS[grade]}
							</Text>
							{grade === selectedGrade && <Icon icon={CircleCheck} color="primary" />}
						</View>
						<Text variant="secondary">{gradeText}</Text>
					</View>
				</RadioOption>
			))}
		</View>
	);
}
