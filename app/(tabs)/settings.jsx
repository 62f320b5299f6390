import { CentreCard } from '@/components/link/CentreCard';
import { DataSection } from '@/components/settings/DataSection';
import { PreferencesSection } from '@/components/settings/PreferencesSection';
import { ReminderSection } from '@/components/settings/ReminderSection';
import { ScreenHeader, TabScreen } from '@/components/ui/Screen';

export default function SettingsScreen() {
	return (
		<TabScreen>
			<ScreenHeader title="Settings" />
			<CentreCard />
			<ReminderSection />
			<DataSection />
			<PreferencesSection />
		</TabScreen>
	);
}
