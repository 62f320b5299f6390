import { useState } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { FieldLabel, TextField } from '@/components/form/TextField';
import { ChoiceChip } from '@/components/ui/Chip';

const COMMON_UNITS = ['mg', 'tablets', 'ml', 'drops', 'micrograms', 'g'];

/** Chips for the field `unit`, and a text field behind "Other". A second tap clears a chip. */
export function UnitField() {
	const { field } = useController({ name: 'unit' });
	// While `unit` is the text typed here, its field stays open, even at "g" on the way to "grams".
	const [typedUnit, setTypedUnit] = useState(null);
	const isOther =
		field.value === typedUnit || (field.value !== '' && !COMMON_UNITS.includes(field.value));

	function chooseUnit(unit) {
		setTypedUnit(null);
		field.onChange(unit);
	}

	function typeUnit(unit) {
		setTypedUnit(unit);
		field.onChange(unit);
	}

	return (
		<View className="gap-2">
			<FieldLabel>Unit</FieldLabel>
			<View role="radiogroup" aria-label="Unit" className="flex-row flex-wrap gap-2">
				{COMMON_UNITS.map((unit) => {
					const isSelected = !isOther && unit === field.value;
					return (
						<ChoiceChip
							key={unit}
							label={unit}
							isSelected={isSelected}
							onSelect={() => chooseUnit(isSelected ? '' : unit)}
						/>
					);
				})}
				<ChoiceChip
					label="Other"
					isSelected={isOther}
					onSelect={() => (isOther ? chooseUnit('') : typeUnit(''))}
				/>
			</View>
			{isOther && (
				<TextField
					name="unit"
					label="Other unit"
					placeholder="For example sachets or puffs"
					autoCapitalize="none"
					onChangeText={typeUnit}
				/>
			)}
		</View>
	);
}
