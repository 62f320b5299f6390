import { router } from 'expo-router';

export function openTopic({ id }) {
	router.navigate(`/topic/${id}`);
}
