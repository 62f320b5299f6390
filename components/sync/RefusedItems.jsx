import { View } from 'react-native';

import { ENTRY_APPEARANCE } from '@/components/entries/entryAppearance';
import { Button } from '@/components/ui/Button';
import { RowGroup, Section } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { useServices } from '@/context/ServicesProvider';
import { useSettings } from '@/context/SettingsContext';
import { useWithdrawItem } from '@/hooks/useSync';
import { getEntryTime } from '@/lib/entries';
import { getEntryTitle } from '@/lib/entryText';
import { formatRelativeDateTime } from '@/lib/format';
import { ENTRY_TYPE_LABELS } from '@/lib/labels';

function RefusedItem({ item }) {
	const { clock } = useServices();
	const { profile } = useSettings();
	const withdrawal = useWithdrawItem();
	const { title, subtitle, actionLabel } = item.deleted
		? {
				title: `${ENTRY_TYPE_LABELS[item.entryType]} that you deleted`,
				subtitle: 'Your centre may still have it',
				actionLabel: 'Stop trying to delete it',
			}
		: {
				title: getEntryTitle(item, profile.temperatureUnit),
				subtitle: formatRelativeDateTime(getEntryTime(item), clock.getNow()),
				actionLabel: 'Keep on this phone only',
			};

	return (
		<View>
			<Row {...ENTRY_APPEARANCE[item.entryType]} title={title} subtitle={subtitle} />
			<View className="px-3.5 pb-3.5">
				<Button
					label={actionLabel}
					aria-label={`${actionLabel}: ${title}, ${subtitle}`}
					variant="soft"
					size="pill"
					onPress={() => withdrawal.mutate(item)}
				/>
			</View>
		</View>
	);
}

export function RefusedItems({ items }) {
	return (
		<Section title="Not accepted by your centre" footnote="Each sync tries these again.">
			<RowGroup dividerClassName="ml-0">
				{items.map((item) => (
					<RefusedItem key={item.id} item={item} />
				))}
			</RowGroup>
		</Section>
	);
}
