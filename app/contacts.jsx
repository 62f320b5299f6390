import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Siren from 'lucide-react-native/icons/siren';
import UserRound from 'lucide-react-native/icons/user-round';

import { Button } from '@/components/ui/Button';
import { RowGroup, Section } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Page, ScreenHeader } from '@/components/ui/Screen';
import { EmptyState } from '@/components/ui/States';
import { useContacts } from '@/hooks/useContacts';

export default function ContactsScreen() {
	const { ownContacts, firstContact, emergencyNumber } = useContacts();
	return (
		<Page
			backLabel="Settings"
			footer={
				<Button label="Add a number" icon={Plus} onPress={() => router.navigate('/contact')} />
			}
		>
			<ScreenHeader title="My contacts" />
			{ownContacts.length === 0 ? (
				<EmptyState
					title="No numbers yet"
					message="Add your team’s 24-hour number first, so that help is one tap away."
				/>
			) : (
				<Section title="Your numbers" footnote={`“Call centre” dials ${firstContact.label}.`}>
					<RowGroup>
						{ownContacts.map(({ label, phone }, index) => (
							<Row
								key={index}
								icon={UserRound}
								title={label}
								subtitle={phone}
								accessibilityHint="Opens the contact to edit or delete it"
								onPress={() => router.navigate({ pathname: '/contact', params: { index } })}
							/>
						))}
					</RowGroup>
				</Section>
			)}
			<Section title="In an emergency">
				<RowGroup>
					<Row
						icon={Siren}
						tone="destructive"
						title="Emergency number"
						subtitle={emergencyNumber}
						onPress={() => router.navigate('/emergency-number')}
					/>
				</RowGroup>
			</Section>
		</Page>
	);
}
