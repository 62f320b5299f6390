import { format } from 'date-fns/format';
import { View } from 'react-native';

import { mergeClasses } from '@/components/ui/mergeClasses';
import { Text } from '@/components/ui/Text';
import { parseDay } from '@/lib/days';

function DayScore({ day, value, isToday }) {
	const score = value === null ? null : Math.round(value);
	const dayName = isToday ? 'Today' : format(parseDay(day), 'EEEE');
	return (
		<View
			accessible
			role="img"
			aria-label={`${dayName}: ${score === null ? 'not recorded' : `well-being ${score} of 10`}`}
			className="flex-1 items-center gap-1"
		>
			<View
				className={mergeClasses(
					'aspect-square w-[88%] max-w-10 items-center justify-center rounded-full border',
					score === null ? 'border-dashed' : 'border-transparent bg-primary-soft',
					score === null && (isToday ? 'border-primary' : 'border-input'),
				)}
			>
				<Text variant="fixed" color="primary">
					{score}
				</Text>
			</View>
			<Text variant="fixedCaption">{isToday ? dayName : dayName.slice(0, 3)}</Text>
		</View>
	);
}

/** The mean well-being of each day of `week`, a series that ends today. */
export function WeekStrip({ week }) {
	return (
		<View className="-mx-1 flex-row">
			{week.map((point, index) => (
				<DayScore key={point.day} {...point} isToday={index === week.length - 1} />
			))}
		</View>
	);
}
