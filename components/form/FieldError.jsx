import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, useRef } from 'react';
import { View } from 'react-native';

import { IconLine } from '@/components/ui/Notice';
import { useRevealView } from '@/components/ui/SheetScrollView';
import { useAnnouncement } from '@/hooks/useAnnouncement';

/** The message under a field. It is announced and scrolled into view when it appears. */
export function FieldError({ message }) {
	const viewRef = useRef(null);
	const revealView = useRevealView();
	const hasMessage = Boolean(message);
	useAnnouncement(message);

	useEffect(() => {
		if (hasMessage) {
			revealView?.(viewRef.current);
		}
	}, [hasMessage, revealView]);

	if (!hasMessage) {
		return null;
	}
	return (
		<View ref={viewRef} collapsable={false} role="alert" className="px-1">
			<IconLine icon={CircleAlert} color="destructive" variant="label" textColor="destructive">
				{message}
			</IconLine>
		</View>
	);
}
