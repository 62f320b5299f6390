import { router } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Search from 'lucide-react-native/icons/search';
import { View } from 'react-native';

import { Button, IconButton } from '@/components/ui/Button';
import { ScreenHeader } from '@/components/ui/Screen';

/** The jump to today appears only if `onJumpToToday` is given. */
export function DiaryHeader({ onJumpToToday }) {
	const actions = (
		<View className="flex-row items-center gap-2">
			{onJumpToToday && (
				<Button
					label="Today"
					aria-label="Go to today"
					icon={CalendarCheck}
					variant="soft"
					size="pill"
					onPress={onJumpToToday}
				/>
			)}
			<IconButton
				label="Search the diary"
				icon={Search}
				onPress={() => router.navigate('/search')}
			/>
		</View>
	);
	return <ScreenHeader title="Diary" action={actions} />;
}
