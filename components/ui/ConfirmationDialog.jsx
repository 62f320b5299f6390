import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnnouncement } from '@/hooks/useAnnouncement';

import { AlertDialog, AlertDialogDescription, AlertDialogTitle } from './AlertDialog';
import { Button } from './Button';
import { FadeIn } from './FadeIn';

/** Opened through `askConfirmation` of `useOverlayActions`. */
export function ConfirmationDialog({
	title,
	message,
	confirmLabel,
	cancelLabel = 'Cancel',
	isDestructive = false,
	onAnswer,
}) {
	const insets = useSafeAreaInsets();
	useAnnouncement(title);
	return (
		<AlertDialog onDismiss={() => onAnswer(false)}>
			<FadeIn style={{ flex: 1 }}>
				<View
					className="flex-1 justify-center bg-scrim px-6"
					style={{ paddingTop: insets.top + 16, paddingBottom: insets.bottom + 16 }}
				>
					<View className="max-h-full overflow-hidden rounded-3xl bg-card">
						<ScrollView contentContainerClassName="gap-2.5 p-5" alwaysBounceVertical={false}>
							<AlertDialogTitle variant="heading">{title}</AlertDialogTitle>
							<AlertDialogDescription color="mutedForeground" className="pb-2">
								{message}
							</AlertDialogDescription>
							<Button
								label={confirmLabel}
								variant={isDestructive ? 'destructive' : 'primary'}
								onPress={() => onAnswer(true)}
							/>
							<Button label={cancelLabel} variant="muted" onPress={() => onAnswer(false)} />
						</ScrollView>
					</View>
				</View>
			</FadeIn>
		</AlertDialog>
	);
}
