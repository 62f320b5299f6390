import { Tabs } from 'expo-router/js-tabs';

import { TabBar } from '@/components/shell/TabBar';
import { useReminderTaps } from '@/hooks/useReminder';

export default function TabsLayout() {
	useReminderTaps();
	return <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />} />;
}
