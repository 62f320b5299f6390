import { Fragment, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/context/ThemeProvider';
import { createPlot } from '@/lib/chartGeometry';
import { buildGridCells, isWeeklyGrid, mergeEqualCells } from '@/lib/gradeGrid';
import { describeGridRow } from '@/lib/trendText';

import { CardHeader } from './CardHeader';
import { DayLabels } from './ChartLabels';
import { Legend } from './Legend';
import { useCardContentWidth } from './useCardContentWidth';

/** The rows shown at first. The time axis repeats after as many rows. */
const ROWS_PER_BLOCK = 8;

/** Above this count, cells are too narrow to read one by one, and equal neighbours are merged. */
const MAX_SEPARATE_CELL_COUNT = 13;

const AXIS_HEIGHT = 16;
const AXIS_PADDING = { top: 0, right: 0, bottom: 0, left: 0 };

const GAP_LEGEND = {
	label: 'Not recorded',
	swatchClassName: 'h-3.5 w-3.5 rounded-sm border border-dashed border-input',
};
const WARNING_LEGEND = {
	label: 'Warning',
	swatchClassName: 'h-1 w-3.5 rounded-full bg-destructive',
};

function GridCell({ grade, isWarning, width, isDense }) {
	const { colors } = useTheme();
	const shape = { width, borderRadius: isDense ? 4 : 8 };
	if (grade === null) {
		return <View className="border border-dashed border-border" style={shape} />;
	}
	return (
		<View
			className="items-center justify-center"
			style={{ ...shape, backgroundColor: colors[`grade${grade}`] }}
		>
			<Text
				variant={isDense ? 'fixedCaption' : 'fixed'}
				color={`grade${grade}Foreground`}
				className="w-6 text-center font-bold"
			>
				{grade}
			</Text>
			{isWarning && (
				<View className="absolute -bottom-1.5 h-1 w-full rounded-full bg-destructive" />
			)}
		</View>
	);
}

function GridRow({ symptom, dayWidth }) {
	const separateCells = buildGridCells(symptom);
	const isDense = separateCells.length > MAX_SEPARATE_CELL_COUNT;
	const cells = isDense ? mergeEqualCells(separateCells) : separateCells;
	const gap = isDense ? 1 : 3;
	return (
		<View accessible role="img" aria-label={describeGridRow(symptom.name, cells)} className="gap-1">
			<Text variant="secondary" color="foreground" className="font-medium">
				{symptom.name}
			</Text>
			<View className="h-8 flex-row justify-between">
				{cells.map(({ days, ...cell }) => (
					<GridCell
						key={days[0]}
						{...cell}
						width={days.length * dayWidth - gap}
						isDense={isDense}
					/>
				))}
			</View>
		</View>
	);
}

/** The highest grade of each of `symptoms` on each of `days`, or in each week of a long period. */
export function GradeGrid({ days, symptoms }) {
	const [isExpanded, setIsExpanded] = useState(false);
	const width = useCardContentWidth();
	const plot = createPlot({ days, width, height: AXIS_HEIGHT, padding: AXIS_PADDING });
	const isCollapsed = !isExpanded && symptoms.length > ROWS_PER_BLOCK;
	const visibleSymptoms = isCollapsed ? symptoms.slice(0, ROWS_PER_BLOCK) : symptoms;
	const hasWarnings = symptoms.some(({ warningCount }) => warningCount > 0);

	return (
		<Card>
			<CardHeader
				title="All complaints"
				subtitle={`Highest grade each ${isWeeklyGrid(days.length) ? 'week' : 'day'}`}
			/>
			{visibleSymptoms.map((symptom, index) => (
				<Fragment key={symptom.code}>
					{index % ROWS_PER_BLOCK === 0 && (
						<View aria-hidden className="h-6 border-b border-border">
							<DayLabels plot={plot} top={2} tickTop={19} />
						</View>
					)}
					<GridRow symptom={symptom} dayWidth={plot.dayWidth} />
				</Fragment>
			))}
			<Legend items={[GAP_LEGEND, hasWarnings && WARNING_LEGEND]} />
			{isCollapsed && (
				<Button
					label={`Show all ${symptoms.length}`}
					variant="soft"
					size="pill"
					onPress={() => setIsExpanded(true)}
				/>
			)}
		</Card>
	);
}
