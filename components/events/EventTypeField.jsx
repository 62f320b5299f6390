import Ambulance from 'lucide-react-native/icons/ambulance';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Flag from 'lucide-react-native/icons/flag';
import Footprints from 'lucide-react-native/icons/footprints';
import Hospital from 'lucide-react-native/icons/hospital';
import Syringe from 'lucide-react-native/icons/syringe';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { FieldError } from '@/components/form/FieldError';
import { FieldLabel } from '@/components/form/TextField';
import { RowGroup } from '@/components/ui/Card';
import { Icon, IconTile } from '@/components/ui/Icon';
import { mergeClasses } from '@/components/ui/mergeClasses';
import { Text } from '@/components/ui/Text';
import { RadioOption } from '@/components/ui/Touchable';
import { EVENT_TYPES } from '@/lib/entries';
import { EVENT_TYPE_LABELS } from '@/lib/labels';

const OPTIONS = {
	hospital_visit: { icon: Hospital, hint: 'A clinic, test or scan' },
	therapy_cycle_start: { icon: Syringe, hint: 'Counts as cycle day 1' },
	fall: { icon: Footprints, hint: 'Even if you were not hurt' },
	emergency_visit: { icon: Ambulance, hint: 'Urgent or unplanned care' },
	other: { icon: Flag, hint: 'Anything else that matters' },
};

function EventTypeOption({ type, isSelected, onSelect }) {
	const { icon, hint } = OPTIONS[type];
	return (
		<RadioOption
			label={`${EVENT_TYPE_LABELS[type]}, ${hint}`}
			isSelected={isSelected}
			onSelect={onSelect}
			className={mergeClasses(
				'min-h-16 flex-row items-center gap-3 px-3.5 py-2.5',
				isSelected ? 'bg-primary-soft' : 'bg-card',
			)}
		>
			<IconTile icon={icon} tone="event" />
			<View className="flex-1">
				<Text variant="strong">{EVENT_TYPE_LABELS[type]}</Text>
				<Text variant="secondary">{hint}</Text>
			</View>
			<Icon icon={isSelected ? CircleCheck : Circle} color={isSelected ? 'primary' : 'input'} />
		</RadioOption>
	);
}

export function EventTypeField() {
	const { field, fieldState } = useController({ name: 'type' });
	return (
		<View className="gap-2">
			<FieldLabel>What happened?</FieldLabel>
			<RowGroup role="radiogroup" aria-label="What happened?">
				{EVENT_TYPES.map((type) => (
					<EventTypeOption
						key={type}
						type={type}
						isSelected={type === field.value}
						onSelect={() => field.onChange(type)}
					/>
				))}
			</RowGroup>
			<FieldError message={fieldState.error?.message} />
		</View>
	);
}
