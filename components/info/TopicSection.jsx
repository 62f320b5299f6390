import Check from 'lucide-react-native/icons/check';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Siren from 'lucide-react-native/icons/siren';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';

import { CallButton } from '@/components/contacts/CallButton';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useContacts } from '@/hooks/useContacts';

import { TopicMarkdown } from './TopicMarkdown';

const EMERGENCY_HEADING = 'Call the emergency number if';

const BULLETS_BY_HEADING = {
	[EMERGENCY_HEADING]: { bulletIcon: Siren, bulletColor: 'destructive' },
	'Call your team now if': { bulletIcon: TriangleAlert, bulletColor: 'destructive' },
	'Tell your team if': { bulletIcon: MessageCircle, bulletColor: 'complaint' },
	'What helps': { bulletIcon: Check, bulletColor: 'primary' },
	'What to avoid': { bulletIcon: X, bulletColor: 'mutedForeground' },
};

export function TopicSection({ heading, markdown }) {
	const { firstContact, emergencyNumber } = useContacts();
	const bullet = BULLETS_BY_HEADING[heading];
	const list = <TopicMarkdown {...bullet}>{markdown}</TopicMarkdown>;

	if (bullet.bulletColor !== 'destructive') {
		return (
			<Card>
				<Text variant="heading">{heading}</Text>
				{list}
			</Card>
		);
	}
	const isEmergency = heading === EMERGENCY_HEADING;
	return (
		<Notice
			tone="destructive"
			icon={null}
			title={isEmergency ? `Call ${emergencyNumber} if` : heading}
		>
			{list}
			{!isEmergency && firstContact && (
				<CallButton variant="card" color="destructive" className="mt-1" />
			)}
		</Notice>
	);
}
