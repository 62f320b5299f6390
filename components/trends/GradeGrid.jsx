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
import { useCardContentWidth } from './useCardContentWidth';

/** The rows shown at first. The time axis repeats after as many rows. */
const ROWS_PER_BLOCK = 6;

/** Above this count, cells are too narrow to read one by one, and equal neighbours are merged. */
const MAX_SEPARATE_CELL_COUNT = 13;

const AXIS_HEIGHT = 16;
const AXIS_PADDING = { top: 0, right: 0, bottom: 0, left: 0 };

function GridCell({ grade, width, isDense }) {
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
				className="font-bold"
			>
				{grade}
			</Text>
		</View>
	);
}

function GridRow({ symptom, dayWidth }) {
	const separateCells = buildGridCells(symptom.series);
	const isDense = separateCells.length > MAX_SEPARATE_CELL_COUNT;
	const cells = isDense ? mergeEqualCells(separateCells) : separateCells;
	const gap = isDense ? 1 : 3;
	return (
		<View accessible role="img" aria-label={describeGridRow(symptom.name, cells)} className="gap-1">
			<Text variant="secondary" color="foreground" className="font-medium">
				{symptom.name}
			</Text>
			<View className="h-8 flex-row justify-between">
				{cells.map(({ days, grade }) => (
					<GridCell
						key={days[0]}
						grade={grade}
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
	const visibleSymptoms = isExpanded ? symptoms : symptoms.slice(0, ROWS_PER_BLOCK);

	return (
		<Card className="gap-2.5">
			<CardHeader
				title="All complaints"
				subtitle={`Highest grade each ${isWeeklyGrid(days.length) ? 'week' : 'day'}`}
			/>
			{visibleSymptoms.map((symptom, index) => (
				<Fragment key={symptom.code}>
					{index % ROWS_PER_BLOCK === 0 && (
						<View aria-hidden className="h-6 border-b border-border">
							<DayLabels plot={plot} top={2} />
						</View>
					)}
					<GridRow symptom={symptom} dayWidth={plot.dayWidth} />
				</Fragment>
			))}
			<Text variant="caption">0 is none, 4 is very severe. A gap means not recorded.</Text>
			{symptoms.length > ROWS_PER_BLOCK && (
				<Button
					label={isExpanded ? 'Show fewer' : `Show all ${symptoms.length}`}
					variant="soft"
					size="pill"
					onPress={() => setIsExpanded(!isExpanded)}
				/>
			)}
		</Card>
	);
}
