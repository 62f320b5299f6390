import { router } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Search from 'lucide-react-native/icons/search';
import { View } from 'react-native';

import { Button, IconButton } from '@/components/ui/Button';
import { ScreenHeader } from '@/components/ui/Screen';

/** "Today" is disabled rather than hidden: at large text, its row would move the calendar. */
export function DiaryHeader({ isTodaySelected, onJumpToToday }) {
	const actions = (
		<View className="flex-row items-center gap-2">
			<Button
				label="Today"
				aria-label="Go to today"
				icon={CalendarCheck}
				variant={isTodaySelected ? 'ghost' : 'soft'}
				color={isTodaySelected ? 'input' : 'primary'}
				disabled={isTodaySelected}
				size="pill"
				onPress={onJumpToToday}
			/>
			<IconButton
				label="Search the diary"
				icon={Search}
				onPress={() => router.navigate('/search')}
			/>
		</View>
	);
	return <ScreenHeader title="Diary" action={actions} />;
}
