import { memo } from 'react';
import { G, Path } from 'react-native-svg';
import { VictoryLine } from 'victory-native/lib/components/victory-line';

import { buildDotPath, getDotRadius } from '@/lib/chartGeometry';

/** Victory's default group clips the line, which would halve it along the value 0. */
const UNCLIPPED_GROUP = <G />;

/** Straight segments with a gap at each `null`, and a dot per value. It renders inside an Svg. */
export const SeriesLine = memo(function SeriesLine({ plot, series, stroke }) {
	const dotRadius = getDotRadius(plot);
	return (
		<>
			<VictoryLine
				standalone={false}
				groupComponent={UNCLIPPED_GROUP}
				data={series.map(({ value }, index) => ({ x: index, y: value }))}
				domain={{ x: [-0.5, series.length - 0.5], y: [0, plot.maxValue] }}
				range={{ x: [plot.left, plot.right], y: [plot.bottom, plot.top] }}
				style={{ data: { stroke, strokeWidth: dotRadius * 0.35 + 0.9, strokeLinejoin: 'round' } }}
			/>
			<Path d={buildDotPath(plot, series, dotRadius)} fill={stroke} />
		</>
	);
});
