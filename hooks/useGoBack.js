import { router, useNavigation } from 'expo-router';

/** Returns `goBack()`, which opens Today if a link opened this route with nothing below it. */
export function useGoBack() {
	const navigation = useNavigation();
	return () => (navigation.canGoBack() ? navigation.goBack() : router.replace('/'));
}
