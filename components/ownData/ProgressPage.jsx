import { ActivityIndicator, View } from 'react-native';

import { Page } from '@/components/ui/Screen';
import { StatusMessage } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/context/ThemeProvider';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { formatCount, formatInteger } from '@/lib/format';

function EntryProgress({ label, doneCount, totalCount }) {
	const percentage = Math.round((doneCount / totalCount) * 100);
	return (
		<View className="gap-2.5 px-6">
			<View
				accessible
				role="progressbar"
				aria-label={label}
				aria-valuemin={0}
				aria-valuemax={100}
				aria-valuenow={percentage}
				className="h-2.5 overflow-hidden rounded-full bg-border"
			>
				<View className="h-full rounded-full bg-primary" style={{ width: `${percentage}%` }} />
			</View>
			<Text variant="label" className="text-center">
				{formatInteger(doneCount)} of {formatCount(totalCount, 'entry', 'entries')}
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
