import { Redirect, router, useLocalSearchParams } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';

import { getSymptomIcon } from '@/components/complaints/symptomIcons';
import { getTopicAppearance } from '@/components/info/topicAppearance';
import { TopicMarkdown } from '@/components/info/TopicMarkdown';
import { TopicSection } from '@/components/info/TopicSection';
import { Button } from '@/components/ui/Button';
import { RowGroup, Section } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Page } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { formatList } from '@/lib/format';
import { getSymptom } from '@/lib/symptoms';
import { getTopic, splitTopicBody } from '@/lib/topics';

function openComplaintForm(symptomCode) {
	router.navigate({ pathname: '/complaint', params: { symptomCode } });
}

function RecordButton({ symptom }) {
	return (
		<Button
			label={`Record ${symptom.name.toLowerCase()}`}
			icon={Plus}
			variant="soft"
			onPress={() => openComplaintForm(symptom.code)}
		/>
	);
}

function RecordChoices({ symptoms }) {
	return (
		<Section title="Record this">
			<RowGroup>
				{symptoms.map(({ code, name }) => (
					<Row
						key={code}
						icon={getSymptomIcon(code)}
						tone="complaint"
						title={name}
						label={`Record ${name.toLowerCase()}`}
						onPress={() => openComplaintForm(code)}
					/>
				))}
			</RowGroup>
		</Section>
	);
}

export default function TopicScreen() {
	const topic = getTopic(useLocalSearchParams().id);
	if (!topic) {
		return <Redirect href="/info" />;
	}
	const { introduction, sections } = splitTopicBody(topic.body);
	const symptoms = topic.symptomCodes.map(getSymptom);

	return (
		<Page backLabel="Back" footer={symptoms.length === 1 && <RecordButton symptom={symptoms[0]} />}>
			<View className="-mt-3 flex-row flex-wrap items-center gap-3">
				<IconTile {...getTopicAppearance(topic)} size={44} />
				<Text variant="title" className="max-w-full">
					{topic.title}
				</Text>
			</View>
			<View className="px-1">
				<TopicMarkdown>{introduction}</TopicMarkdown>
			</View>
			{sections.map((section) => (
				<TopicSection key={section.heading} {...section} />
			))}
			{symptoms.length > 1 && <RecordChoices symptoms={symptoms} />}
			<Text variant="caption" className="px-1">
				General advice. What your own team tells you comes first.
				{topic.sources.length > 0 && ` Draws on guidance from: ${formatList(topic.sources)}.`}
			</Text>
		</Page>
	);
}
