import { router } from 'expo-router';
import Phone from 'lucide-react-native/icons/phone';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';

import { ContactList } from '@/components/contacts/ContactList';
import { AboutRow } from '@/components/info/AboutRow';
import { RecentTopics } from '@/components/info/RecentTopics';
import { TopicList } from '@/components/info/TopicList';
import { Button } from '@/components/ui/Button';
import { SearchInput } from '@/components/ui/Input';
import { ScreenHeader, TabScreen } from '@/components/ui/Screen';
import { EmptyState } from '@/components/ui/States';
import { searchTopics, TOPICS } from '@/lib/topics';

function SearchResults({ query }) {
	const topics = searchTopics(query);
	if (topics.length > 0) {
		return <TopicList title="Matches" topics={topics} />;
	}
	return (
		<EmptyState
			icon={SearchX}
			tone="note"
			title="No advice on this"
			message="Try another word. If it worries you, ask your team."
		>
			<Button
				label="Get help"
				icon={Phone}
				variant="soft"
				onPress={() => router.navigate('/help')}
			/>
		</EmptyState>
	);
}

export default function InfoScreen() {
	const [query, setQuery] = useState('');
	return (
		<TabScreen>
			<ScreenHeader title="Info centre" />
			<SearchInput
				label="Search advice"
				placeholder="Search advice"
				value={query}
				onChangeText={setQuery}
			/>
			{query.trim() === '' ? (
				<>
					<ContactList />
					<RecentTopics />
					<TopicList title="All topics" topics={TOPICS} />
					<AboutRow />
				</>
			) : (
				<SearchResults query={query} />
			)}
		</TabScreen>
	);
}
