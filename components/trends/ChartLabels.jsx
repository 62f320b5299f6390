import { Text } from '@/components/ui/Text';
import { layOutDayTicks, layOutLabels } from '@/lib/chartGeometry';
import { formatAxisDay, hasWeekdayAxis } from '@/lib/trendText';

const WEEKDAY_LABEL_WIDTH = 32;
const DATE_LABEL_WIDTH = 46;
const CYCLE_LABEL_WIDTH = 64;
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

export function DayLabels({ plot, top }) {
	const width = hasWeekdayAxis(plot.days) ? WEEKDAY_LABEL_WIDTH : DATE_LABEL_WIDTH;
	return layOutDayTicks(plot, width).map(({ day, left }) => (
		<CentredLabel key={day} left={left} top={top} width={width}>
			{formatAxisDay(day, plot.days)}
		</CentredLabel>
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
