import { router } from 'expo-router';
import Share from 'lucide-react-native/icons/share';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/context/ServicesProvider';
import { useSettings } from '@/context/SettingsContext';
import { useTodayQuery } from '@/hooks/useEntries';
import { useChangeSettings } from '@/hooks/useStoredSettings';
import { isExportSuggestionDue } from '@/lib/exportSuggestion';

/** Shows until the patient exports or declines. The next export starts the 30 days again. */
export function ExportSuggestion() {
	const { clock } = useServices();
	const settings = useSettings();
	const changeSettings = useChangeSettings();
	const { data: today } = useTodayQuery();

	if (!today || today.isDiaryEmpty || !isExportSuggestionDue(settings, clock.getNow())) {
		return null;
	}
	return (
		<Card className="p-3.5">
			<View className="flex-row gap-3">
				<IconTile icon={Share} tone="medication" />
				<View className="flex-1">
					<Text variant="strong" role="heading">
						Keep a copy of your diary
					</Text>
					<Text variant="secondary">
						It lives only on this phone. An export can bring it back if the phone is lost.
					</Text>
				</View>
			</View>
			<View className="flex-row flex-wrap gap-2">
				<Button
					label="Export my data"
					variant="soft"
					size="pill"
					className="grow"
					onPress={() => router.navigate('/export')}
				/>
				<Button
					label="No, thank you"
					variant="muted"
					size="pill"
					className="grow"
					onPress={() => changeSettings({ isExportSuggestionDismissed: true })}
				/>
			</View>
		</Card>
	);
}
