import Phone from 'lucide-react-native/icons/phone';
import { useWatch } from 'react-hook-form';

import { TextField } from '@/components/form/TextField';
import { IconLine } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useSettings } from '@/context/SettingsContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { isBorderlineTemperature } from '@/lib/advice';
import { parseTemperature } from '@/lib/temperature';
import { FEVER_TEMPERATURE_C } from '@/lib/warning';

const CALL_ADVICE = 'Call your team now. This temperature can be a sign of infection.';

export function TemperatureField({ name }) {
	const { temperatureUnit } = useSettings().profile;
	const { temperatureC, error } = parseTemperature(useWatch({ name }), temperatureUnit);
	const needsCall =
		!error && (isBorderlineTemperature(temperatureC) || temperatureC >= FEVER_TEMPERATURE_C);
	useAnnouncement(needsCall && CALL_ADVICE);

	return (
		<TextField
			name={name}
			label={`Temperature in °${temperatureUnit} (optional)`}
			inputMode="decimal"
			placeholder="The highest you measured"
			trailing={
				<Text color="mutedForeground" className="pr-4">
					°{temperatureUnit}
				</Text>
			}
		>
			{needsCall && (
				<IconLine icon={Phone} color="destructive" variant="label" textColor="destructive">
					{CALL_ADVICE}
				</IconLine>
			)}
		</TextField>
	);
}
