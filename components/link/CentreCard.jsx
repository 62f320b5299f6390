import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Hospital from 'lucide-react-native/icons/hospital';
import QrCode from 'lucide-react-native/icons/qr-code';
import { View } from 'react-native';

import { SyncChip } from '@/components/sync/SyncChip';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { StatusChip } from '@/components/ui/Chip';
import { IconTile } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useSettings } from '@/context/SettingsContext';
import { useStartSync, useSyncSheetOpener, useSyncStatusQuery, useUnlink } from '@/hooks/useSync';

function CentreHeader({ title, subtitle }) {
	return (
		<View className="flex-row items-center gap-3">
			<IconTile icon={Hospital} />
			<View className="flex-1">
				<Text variant="strong" role="heading">
					{title}
				</Text>
				<Text variant="secondary">{subtitle}</Text>
			</View>
		</View>
	);
}

function UnlinkedCard() {
	return (
		<Card>
			<CentreHeader title="No centre linked" subtitle="Not signed in" />
			<Text variant="secondary">
				We recommend linking your treatment centre. You choose when to send your entries.
			</Text>
			<Button
				label="Link a centre"
				icon={QrCode}
				variant="soft"
				onPress={() => router.navigate('/link')}
			/>
		</Card>
	);
}

function LinkedCard({ centreLink: { centreName, studyId } }) {
	const { data: status } = useSyncStatusQuery();
	const { confirmAndUnlink, isUnlinking } = useUnlink();
	const startSync = useStartSync();
	const openSyncSheet = useSyncSheetOpener();
	const signInState = status && (status.isSignedIn ? 'Signed in' : 'Not signed in');

	function syncNow() {
		startSync();
		openSyncSheet();
	}

	return (
		<Card className="pb-1.5">
			<CentreHeader
				title={centreName}
				subtitle={[signInState, studyId && `Study ${studyId}`].filter(Boolean).join(' · ')}
			/>
			<View className="flex-row flex-wrap items-center gap-2">
				{!status?.isRevoked && <StatusChip icon={Check} tone="primary" label="Linked" />}
				<SyncChip />
			</View>
			<Button label="Sync now" disabled={isUnlinking} onPress={syncNow} />
			<View className="-mt-1.5 flex-row flex-wrap justify-around">
				<Button label="Earlier syncs" variant="ghost" size="pill" onPress={openSyncSheet} />
				<Button
					label="Unlink"
					variant="ghost"
					size="pill"
					isBusy={isUnlinking}
					onPress={confirmAndUnlink}
				/>
			</View>
		</Card>
	);
}

export function CentreCard() {
	const { centreLink } = useSettings();
	return centreLink ? <LinkedCard centreLink={centreLink} /> : <UnlinkedCard />;
}
