import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { View } from 'react-native';

import { SearchResults } from '@/components/diary/SearchResults';
import { IconButton } from '@/components/ui/Button';
import { SearchInput } from '@/components/ui/Input';
import { ScreenFrame, ScreenScrollView } from '@/components/ui/Screen';
import { EmptyState } from '@/components/ui/States';
import { useGoBack } from '@/hooks/useGoBack';
import { MAX_QUERY_LENGTH } from '@/lib/diarySearch';

const INTRODUCTION = {
	title: 'Search your diary',
	message: 'Find a complaint, a medicine, an event or any words that you wrote.',
};

const LENGTH_ERROR = {
	title: 'This search is too long',
	message: `Shorten it to ${MAX_QUERY_LENGTH} characters or fewer.`,
};

export default function SearchScreen() {
	const [text, setText] = useState('');
	const query = text.trim();
	const isTooLong = query.length > MAX_QUERY_LENGTH;

	return (
		<ScreenFrame>
			<View className="flex-row items-center gap-2 px-4 pb-1 pt-4">
				<IconButton label="Back to Diary" icon={ChevronLeft} onPress={useGoBack()} />
				<View className="flex-1">
					<SearchInput
						label="Search your diary"
						placeholder="Search"
						autoFocus
						value={text}
						onChangeText={setText}
					/>
				</View>
			</View>
			{query === '' || isTooLong ? (
				<ScreenScrollView>
					<EmptyState icon={Search} {...(isTooLong ? LENGTH_ERROR : INTRODUCTION)} />
				</ScreenScrollView>
			) : (
				<SearchResults query={query} />
			)}
		</ScreenFrame>
	);
}
