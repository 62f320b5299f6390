import { router } from 'expo-router';
import { memo } from 'react';
import { View } from 'react-native';

import { GradeBadge } from '@/components/complaints/GradeBadge';
import { getSymptomIcon } from '@/components/complaints/symptomIcons';
import { ENTRY_SYNC_MARKS } from '@/components/sync/syncMarks';
import { Icon, IconTile } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { getScoreIcon } from '@/components/wellbeing/scoreIcons';
import { useSettings } from '@/context/SettingsContext';
import { useResumeCount } from '@/hooks/useResumeCount';
import { getEntryTime } from '@/lib/entries';
import { getEntryDetail, getEntryTitle } from '@/lib/entryText';
import { formatClockTime } from '@/lib/format';
import { formatGrade } from '@/lib/labels';
import { isWarningEntry } from '@/lib/warning';

import { ENTRY_APPEARANCE } from './entryAppearance';

function getEntryIcon(entry) {
	switch (entry.entryType) {
		case 'wellbeing':
			return getScoreIcon(entry.score);
		case 'complaint':
			return getSymptomIcon(entry.symptomCode);
		default:
			return ENTRY_APPEARANCE[entry.entryType].icon;
	}
}

function EntryRowContent({ entry }) {
	const { profile, centreLink } = useSettings();
	// The time zone, and so the clock time, can change while the app is in the background.
	useResumeCount();
	const title = getEntryTitle(entry, profile.temperatureUnit);
	const detail = getEntryDetail(entry);
	const time = formatClockTime(getEntryTime(entry));
	const isComplaint = entry.entryType === 'complaint';
	const isWarning = isWarningEntry(entry);
	const syncMark = centreLink && ENTRY_SYNC_MARKS[entry.syncState];
	// The label starts with the visible words in their order, so that voice control can name the row.
	const labelParts = [
		title,
		time,
		isComplaint && formatGrade(entry.grade),
		detail,
		isWarning && 'warning',
		syncMark?.label,
	];

	return (
		<Touchable
			label={labelParts.filter(Boolean).join(', ')}
			accessibilityHint="Opens the entry to edit or delete it"
			className="min-h-16 flex-row items-center gap-3 px-3.5 py-2.5"
			onPress={() => router.navigate({ pathname: `/${entry.entryType}`, params: { id: entry.id } })}
		>
			<IconTile icon={getEntryIcon(entry)} tone={ENTRY_APPEARANCE[entry.entryType].tone} />
			<View className="flex-1 gap-0.5">
				<View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
					<Text variant="strong" className="min-w-0 shrink grow basis-2/3">
						{title}
					</Text>
					<Text variant="secondary">{time}</Text>
				</View>
				<View className="flex-row gap-3">
					<View className="flex-1 gap-0.5">
						{isComplaint && <GradeBadge grade={entry.grade} isWarning={isWarning} />}
						{detail !== '' && (
							<Text variant="secondary" numberOfLines={3}>
								{detail}
							</Text>
						)}
					</View>
					{syncMark && (
						<Icon icon={syncMark.icon} color={syncMark.color} size={17} className="pt-0.5" />
					)}
				</View>
			</View>
		</Touchable>
	);
}

/** Every refetch returns new objects. Search changes `text` to an excerpt without an edit. */
function isSameVersion(previousProps, props) {
	return ['id', 'updatedAt', 'syncState', 'text'].every(
		(key) => previousProps.entry[key] === props.entry[key],
	);
}

/** An entry in a list. Tapping it opens its form, where it can be edited or deleted. */
export const EntryRow = memo(EntryRowContent, isSameVersion);
