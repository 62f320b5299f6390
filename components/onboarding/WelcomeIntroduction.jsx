import Activity from 'lucide-react-native/icons/activity';
import Hospital from 'lucide-react-native/icons/hospital';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { View } from 'react-native';

import { IconTile } from '@/components/ui/Icon';
import { LeafScene } from '@/components/ui/LeafScene';
import { Text } from '@/components/ui/Text';

const BENEFITS = [
	{
		icon: Activity,
		tone: 'complaint',
		title: 'A minute each evening',
		text: 'Record how you feel, and get a warning when a complaint is severe.',
	},
	{
		icon: Hospital,
		tone: 'primary',
		title: 'Best with your centre',
		text: 'We recommend linking your treatment centre. You choose when to send.',
	},
	{
		icon: ShieldCheck,
		tone: 'medication',
		title: 'Private by design',
		text: 'No account needed to use it on your own.',
	},
];

export function WelcomeIntroduction() {
	return (
		<View className="gap-4">
			<LeafScene className="h-52 rounded-3xl" />
			<View className="gap-1.5 px-1">
				<Text variant="title">Welcome to Linden</Text>
				<Text color="mutedForeground">Your diary through cancer treatment.</Text>
			</View>
			{BENEFITS.map(({ icon, tone, title, text }) => (
				<View key={title} className="flex-row gap-3 px-1">
					<IconTile icon={icon} tone={tone} />
					<View className="flex-1">
						<Text variant="strong">{title}</Text>
						<Text variant="secondary">{text}</Text>
					</View>
				</View>
			))}
		</View>
	);
}
