import Constants from 'expo-constants';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { LeafScene } from '@/components/ui/LeafScene';
import { Page } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { ABOUT_SECTIONS } from '@/content/about';

export default function AboutScreen() {
	return (
		<Page backLabel="Back">
			<LeafScene className="-mt-2 h-36" />
			<View className="px-1">
				<Text variant="title">Linden</Text>
				<Text variant="secondary">
					Cancer symptom diary · Version {Constants.expoConfig.version}
				</Text>
			</View>
			{ABOUT_SECTIONS.map(({ title, paragraphs }) => (
				<Card key={title} className="gap-2">
					<Text variant="heading">{title}</Text>
					{paragraphs.map((paragraph) => (
						<Text key={paragraph}>{paragraph}</Text>
					))}
				</Card>
			))}
		</Page>
	);
}
