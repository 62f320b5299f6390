import { GradeBadge } from '@/components/complaints/GradeBadge';
import { MAX_GRADE } from '@/lib/limits';
import { getSymptom } from '@/lib/symptoms';
import { describeGradeChart, formatShortDay } from '@/lib/trendText';

import { CardHeader } from './CardHeader';
import { ChartCard } from './ChartCard';
import { Legend } from './Legend';

const AXIS = { maxValue: MAX_GRADE, tickValues: [0, 1, 2, 3, 4] };

const BAND_LEGEND = {
	label: 'Warning zone',
	swatchClassName: 'h-3 w-5 rounded-sm bg-destructive-soft',
};
const WARNING_LEGEND = {
	label: 'Day with a warning',
	swatchClassName: 'h-2.5 w-2.5 rounded-full bg-grade3',
};

export function GradeCard(props) {
	const { symptom, summary } = props;
	const { code, name, series, worstGrade, worstDay, warningDays } = symptom;

	const header = (
		<CardHeader
			title={name}
			subtitle="Highest grade each day"
			figure={<GradeBadge grade={worstGrade} isWarning={warningDays.includes(worstDay)} />}
			figureCaption={`Worst, ${formatShortDay(worstDay)}`}
		/>
	);

	return (
		<ChartCard
			{...props}
			header={header}
			legend={<Legend items={[BAND_LEGEND, warningDays.length > 0 && WARNING_LEGEND]} />}
			chart={{
				description: describeGradeChart(symptom, summary.cycleStartDays),
				series,
				axis: AXIS,
				color: 'complaint',
				warnAtGrade: getSymptom(code).warnAtGrade,
				warningDays,
			}}
		/>
	);
}
