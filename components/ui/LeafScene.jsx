import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { useTheme } from '@/context/ThemeProvider';
import { LEAF_OUTLINE, LEAF_STEM, LEAF_VEINS } from '@/lib/leaf';

import { mergeClasses } from './mergeClasses';

function Leaf({ transform, opacity }) {
	const { colors } = useTheme();
	const lineProps = { fill: 'none', strokeWidth: 3, strokeLinecap: 'round' };
	return (
		<G transform={transform} opacity={opacity}>
			<Path d={LEAF_STEM} stroke={colors.primary} {...lineProps} />
			<Path d={LEAF_OUTLINE} fill={colors.primary} />
			<Path d={LEAF_VEINS} stroke={colors.primarySoft} {...lineProps} />
		</G>
	);
}

/** The illustration of Welcome and the empty states. `className` sets its height. */
export function LeafScene({ className }) {
	const { colors } = useTheme();
	return (
		<View
			aria-hidden
			className={mergeClasses('h-44 w-full overflow-hidden rounded-2xl bg-primary-soft', className)}
		>
			{/* The hills extend past the viewBox, so they fill a frame of any width. */}
			<Svg width="100%" height="100%" viewBox="40 16 280 210" preserveAspectRatio="xMidYMax meet">
				<Circle cx="252" cy="88" r="48" fill={colors.sun} />
				<Path
					d="M-400 200L0 188C70 160 110 166 180 184S310 196 360 166L760 150V240H-400Z"
					fill={colors.primary}
					opacity={0.16}
				/>
				<Path
					d="M-400 210L0 220C80 198 140 198 210 212S320 222 360 208L760 200V240H-400Z"
					fill={colors.primary}
					opacity={0.18}
				/>
				<Leaf transform="translate(46 136) rotate(-26) scale(0.56)" opacity={0.45} />
				<Leaf transform="translate(262 136) rotate(24) scale(0.44)" opacity={0.45} />
				<Leaf transform="translate(119 36) rotate(6) scale(1.26)" opacity={1} />
			</Svg>
		</View>
	);
}
