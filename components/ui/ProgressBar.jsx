import { View } from 'react-native';

/** `percentage` is a whole number from 0 to 100. */
export function ProgressBar({ label, percentage }) {
	return (
		<View
			accessible
			role="progressbar"
			aria-label={label}
			aria-valuemin={0}
			aria-valuemax={100}
			aria-valuenow={percentage}
			className="h-2.5 overflow-hidden rounded-full bg-border"
		>
			<View className="h-full rounded-full bg-primary" style={{ width: `${percentage}%` }} />
		</View>
	);
}
