import Hospital from 'lucide-react-native/icons/hospital';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { View } from 'react-native';

import { FieldError } from '@/components/form/FieldError';
import { Button } from '@/components/ui/Button';
import { Card, RowGroup } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/Icon';
import { IconLine } from '@/components/ui/Notice';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { formatCount } from '@/lib/format';
import { getLinkErrorText } from '@/lib/linkText';

export function Consent({ flow }) {
	const { centreName, studyId, consentText, localEntryCount } = flow.offer;
	const errorText = flow.error && getLinkErrorText(flow.error);
	useAnnouncement(`Code accepted by ${centreName}`);

	return (
		<>
			<View className="items-center pb-1.5 pt-3">
				<IconTile icon={Hospital} size={76} />
				<Text variant="heading" className="max-w-full pt-3 text-center">
					{centreName}
				</Text>
				{studyId && (
					<Text variant="secondary" className="max-w-full text-center">
						Study {studyId}
					</Text>
				)}
			</View>
			<Card className="gap-1">
				<Text variant="strong" role="heading">
					Your centre’s consent text
				</Text>
				<Text color="mutedForeground">{consentText}</Text>
			</Card>
			<Card>
				<IconLine icon={ShieldCheck} color="primary">
					Entries, notes included, are sent only when you tap Sync now.
				</IconLine>
				<IconLine icon={ShieldCheck} color="primary">
					Entries you send stay with the centre if you unlink.
				</IconLine>
			</Card>
			{localEntryCount > 0 && (
				<RowGroup>
					<SwitchRow
						title={`Include my ${formatCount(localEntryCount, 'earlier entry', 'earlier entries')}`}
						isOn={flow.includeEarlierEntries}
						onChange={flow.setIncludeEarlierEntries}
						disabled={flow.isPending}
					/>
				</RowGroup>
			)}
			<FieldError message={errorText && `${errorText.title}. ${errorText.detail}`} />
		</>
	);
}

export function ConsentActions({ flow, onClose }) {
	return (
		<>
			<Button
				label={flow.error ? 'Agree and try again' : 'Agree and link'}
				isBusy={flow.isPending}
				onPress={flow.agreeAndLink}
			/>
			<Button
				label="Not now"
				variant="muted"
				disabled={flow.isPending}
				className={flow.isPending ? 'opacity-40' : 'opacity-100'}
				onPress={onClose}
			/>
		</>
	);
}
