import { useEffect, useState } from 'react';
import { View } from 'react-native';

import { Sheet } from './Sheet';
import { QueryContent } from './States';

const SKELETON_DELAY_MS = 300;

/**
 * Stands in for a form that cannot mount until `query` has data. A quick read shows only the
 * scrim, so that the form's own sheet is the only one to slide in.
 */
export function QuerySheet({ title, query, children }) {
	const [isSlow, setIsSlow] = useState(false);

	useEffect(() => {
		const timeoutId = setTimeout(() => setIsSlow(true), SKELETON_DELAY_MS);
		return () => clearTimeout(timeoutId);
	}, []);

	if (query.isPending && !isSlow) {
		return <View className="flex-1 bg-scrim" />;
	}
	return (
		<Sheet title={title}>
			<QueryContent query={query}>{() => children}</QueryContent>
		</Sheet>
	);
}
