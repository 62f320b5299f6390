import { router } from 'expo-router';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';

import { WeekStrip } from './WeekStrip';

export function CheckInCard({ week, isDiaryEmpty }) {
	const isRecordedToday = week.at(-1).value !== null;
	const startButton = (
		<Button label="Start check-in" onPress={() => router.navigate('/check-in')} />
	);

	if (isDiaryEmpty) {
		return (
			<EmptyState
				title="Nothing recorded yet"
				message="Tap Add to record how you feel, a complaint or a medicine."
			>
				{startButton}
			</EmptyState>
		);
	}
	return (
		<Card>
			{!isRecordedToday && <Text variant="heading">How are you today?</Text>}
			<WeekStrip week={week} />
			{!isRecordedToday && startButton}
		</Card>
	);
}
