import { memo } from 'react';
import { G, Path } from 'react-native-svg';
import { VictoryLine } from 'victory-native/lib/components/victory-line';
import { Curve } from 'victory-native/lib/components/victory-primitives/curve';

import { buildDotPath, getDotRadius } from '@/lib/chartGeometry';

/** Victory's default group clips the line, which would halve it along the value 0. */
const UNCLIPPED_GROUP = <G />;

/** Victory's default path passes `accessibilityHint`, which react-native-svg does not support. */
function LinePath({ d, style: { stroke, strokeWidth } }) {
	return (
		<Path d={d} fill="none" stroke={stroke} strokeWidth={strokeWidth} strokeLinejoin="round" />
	);
}

const CURVE = <Curve pathComponent={<LinePath />} />;

/** Straight segments with a gap at each `null`, and a dot per value. It renders inside an Svg. */
export const SeriesLine = memo(function SeriesLine({ plot, series, stroke }) {
	const dotRadius = getDotRadius(plot);
	return (
		<>
			<VictoryLine
				standalone={false}
				groupComponent={UNCLIPPED_GROUP}
				dataComponent={CURVE}
				data={series.map(({ value }, index) => ({ x: index, y: value }))}
				domain={{ x: [-0.5, series.length - 0.5], y: [0, plot.maxValue] }}
				range={{ x: [plot.left, plot.right], y: [plot.bottom, plot.top] }}
				style={{ data: { stroke, strokeWidth: dotRadius * 0.35 + 0.9 } }}
			/>
			<Path d={buildDotPath(plot, series, dotRadius)} fill={stroke} />
		</>
	);
});
