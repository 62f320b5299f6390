import { useLocalSearchParams } from 'expo-router';

import { ContactForm } from '@/components/contacts/ContactForm';

export default function ContactSheet() {
	const { index } = useLocalSearchParams();
	return <ContactForm index={Number(index)} />;
}
