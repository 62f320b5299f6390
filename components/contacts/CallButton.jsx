import Phone from 'lucide-react-native/icons/phone';

import { Button } from '@/components/ui/Button';
import { useContacts, useDialler } from '@/hooks/useContacts';

/** Dials the team's first number, or the emergency number if `isEmergency` or there is no other. */
export function CallButton({ isEmergency = false, ...buttonProps }) {
	const { firstContact, emergencyNumber } = useContacts();
	const dialNumber = useDialler();
	const { phone, ...text } =
		isEmergency || !firstContact
			? { label: `Call ${emergencyNumber}`, detail: 'Emergency number', phone: emergencyNumber }
			: { label: 'Call centre', detail: firstContact.label, phone: firstContact.phone };
	return <Button icon={Phone} onPress={() => dialNumber(phone)} {...text} {...buttonProps} />;
}
