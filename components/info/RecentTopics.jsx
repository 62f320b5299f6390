import { useWindowDimensions, View } from 'react-native';

import { Section } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { MAX_FONT_SCALE, Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useTheme } from '@/context/ThemeProvider';
import { useRecentComplaintsQuery } from '@/hooks/useEntries';
import { listTopicsForComplaints } from '@/lib/topics';

import { getTopicAppearance } from './topicAppearance';
import { openTopic } from './topicNavigation';

const MAX_TILE_COUNT = 4;
const MIN_TILE_WIDTH = 136;

function TopicTile({ topic }) {
	const { colors } = useTheme();
	const { fontScale } = useWindowDimensions();
	const { icon, tone } = getTopicAppearance(topic);
	return (
		<Touchable
			label={`${topic.title}, ${topic.summary}`}
			className="grow basis-[8.5rem] rounded-2xl p-4"
			style={{
				backgroundColor: colors[`${tone}Soft`],
				minWidth: MIN_TILE_WIDTH * Math.min(fontScale, MAX_FONT_SCALE),
			}}
			onPress={() => openTopic(topic)}
		>
			<Icon icon={icon} color={tone} size={30} className="pb-3" />
			<Text variant="strong">{topic.title}</Text>
			<Text variant="secondary">{topic.summary}</Text>
		</Touchable>
	);
}

export function RecentTopics() {
	const { data: complaints = [] } = useRecentComplaintsQuery();
	const topics = listTopicsForComplaints(complaints).slice(0, MAX_TILE_COUNT);
	if (topics.length === 0) {
		return null;
	}
	return (
		<Section title="For your recent complaints">
			<View className="flex-row flex-wrap gap-2.5">
				{topics.map((topic) => (
					<TopicTile key={topic.id} topic={topic} />
				))}
			</View>
		</Section>
	);
}
