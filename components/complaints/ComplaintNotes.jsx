import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useFormState } from 'react-hook-form';

import { CallButton } from '@/components/contacts/CallButton';
import { IconLine, Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useSettings } from '@/context/SettingsContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { parseTemperature } from '@/lib/temperature';
import { getHighestWarningLevel } from '@/lib/warning';

export function RedFlag({ text }) {
	return (
		<IconLine icon={TriangleAlert} color="destructive" variant="secondary" textColor="destructive">
			{text}
		</IconLine>
	);
}

export function UnwellNote() {
	return (
		<Text variant="secondary" className="text-center">
			Feeling unwell is always a reason to call.
		</Text>
	);
}

function CallNotice({ isEmergency }) {
	const title = isEmergency ? 'Get emergency help now' : 'Do not wait to call';
	const message = 'This is not saved yet, but it needs a call now.';
	useAnnouncement(`${title}. ${message}`);
	return (
		<Notice role="alert" tone="destructive" icon={TriangleAlert} title={title}>
			<CallButton isEmergency={isEmergency} variant="destructive" />
			<Text variant="secondary" color="foreground">
				{message}
			</Text>
		</Notice>
	);
}

/**
 * Validation never hides a warning: this shows while Save is refused and one of `rows`
 * (`{ symptomCode, grade, temperatureText }`, as entered) would warn.
 */
export function RefusedSaveAdvice({ rows }) {
	const { temperatureUnit } = useSettings().profile;
	const { root, ...fieldErrors } = useFormState().errors;
	const level = getHighestWarningLevel(
		rows.map(({ symptomCode, grade, temperatureText }) => ({
			symptomCode,
			grade: grade ?? 0,
			temperatureC: parseTemperature(temperatureText, temperatureUnit).temperatureC,
		})),
	);
	const isRefused = Object.keys(fieldErrors).length > 0;
	return isRefused && level !== 'none' && <CallNotice isEmergency={level === 'emergency'} />;
}
