import Siren from 'lucide-react-native/icons/siren';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';

import { AlertDialogDescription, AlertDialogTitle } from '@/components/ui/AlertDialog';
import { Icon } from '@/components/ui/Icon';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useContacts } from '@/hooks/useContacts';

function getAdvice({ isEmergency, isBackdated, hasTeamNumber, emergencyNumber }) {
	if (isBackdated) {
		const advice =
			'This was more than a day ago. Call your team unless they already know, even if it has passed.';
		return isEmergency ? `${advice} If it is still happening, call ${emergencyNumber}.` : advice;
	}
	if (isEmergency) {
		return 'This can be an emergency. Do not wait, and do not drive yourself. Say that you are having cancer treatment.';
	}
	return hasTeamNumber
		? 'Please call, even at night.'
		: 'Please call, even at night. Use the number on your treatment card.';
}

export function WarningHeader({ isEmergency, isBackdated }) {
	const { firstContact, emergencyNumber } = useContacts();
	const title =
		isEmergency && !isBackdated ? `Call ${emergencyNumber} now` : 'Contact your\ncare team now';
	const advice = getAdvice({
		isEmergency,
		isBackdated,
		hasTeamNumber: Boolean(firstContact),
		emergencyNumber,
	});
	useAnnouncement(`${title}. ${advice}`);

	return (
		<View className="items-center gap-2 bg-destructive-soft px-6 pb-6 pt-5">
			<View className="mb-1 h-[72px] w-[72px] items-center justify-center rounded-full bg-destructive">
				<Icon icon={isEmergency ? Siren : TriangleAlert} color="destructiveForeground" size={36} />
			</View>
			<AlertDialogTitle variant="title" className="max-w-full text-center">
				{title}
			</AlertDialogTitle>
			<AlertDialogDescription className="text-center">{advice}</AlertDialogDescription>
		</View>
	);
}
