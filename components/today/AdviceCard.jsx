import { CallButton } from '@/components/contacts/CallButton';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useSettings } from '@/context/SettingsContext';
import { useContacts } from '@/hooks/useContacts';
import { useChangeSettings } from '@/hooks/useStoredSettings';
import { getAdviceText } from '@/lib/adviceText';
import { getHighestWarningLevel } from '@/lib/warning';

const URGENT_KINDS = ['warning', 'temperature', 'fallenFever'];

export function AdviceCard({ advice }) {
	const { temperatureUnit } = useSettings().profile;
	const { firstContact } = useContacts();
	const changeSettings = useChangeSettings();
	const { title, reason } = getAdviceText(advice, temperatureUnit);
	const isWarning = advice.kind === 'warning';
	const isEmergency = isWarning && getHighestWarningLevel(advice.entries) === 'emergency';
	const tone = URGENT_KINDS.includes(advice.kind) ? 'destructive' : 'complaint';

	return (
		<Notice tone={tone} title={title} message={reason}>
			{!firstContact && (
				<Text variant="secondary" color="foreground">
					Use the number on your treatment card. If you cannot reach your team:
				</Text>
			)}
			{isEmergency && firstContact && <CallButton isEmergency variant="destructive" />}
			<CallButton variant="card" color={tone} className="mt-1" />
			<Button
				label="I have called"
				variant="ghost"
				size="pill"
				color={tone}
				className="-mb-2"
				onPress={() => changeSettings({ dismissedAdviceKeys: advice.keys })}
			/>
		</Notice>
	);
}
