import { useMemo, useRef } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { Touchable } from '@/components/ui/Touchable';
import { useServices } from '@/context/ServicesProvider';
import { useTheme } from '@/context/ThemeProvider';
import {
	buildDayLinePath,
	buildDotPath,
	buildGridPath,
	createPlot,
	findDayAt,
	getDotRadius,
	getWarningBand,
} from '@/lib/chartGeometry';
import { listRecordedPoints } from '@/lib/trends';

import { CycleLabels, DayLabels, ValueLabels } from './ChartLabels';
import { SeriesLine } from './SeriesLine';
import { useCardContentWidth } from './useCardContentWidth';

/** The chart reaches this far into the card's right padding, so that "Today" fits under its day. */
const RIGHT_OVERHANG = 12;
const HEIGHT = 148;
const PADDING = { top: 22, right: 18, bottom: 26, left: 22 };

function PlotBackground({ plot, tickValues, cycleStartDays, warnAtGrade }) {
	const { colors } = useTheme();
	return (
		<>
			{warnAtGrade !== undefined && (
				<Rect {...getWarningBand(plot, warnAtGrade)} fill={colors.destructiveSoft} />
			)}
			<Path d={buildGridPath(plot, tickValues)} stroke={colors.border} />
			<Path
				d={buildDayLinePath(plot, cycleStartDays, plot.top - 5)}
				stroke={colors.event}
				strokeDasharray="3 3"
			/>
		</>
	);
}

function DayCursor({ plot, series, day }) {
	const { colors } = useTheme();
	const selectedPoints = series.filter((point) => point.day === day);
	return (
		<>
			<Path
				d={buildDayLinePath(plot, [day], plot.top)}
				stroke={colors.foreground}
				strokeWidth={1.5}
			/>
			<Path
				d={buildDotPath(plot, selectedPoints, 8)}
				fill={colors.card}
				stroke={colors.foreground}
				strokeWidth={1.5}
			/>
		</>
	);
}

/**
 * Draws `series` over `days` on the fixed `axis`, `{ maxValue, tickValues }`. `color` is a palette
 * token, and `description` replaces the drawing for screen readers.
 */
export function TrendChart({
	description,
	days,
	series,
	axis,
	color,
	cycleStartDays,
	warnAtGrade,
	warningDays = [],
	selectedDay,
	onSelectDay,
}) {
	const { colors } = useTheme();
	const { haptics } = useServices();
	const width = useCardContentWidth() + RIGHT_OVERHANG;
	const plot = useMemo(
		() => createPlot({ days, maxValue: axis.maxValue, width, height: HEIGHT, padding: PADDING }),
		[days, axis, width],
	);
	const touchX = useRef(null);
	const warningPoints = series.filter(({ day }) => warningDays.includes(day));

	/** A screen reader or keyboard activates the chart without a position. */
	function selectTouchedDay() {
		haptics.signalSelection();
		onSelectDay(
			Number.isFinite(touchX.current)
				? findDayAt(plot, series, touchX.current)
				: listRecordedPoints(series).at(-1).day,
		);
		touchX.current = null;
	}

	return (
		<View style={{ width, height: HEIGHT }}>
			<View aria-hidden>
				<Svg width={width} height={HEIGHT}>
					<PlotBackground
						plot={plot}
						tickValues={axis.tickValues}
						cycleStartDays={cycleStartDays}
						warnAtGrade={warnAtGrade}
					/>
					{selectedDay && <DayCursor plot={plot} series={series} day={selectedDay} />}
					<SeriesLine plot={plot} series={series} stroke={colors[color]} />
					<Path
						d={buildDotPath(plot, warningPoints, getDotRadius(plot) + 2.25)}
						fill={colors.grade3}
						stroke={colors.card}
					/>
				</Svg>
				<ValueLabels plot={plot} tickValues={axis.tickValues} />
				<CycleLabels plot={plot} cycleStartDays={cycleStartDays} />
				<DayLabels plot={plot} top={plot.bottom + 9} tickTop={plot.bottom + 3} />
			</View>
			{/* It has no children, so that `locationX` is always relative to the chart. */}
			<Touchable
				label={description}
				accessibilityHint="Shows the values of one day at a time"
				className="absolute inset-0 active:bg-card"
				onPressIn={({ nativeEvent }) => (touchX.current = nativeEvent.locationX)}
				onPress={selectTouchedDay}
			/>
		</View>
	);
}
