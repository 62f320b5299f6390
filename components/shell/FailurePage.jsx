import Phone from 'lucide-react-native/icons/phone';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Page } from '@/components/ui/Screen';
import { StatusMessage } from '@/components/ui/States';
import { useAvailableEmergencyNumber, useDialler } from '@/hooks/useContacts';

/** A full-screen error that still offers the emergency number. `children` are its actions. */
export function FailurePage({ icon, title, message, children }) {
	const emergencyNumber = useAvailableEmergencyNumber();
	const dialNumber = useDialler();
	return (
		<Page footer={children}>
			<View className="grow justify-center gap-6 py-6">
				<StatusMessage icon={icon} tone="complaint" title={title} message={message} />
				<Notice
					tone="destructive"
					title="If you feel unwell, do not wait"
					message="Call the number on your treatment card, or the emergency number."
				>
					<Button
						label={`Call ${emergencyNumber}`}
						icon={Phone}
						variant="destructive"
						onPress={() => dialNumber(emergencyNumber)}
					/>
				</Notice>
			</View>
		</Page>
	);
}
