import { View } from 'react-native';

import { GradeBadge } from '@/components/complaints/GradeBadge';
import { Text } from '@/components/ui/Text';
import { MAX_GRADE } from '@/lib/limits';
import { getSymptom } from '@/lib/symptoms';
import { describeGradeChart, formatShortDay } from '@/lib/trendText';

import { CardHeader } from './CardHeader';
import { ChartCard } from './ChartCard';

const AXIS = { maxValue: MAX_GRADE, tickValues: [0, 1, 2, 3, 4] };

function LegendItem({ swatchClassName, label }) {
	return (
		<View className="max-w-full flex-row items-center gap-1.5">
			<View className={swatchClassName} />
			<Text variant="caption" className="shrink">
				{label}
			</Text>
		</View>
	);
}

export function GradeCard(props) {
	const { symptom, summary } = props;
	const { warnAtGrade } = getSymptom(symptom.code);

	const header = (
		<CardHeader
			title={symptom.name}
			subtitle="Highest grade each day"
			figure={<GradeBadge grade={symptom.worstGrade} />}
			figureCaption={`Worst, ${formatShortDay(symptom.worstDay)}`}
		/>
	);
	const legend = (
		<View className="flex-row flex-wrap gap-x-4 gap-y-1">
			<LegendItem
				swatchClassName="h-3 w-5 rounded-sm bg-destructive-soft"
				label={`Call your team from grade ${warnAtGrade}`}
			/>
			{symptom.warningDays.length > 0 && (
				<LegendItem swatchClassName="h-2.5 w-2.5 rounded-full bg-grade3" label="Warning" />
			)}
		</View>
	);

	return (
		<ChartCard
			{...props}
			header={header}
			legend={legend}
			chart={{
				description: describeGradeChart(symptom, summary.cycleStartDays),
				series: symptom.series,
				axis: AXIS,
				color: 'complaint',
				warnAtGrade,
				warningDays: symptom.warningDays,
			}}
		/>
	);
}
