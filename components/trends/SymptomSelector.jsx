import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useRef, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { IconButton } from '@/components/ui/Button';
import { ChoiceChip } from '@/components/ui/Chip';

/** The width of the previous chip that stays visible beside a revealed chip. */
const REVEAL_OFFSET = 40;

/** The screen's margins, and the button with its gap. */
const RESERVED_WIDTH = 2 * 16 + 48 + 8;

/**
 * One scrolling line of chips. Its button wraps them onto several lines, so no swipe is needed.
 * A choice among the wrapped chips collapses them and calls `onCollapse`.
 */
export function SymptomSelector({ symptoms, value, onChange, onCollapse }) {
	const [isExpanded, setIsExpanded] = useState(false);
	const scrollViewRef = useRef(null);
	const maxChipWidth = useWindowDimensions().width - RESERVED_WIDTH;

	function revealChip({ nativeEvent }) {
		const { x, width } = nativeEvent.layout;
		const offset = Math.min(REVEAL_OFFSET, maxChipWidth - width);
		scrollViewRef.current?.scrollTo({ x: Math.max(0, x - offset), animated: false });
	}

	function selectSymptom(code) {
		onChange(code);
		if (isExpanded) {
			setIsExpanded(false);
			onCollapse();
		}
	}

	const chips = (
		<View
			role="radiogroup"
			aria-label="Complaint"
			className={isExpanded ? 'flex-1 flex-row flex-wrap gap-2' : 'flex-row gap-2'}
		>
			{symptoms.map(({ code, name }) => (
				<View
					key={code}
					style={{ maxWidth: maxChipWidth }}
					onLayout={code === value ? revealChip : undefined}
				>
					<ChoiceChip
						label={name}
						isSelected={code === value}
						onSelect={() => selectSymptom(code)}
					/>
				</View>
			))}
		</View>
	);

	return (
		<View className="flex-row items-start gap-2">
			{isExpanded ? (
				chips
			) : (
				<View className="flex-1 overflow-hidden rounded-xl">
					<ScrollView ref={scrollViewRef} horizontal showsHorizontalScrollIndicator={false}>
						{chips}
					</ScrollView>
				</View>
			)}
			<IconButton
				label="List all complaints"
				aria-expanded={isExpanded}
				icon={isExpanded ? ChevronUp : ChevronDown}
				onPress={() => setIsExpanded(!isExpanded)}
			/>
		</View>
	);
}
