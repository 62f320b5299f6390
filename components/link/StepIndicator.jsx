import { View } from 'react-native';

import { mergeClasses } from '@/components/ui/mergeClasses';

const STAGE_NAMES = ['Code', 'Consent', 'Done'];

export function StepIndicator({ stageIndex }) {
	return (
		<View
			accessible
			role="img"
			aria-label={`Step ${stageIndex + 1} of ${STAGE_NAMES.length}: ${STAGE_NAMES[stageIndex]}`}
			className="flex-row gap-1.5"
		>
			{STAGE_NAMES.map((name, index) => (
				<View
					key={name}
					className={mergeClasses(
						'h-[5px] flex-1 rounded-full',
						index <= stageIndex ? 'bg-primary' : 'bg-border',
					)}
				/>
			))}
		</View>
	);
}
