import BookOpen from 'lucide-react-native/icons/book-open';

import { openTopic } from '@/components/info/topicNavigation';
import { RowGroup } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { listTopicsForComplaints } from '@/lib/topics';

const MAX_LINK_COUNT = 2;

/** Links to the advice for `complaints`, which are ordered worst first. */
export function TopicLinks({ complaints }) {
	const topics = listTopicsForComplaints(complaints).slice(0, MAX_LINK_COUNT);
	if (topics.length === 0) {
		return null;
	}
	return (
		<RowGroup>
			{topics.map((topic) => (
				<Row
					key={topic.id}
					icon={BookOpen}
					title={`Advice on ${topic.title.toLowerCase()}`}
					subtitle="What helps, and when to call"
					onPress={() => openTopic(topic)}
				/>
			))}
		</RowGroup>
	);
}
