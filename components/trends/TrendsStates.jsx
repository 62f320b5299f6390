import { router } from 'expo-router';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/States';

function ChartSkeleton() {
	return (
		<Card>
			<View className="h-4 w-1/3 rounded-full bg-muted" />
			<View className="h-3 w-1/2 rounded-full bg-muted" />
			<View className="h-32 rounded-lg bg-muted" />
		</Card>
	);
}

export function TrendsSkeleton() {
	return (
		<View accessible role="progressbar" aria-label="Loading" className="gap-3">
			<ChartSkeleton />
			<ChartSkeleton />
		</View>
	);
}

export function TrendsEmptyState() {
	return (
		<EmptyState
			title="No entries in this period"
			message="Record how you feel, and you will see here how it changes from day to day."
		>
			<Button label="Start check-in" onPress={() => router.navigate('/check-in')} />
		</EmptyState>
	);
}
