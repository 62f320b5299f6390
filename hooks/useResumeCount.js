import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** Returns how often the app has returned to the foreground since the caller mounted. */
export function useResumeCount() {
	const [resumeCount, setResumeCount] = useState(0);

	useEffect(() => {
		const subscription = AppState.addEventListener('change', (appState) => {
			if (appState === 'active') {
				setResumeCount((count) => count + 1);
			}
		});
		return () => subscription.remove();
	}, []);

	return resumeCount;
}
