import { useState } from 'react';

import { Card } from '@/components/ui/Card';

import { DayDetails } from './DayDetails';
import { TrendChart } from './TrendChart';

/**
 * `chart` holds the props of a TrendChart. The day's details open below the chart that was
 * touched and stay open, so that no chart moves under the finger.
 */
export function ChartCard({ header, legend, chart, summary, symptom, selectedDay, onSelectDay }) {
	const [wasTouched, setWasTouched] = useState(false);

	function selectDay(day) {
		setWasTouched(true);
		onSelectDay(day);
	}

	return (
		<Card className="gap-1.5">
			{header}
			<TrendChart
				{...chart}
				days={summary.days}
				cycleStartDays={summary.cycleStartDays}
				selectedDay={selectedDay}
				onSelectDay={selectDay}
			/>
			{legend}
			{wasTouched && selectedDay && (
				<DayDetails day={selectedDay} summary={summary} symptom={symptom} onSelectDay={selectDay} />
			)}
		</Card>
	);
}
