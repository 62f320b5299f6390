import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';

import { GradeBadge } from '@/components/complaints/GradeBadge';
import { Icon } from '@/components/ui/Icon';

/** A day's highest grade. Even a low grade has a warning if its temperature raised one. */
export function DayGrade({ grade, isWarning }) {
	return (
		<View className="max-w-full flex-row items-center gap-1.5">
			{isWarning && <Icon icon={TriangleAlert} color="destructive" size={17} />}
			<GradeBadge grade={grade} />
		</View>
	);
}
