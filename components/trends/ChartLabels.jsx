import { Fragment } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { layOutDayTicks, layOutLabels } from '@/lib/chartGeometry';
import { formatAxisDay, hasWeekdayAxis } from '@/lib/trendText';

const WEEKDAY_LABEL_WIDTH = 32;
const DATE_LABEL_WIDTH = 44;
const CYCLE_LABEL_WIDTH = 66;
const LABEL_HEIGHT = 16;

/** Extra room on each side of a label's box, so that enlarged text does not wrap. */
const LABEL_OVERHANG = 6;

function CentredLabel({ left, top, width, ...textProps }) {
	return (
		<Text
			variant="fixedCaption"
			className="absolute text-center"
			style={{ left: left - LABEL_OVERHANG, top, width: width + 2 * LABEL_OVERHANG }}
			{...textProps}
		/>
	);
}

/** The time axis. A tick at `tickTop` marks each day, since a label at an edge is off-centre. */
export function DayLabels({ plot, top, tickTop }) {
	const width = hasWeekdayAxis(plot.days) ? WEEKDAY_LABEL_WIDTH : DATE_LABEL_WIDTH;
	return layOutDayTicks(plot, width).map(({ day, left }) => (
		<Fragment key={day}>
			<View
				className="absolute h-1 w-px bg-input"
				style={{ left: plot.getX(day) - 0.5, top: tickTop }}
			/>
			<CentredLabel left={left} top={top} width={width}>
				{formatAxisDay(day, plot.days)}
			</CentredLabel>
		</Fragment>
	));
}

export function CycleLabels({ plot, cycleStartDays }) {
	return layOutLabels(plot, cycleStartDays, CYCLE_LABEL_WIDTH).map(({ day, left }) => (
		<CentredLabel key={day} left={left} top={0} width={CYCLE_LABEL_WIDTH} color="event">
			New cycle
		</CentredLabel>
	));
}

export function ValueLabels({ plot, tickValues }) {
	return tickValues.map((value) => (
		<CentredLabel
			key={value}
			left={0}
			top={plot.getY(value) - LABEL_HEIGHT / 2}
			width={plot.left - 8}
		>
			{value}
		</CentredLabel>
	));
}
