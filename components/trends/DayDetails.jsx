import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';

import { GradeBadge } from '@/components/complaints/GradeBadge';
import { Button, IconButton } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useSettings } from '@/context/SettingsContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { parseDay } from '@/lib/days';
import { getEntryTitle } from '@/lib/entryText';
import { formatRelativeDate } from '@/lib/format';
import { describeGrade, describeScore } from '@/lib/trendText';

/** `day` is undefined beyond the ends of the period. */
function StepButton({ day, onSelectDay, ...buttonProps }) {
	return (
		<IconButton
			{...buttonProps}
			disabled={!day}
			className={day ? 'bg-card' : 'bg-card opacity-40'}
			onPress={() => onSelectDay(day)}
		/>
	);
}

/** `children` show the value, which `description` puts in words. */
function ValueLine({ name, description, isRecorded, children }) {
	return (
		<View
			accessible
			role="group"
			aria-label={`${name}: ${description}`}
			className="min-h-7 flex-row flex-wrap items-center justify-between gap-x-3 px-1"
		>
			<Text className="max-w-full">{name}</Text>
			{isRecorded ? children : <Text variant="secondary">Not recorded</Text>}
		</View>
	);
}

/** "Nausea", or "Fever, 38.4 °C" with the highest temperature of `day`. */
function getSymptomTitle({ code, temperaturesByDay }, day, temperatureUnit) {
	const complaint = {
		entryType: 'complaint',
		symptomCode: code,
		temperatureC: temperaturesByDay[day],
	};
	return getEntryTitle(complaint, temperatureUnit);
}

/** The values of `day` in both charts. `symptom` is undefined in a period without complaints. */
export function DayDetails({ day, summary, symptom, onSelectDay }) {
	const { temperatureUnit } = useSettings().profile;
	const { days, wellbeing, cycleStartDays } = summary;
	const dayIndex = days.indexOf(day);
	const title = formatRelativeDate(parseDay(day), parseDay(days.at(-1)));
	const score = wellbeing.series[dayIndex].value;
	const symptomTitle = symptom && getSymptomTitle(symptom, day, temperatureUnit);
	const grade = symptom?.series[dayIndex].value ?? null;
	const isWarning = symptom?.warningDays.includes(day);
	const gradeDescription = describeGrade(grade) + (isWarning ? ', warning' : '');

	useAnnouncement(
		[
			title,
			symptom && `${symptomTitle}: ${gradeDescription}`,
			`Well-being: ${describeScore(score)}`,
		]
			.filter(Boolean)
			.join('. '),
	);

	return (
		<View className="-mx-2 -mb-2 mt-1.5 gap-1.5 rounded-xl bg-background p-2">
			<View className="flex-row items-center gap-2">
				<StepButton
					label="Previous day"
					icon={ChevronLeft}
					day={days[dayIndex - 1]}
					onSelectDay={onSelectDay}
				/>
				<View className="flex-1">
					<Text variant="strong" role="heading" className="text-center">
						{title}
					</Text>
					{cycleStartDays.includes(day) && (
						<Text variant="caption" color="event" className="text-center font-semibold">
							New cycle
						</Text>
					)}
				</View>
				<StepButton
					label="Next day"
					icon={ChevronRight}
					day={days[dayIndex + 1]}
					onSelectDay={onSelectDay}
				/>
			</View>
			{symptom && (
				<ValueLine name={symptomTitle} description={gradeDescription} isRecorded={grade !== null}>
					<GradeBadge grade={grade} isWarning={isWarning} />
				</ValueLine>
			)}
			<ValueLine name="Well-being" description={describeScore(score)} isRecorded={score !== null}>
				<Text variant="strong" color="primary">
					{describeScore(score)}
				</Text>
			</ValueLine>
			<Button
				label="Open in Diary"
				icon={CalendarDays}
				variant="card"
				size="pill"
				className="mt-0.5"
				onPress={() => router.navigate({ pathname: '/diary', params: { day } })}
			/>
		</View>
	);
}
