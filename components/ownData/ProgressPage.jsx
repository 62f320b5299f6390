import { ActivityIndicator, View } from 'react-native';

import { ProgressBar } from '@/components/ui/ProgressBar';
import { Page } from '@/components/ui/Screen';
import { StatusMessage } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/context/ThemeProvider';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { formatEntryCount, formatInteger } from '@/lib/format';

function EntryProgress({ label, doneCount, totalCount }) {
	const percentage = Math.round((doneCount / totalCount) * 100);
	return (
		<View className="gap-2.5 px-6">
			<ProgressBar label={label} percentage={percentage} />
			<Text variant="label" className="text-center">
				{formatInteger(doneCount)} of {formatEntryCount(totalCount)}
			</Text>
		</View>
	);
}

/** Shows a bar once `progress` has a `totalCount`, and a spinner before that. */
export function ProgressPage({ icon, tone = 'medication', title, progress }) {
	const { colors } = useTheme();
	useAnnouncement(title);
	return (
		<Page>
			<View className="grow justify-center gap-6 pb-12">
				<StatusMessage icon={icon} tone={tone} title={title} message="Please keep Linden open." />
				<View className="min-h-12">
					{progress?.totalCount ? (
						<EntryProgress label={title} {...progress} />
					) : (
						<ActivityIndicator aria-label={title} size="large" color={colors[tone]} />
					)}
				</View>
			</View>
		</Page>
	);
}
