import { Text } from '@/components/ui/Text';
import { formatCount } from '@/lib/format';
import { MAX_SCORE } from '@/lib/limits';
import { describeWellbeingChart, formatScore } from '@/lib/trendText';

import { CardHeader } from './CardHeader';
import { ChartCard } from './ChartCard';

const AXIS = { maxValue: MAX_SCORE, tickValues: [0, 5, 10] };

export function WellbeingCard(props) {
	const { wellbeing, cycleStartDays } = props.summary;

	const figure = (
		<Text variant="strong" color="primary" className="font-serif text-xl">
			{formatScore(wellbeing.meanScore)}
		</Text>
	);
	const header = (
		<CardHeader
			title="Well-being"
			subtitle="Average each day"
			figure={figure}
			figureCaption={`over ${formatCount(wellbeing.recordedDayCount, 'day')}`}
		/>
	);

	return (
		<ChartCard
			{...props}
			header={header}
			legend={<Text variant="caption">Higher is better. Tap a chart to see one day.</Text>}
			chart={{
				description: describeWellbeingChart(wellbeing, cycleStartDays),
				series: wellbeing.series,
				axis: AXIS,
				color: 'primary',
			}}
		/>
	);
}
