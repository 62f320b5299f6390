import { RowGroup, Section } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';

import { getTopicAppearance } from './topicAppearance';
import { openTopic } from './topicNavigation';

export function TopicList({ title, topics }) {
	return (
		<Section title={title}>
			<RowGroup>
				{topics.map((topic) => (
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
