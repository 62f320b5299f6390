import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { View } from 'react-native';

import { Button } from './Button';
import { Card } from './Card';
import { FadeIn } from './FadeIn';
import { IconTile } from './Icon';
import { LeafScene } from './LeafScene';
import { Text } from './Text';

/** A centred picture, title and message. Without `icon` the picture is the leaf scene. */
export function StatusMessage({ icon, tone, title, message }) {
	return (
		<View className="items-center gap-1.5">
			<View className="w-full items-center pb-2.5">
				{icon ? <IconTile icon={icon} tone={tone} size={80} isRound /> : <LeafScene />}
			</View>
			<Text variant="heading" className="max-w-full text-center">
				{title}
			</Text>
			{message && (
				<Text variant="secondary" className="max-w-full px-2 text-center">
					{message}
				</Text>
			)}
		</View>
	);
}

/** `children` is its one action. */
export function EmptyState({ children, ...messageProps }) {
	return (
		<Card className={messageProps.icon ? 'gap-4 pt-6' : 'gap-4'}>
			<StatusMessage {...messageProps} />
			{children}
		</Card>
	);
}

export function ErrorState({ title = 'This could not be loaded', onRetry }) {
	return (
		<EmptyState
			icon={CircleAlert}
			tone="complaint"
			title={title}
			message="Nothing has been lost. Please try again."
		>
			<Button label="Retry" onPress={onRetry} />
		</EmptyState>
	);
}

export function Skeleton({ rowCount = 4 }) {
	return (
		<Card accessible role="progressbar" aria-label="Loading" className="gap-5">
			{Array.from({ length: rowCount }, (_, index) => (
				<View key={index} className="flex-row items-center gap-3">
					<View className="h-10 w-10 rounded-lg bg-muted" />
					<View className="flex-1 gap-2">
						<View className="h-3.5 w-2/5 rounded-full bg-muted" />
						<View className="h-3 w-3/4 rounded-full bg-muted" />
					</View>
				</View>
			))}
		</Card>
	);
}

/** Shows the skeleton, the error with Retry, or `children(query.data)`. */
export function QueryContent({ query, skeleton = <Skeleton />, children }) {
	if (query.isError) {
		return <ErrorState onRetry={() => query.refetch()} />;
	}
	if (query.isPending) {
		return skeleton;
	}
	return <FadeIn style={{ gap: 12 }}>{children(query.data)}</FadeIn>;
}
