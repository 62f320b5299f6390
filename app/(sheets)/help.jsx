import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { ContactList } from '@/components/contacts/ContactList';
import { IconLine, Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useSettings } from '@/context/SettingsContext';
import { useContacts } from '@/hooks/useContacts';
import { getCallNowLines } from '@/lib/adviceText';

export default function HelpSheet() {
	const { temperatureUnit } = useSettings().profile;
	const { emergencyNumber } = useContacts();
	return (
		<Sheet title="Get help">
			<ContactList />
			<Notice tone="destructive" icon={null} title="Call now if">
				{getCallNowLines(temperatureUnit).map((line) => (
					<IconLine key={line} icon={TriangleAlert} color="destructive">
						{line}
					</IconLine>
				))}
			</Notice>
			<Text variant="secondary" className="px-1">
				<Text variant="label" color="foreground">
					Call {emergencyNumber}
				</Text>{' '}
				for chest pain, sudden breathlessness, bleeding that will not stop, a faint or a fit. Your
				team expects calls at night too.
			</Text>
		</Sheet>
	);
}
