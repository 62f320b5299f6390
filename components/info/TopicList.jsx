import { RowGroup, Section } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { useDeferredItems } from '@/hooks/useDeferredItems';

import { getTopicAppearance } from './topicAppearance';
import { openTopic } from './topicNavigation';

const INITIAL_ROW_COUNT = 6;

export function TopicList({ title, topics }) {
	const renderedTopics = useDeferredItems(topics, INITIAL_ROW_COUNT);
	return (
		<Section title={title}>
			<RowGroup>
				{renderedTopics.map((topic) => (
					<Row
						key={topic.id}
						{...getTopicAppearance(topic)}
						title={topic.title}
						subtitle={topic.summary}
						onPress={() => openTopic(topic)}
					/>
				))}
			</RowGroup>
		</Section>
	);
}
