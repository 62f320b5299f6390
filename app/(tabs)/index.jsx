import { router } from 'expo-router';
import Phone from 'lucide-react-native/icons/phone';

import { AddButton } from '@/components/entries/AddButton';
import { AdviceCard } from '@/components/today/AdviceCard';
import { CheckInCard } from '@/components/today/CheckInCard';
import { TodayChips } from '@/components/today/TodayChips';
import { TodayEntries } from '@/components/today/TodayEntries';
import { TodayPrompts } from '@/components/today/TodayPrompts';
import { TopicLinks } from '@/components/today/TopicLinks';
import { Button } from '@/components/ui/Button';
import { ScreenHeader, TabScreen } from '@/components/ui/Screen';
import { QueryContent } from '@/components/ui/States';
import { useCurrentDay } from '@/hooks/useClock';
import { useTodayQuery } from '@/hooks/useEntries';
import { parseDay } from '@/lib/days';
import { formatLongDate } from '@/lib/format';

export default function TodayScreen() {
	const today = parseDay(useCurrentDay());
	const query = useTodayQuery();

	const helpButton = (
		<Button
			label="Get help"
			icon={Phone}
			variant="card"
			size="pill"
			color="destructive"
			onPress={() => router.navigate('/help')}
		/>
	);

	return (
		<TabScreen floatingButton={<AddButton />}>
			<ScreenHeader title="Today" overline={formatLongDate(today, today)} action={helpButton} />
			<QueryContent query={query}>
				{({ cycleDay, advice, week, isDiaryEmpty, presentComplaints, entries }) => (
					<>
						<TodayChips cycleDay={cycleDay} />
						{advice && <AdviceCard advice={advice} />}
						<CheckInCard week={week} isDiaryEmpty={isDiaryEmpty} />
						<TopicLinks complaints={presentComplaints} />
						<TodayPrompts />
						{!isDiaryEmpty && <TodayEntries entries={entries} />}
					</>
				)}
			</QueryContent>
		</TabScreen>
	);
}
