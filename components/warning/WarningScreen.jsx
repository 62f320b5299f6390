import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CallButton } from '@/components/contacts/CallButton';
import { AlertDialog } from '@/components/ui/AlertDialog';
import { Button } from '@/components/ui/Button';
import { Footer } from '@/components/ui/Screen';
import { useServices } from '@/context/ServicesProvider';
import { useContacts } from '@/hooks/useContacts';
import { describeWarning } from '@/lib/warning';

import { WarningDetails } from './WarningDetails';
import { WarningHeader } from './WarningHeader';

/** "Understood" appears where Save was, so a double tap on Save must not reach it. */
const ACKNOWLEDGE_DELAY_MS = 1000;

function AcknowledgeButton({ onPress }) {
	const [isReady, setIsReady] = useState(false);

	useEffect(() => {
		const timeoutId = setTimeout(() => setIsReady(true), ACKNOWLEDGE_DELAY_MS);
		return () => clearTimeout(timeoutId);
	}, []);

	return <Button label="Understood" variant="muted" disabled={!isReady} onPress={onPress} />;
}

/** Only "Understood" closes it: its AlertDialog has no `onDismiss`. */
export function WarningScreen({ complaints, isSaved, onAddNumber, onAcknowledge }) {
	const insets = useSafeAreaInsets();
	const { clock } = useServices();
	const { firstContact } = useContacts();
	const variant = describeWarning(complaints, clock.getNow());

	return (
		<AlertDialog>
			<View className="flex-1 bg-background">
				<View className="bg-destructive-soft" style={{ height: insets.top }} />
				<ScrollView alwaysBounceVertical={false} persistentScrollbar>
					<WarningHeader {...variant} />
					<WarningDetails complaints={complaints} isSaved={isSaved} {...variant}>
						{!firstContact && (
							<Button label="Add a number" icon={Plus} variant="soft" onPress={onAddNumber} />
						)}
					</WarningDetails>
				</ScrollView>
				<Footer className="border-t border-border">
					<CallButton isEmergency={variant.isEmergency} variant="destructive" />
					{variant.isEmergency && firstContact && <CallButton variant="soft" />}
					<AcknowledgeButton onPress={onAcknowledge} />
				</Footer>
			</View>
		</AlertDialog>
	);
}
