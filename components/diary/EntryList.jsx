import { FlashList } from '@shopify/flash-list';
import { View } from 'react-native';

import { EntryRow } from '@/components/entries/EntryRow';
import { Divider, SectionTitle } from '@/components/ui/Card';
import { mergeClasses } from '@/components/ui/mergeClasses';
import { getDay } from '@/lib/days';
import { getEntryTime } from '@/lib/entries';

/** A new day or query replaces the rows, so there is no position to keep. */
const NO_POSITION_KEEPING = { disabled: true };

function isSameDay(entry, neighbour) {
	return neighbour !== undefined && getDay(getEntryTime(entry)) === getDay(getEntryTime(neighbour));
}

/** One row of the card that a day's entries form together. */
function EntryListItem({ entry, isFirst, isLast, heading }) {
	return (
		<View className={mergeClasses('gap-2', isLast && 'pb-2')}>
			{heading && <SectionTitle>{heading}</SectionTitle>}
			<View
				className={mergeClasses('bg-card', isFirst && 'rounded-t-2xl', isLast && 'rounded-b-2xl')}
			>
				{!isFirst && <Divider />}
				<EntryRow entry={entry} />
			</View>
		</View>
	);
}

/**
 * A virtualised list of `entries`, in one card for each day. `formatHeading(time)` gives each card
 * a heading. `header` and `footer` scroll with the rows.
 */
export function EntryList({ entries, formatHeading, header, footer, bottomPadding }) {
	const items = entries.map((entry, index) => {
		const isFirst = !isSameDay(entry, entries[index - 1]);
		return {
			entry,
			isFirst,
			isLast: !isSameDay(entry, entries[index + 1]),
			heading: isFirst && formatHeading?.(getEntryTime(entry)),
		};
	});
	return (
		<FlashList
			data={items}
			keyExtractor={({ entry }) => entry.id}
			renderItem={({ item }) => <EntryListItem {...item} />}
			ListHeaderComponent={header}
			ListFooterComponent={footer}
			maintainVisibleContentPosition={NO_POSITION_KEEPING}
			keyboardShouldPersistTaps="handled"
			keyboardDismissMode="on-drag"
			automaticallyAdjustKeyboardInsets
			contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: bottomPadding }}
		/>
	);
}
