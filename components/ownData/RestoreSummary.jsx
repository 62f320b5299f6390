import Check from 'lucide-react-native/icons/check';
import Phone from 'lucide-react-native/icons/phone';
import Plus from 'lucide-react-native/icons/plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Settings from 'lucide-react-native/icons/settings';
import Undo from 'lucide-react-native/icons/undo-2';
import UserRound from 'lucide-react-native/icons/user-round';

import { RowGroup } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { formatCount, formatEntryCount } from '@/lib/format';

/** `titles` follow the count: before the restore, and after it. */
const ENTRY_ROWS = [
	{ action: 'added', icon: Plus, tone: 'primary', titles: ['to add', 'added'] },
	{
		action: 'readded',
		icon: Undo,
		tone: 'complaint',
		titles: ['to bring back', 'brought back'],
		subtitle: 'Deleted on this phone. That deletion will no longer be sent to your centre.',
	},
	{
		action: 'replaced',
		icon: RefreshCw,
		tone: 'medication',
		titles: ['to update', 'updated'],
		subtitle: 'The file has a newer version',
	},
	{
		action: 'kept',
		icon: Check,
		tone: 'note',
		titles: ['already here', 'already here'],
		subtitle: 'The same or newer on this phone',
	},
];

/** The counts of a restore. `isDone` words them in the past tense. */
export function RestoreSummary({ summary, isDone = false }) {
	const { entryCounts, contactCount, isNameAdded, isFreshInstall } = summary;
	const additionText = isDone ? 'added' : 'to add';
	return (
		<RowGroup>
			{ENTRY_ROWS.filter(({ action }) => entryCounts[action] > 0).map(
				({ action, titles, ...rowProps }) => (
					<Row
						key={action}
						title={`${formatEntryCount(entryCounts[action])} ${titles[isDone ? 1 : 0]}`}
						{...rowProps}
					/>
				),
			)}
			{contactCount > 0 && (
				<Row icon={Phone} title={`${formatCount(contactCount, 'contact')} ${additionText}`} />
			)}
			{isNameAdded && <Row icon={UserRound} tone="event" title={`Your name ${additionText}`} />}
			<Row
				icon={Settings}
				tone="event"
				title={isFreshInstall ? 'Settings from the file' : 'Settings unchanged'}
				subtitle="Reminder, units and emergency number"
			/>
		</RowGroup>
	);
}
