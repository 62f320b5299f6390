import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/Button';
import { EmptyState, QueryContent } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { useCurrentDay } from '@/hooks/useClock';
import { useDiarySearchQuery } from '@/hooks/useDiary';
import { parseDay } from '@/lib/days';
import { getExcerpt } from '@/lib/diarySearch';
import { formatCount, formatInteger, formatLongDate } from '@/lib/format';

import { EntryList } from './EntryList';

const PAGE_SIZE = 50;

function MatchCount({ entries, hasMore }) {
	return (
		<Text variant="secondary" aria-live="polite" className="px-1 pb-1 pt-2">
			{hasMore
				? `The newest ${formatInteger(entries.length)} matches`
				: formatCount(entries.length, 'match', 'matches')}
		</Text>
	);
}

/** The entries that match the non-empty `query`, newest first, under their dates. */
export function SearchResults({ query }) {
	const insets = useSafeAreaInsets();
	const today = parseDay(useCurrentDay());
	const [paging, setPaging] = useState({ query, limit: PAGE_SIZE });
	const limit = paging.query === query ? paging.limit : PAGE_SIZE;
	const searchQuery = useDiarySearchQuery({ query, limit });
	const result = searchQuery.isSuccess ? searchQuery.data : { entries: [] };
	const entries = result.entries.map((entry) =>
		entry.text ? { ...entry, text: getExcerpt(entry.text, result.query) } : entry,
	);

	const footer = (
		<View className={entries.length > 0 ? 'pt-1' : 'pt-4'}>
			<QueryContent query={searchQuery}>
				{() => (
					<>
						{entries.length === 0 && (
							<EmptyState
								icon={SearchX}
								tone="note"
								title="No matches"
								message={`Nothing in your diary matches “${result.query}”. Try fewer or shorter words.`}
							/>
						)}
						{result.hasMore && (
							<Button
								label="Show older matches"
								variant="soft"
								onPress={() => setPaging({ query, limit: limit + PAGE_SIZE })}
							/>
						)}
					</>
				)}
			</QueryContent>
		</View>
	);

	return (
		<EntryList
			// The results of a new query start at the top.
			key={result.query}
			entries={entries}
			formatHeading={(time) => formatLongDate(time, today)}
			header={entries.length > 0 ? <MatchCount {...result} /> : null}
			footer={footer}
			bottomPadding={insets.bottom + 24}
		/>
	);
}
