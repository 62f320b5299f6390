import Smartphone from 'lucide-react-native/icons/smartphone';

import { RowGroup } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { useOverlayActions } from '@/context/OverlayProvider';
import { useSettings } from '@/context/SettingsContext';
import { useIncludeEarlierEntries, useLocalEntryCountQuery } from '@/hooks/useSync';
import { formatEntryCount } from '@/lib/format';

/** Offers to make the `local` entries pending, if there are any. */
export function EarlierEntries() {
	const { centreLink } = useSettings();
	const { askConfirmation } = useOverlayActions();
	const { data: entryCount } = useLocalEntryCountQuery();
	const inclusion = useIncludeEarlierEntries();
	if (!entryCount) {
		return null;
	}
	const countText = formatEntryCount(entryCount);

	async function confirmAndInclude() {
		const isConfirmed = await askConfirmation({
			title: 'Include your earlier entries?',
			message: `${countText}, notes included, will go to ${centreLink.centreName} the next time you tap Sync now.`,
			confirmLabel: 'Include',
		});
		if (isConfirmed) {
			inclusion.mutate();
		}
	}

	return (
		<RowGroup>
			<Row
				icon={Smartphone}
				tone="note"
				title="Include my earlier entries"
				subtitle={`${countText} on this phone only`}
				onPress={confirmAndInclude}
			/>
		</RowGroup>
	);
}
