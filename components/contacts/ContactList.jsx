import { router } from 'expo-router';
import Hospital from 'lucide-react-native/icons/hospital';
import Plus from 'lucide-react-native/icons/plus';
import Siren from 'lucide-react-native/icons/siren';
import UserRound from 'lucide-react-native/icons/user-round';

import { RowGroup, Section } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { useContacts } from '@/hooks/useContacts';

import { ContactRow } from './ContactRow';

/** Every number that the patient can call: her centre's, her own, and the emergency number. */
export function ContactList() {
	const { centreName, centreContacts, ownContacts, firstContact, emergencyNumber } = useContacts();
	return (
		<>
			{centreContacts.length > 0 && (
				<Section title={centreName}>
					<RowGroup>
						{centreContacts.map((contact, index) => (
							<ContactRow key={index} contact={contact} icon={Hospital} />
						))}
					</RowGroup>
				</Section>
			)}
			<Section title="Contacts">
				<RowGroup>
					{!firstContact && (
						<Row
							icon={Plus}
							title="Add a number"
							subtitle="Your team’s 24-hour number is on your treatment card"
							onPress={() => router.navigate('/contact')}
						/>
					)}
					{ownContacts.map((contact, index) => (
						<ContactRow key={index} contact={contact} icon={UserRound} />
					))}
					<ContactRow
						contact={{ label: 'Emergency services', phone: emergencyNumber }}
						icon={Siren}
						tone="destructive"
					/>
				</RowGroup>
			</Section>
		</>
	);
}
