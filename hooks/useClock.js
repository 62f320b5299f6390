import { startOfMinute } from 'date-fns/startOfMinute';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/context/ServicesProvider';
import { getDay } from '@/lib/days';

const POLL_INTERVAL_MS = 10_000;

/** Polling also notices a change of clock or time zone, which a timer set for midnight would not. */
function subscribeToClock(onTick) {
	const intervalId = setInterval(onTick, POLL_INTERVAL_MS);
	const subscription = AppState.addEventListener('change', onTick);
	return () => {
		clearInterval(intervalId);
		subscription.remove();
	};
}

/** Returns today as 'yyyy-MM-dd', and renders again at midnight and on resume on a new day. */
export function useCurrentDay() {
	const { clock } = useServices();
	return useSyncExternalStore(subscribeToClock, () => getDay(clock.getNow()));
}

/** Returns the current time as a `Date`, and renders again when the minute changes. */
export function useNow() {
	const { clock } = useServices();
	useSyncExternalStore(subscribeToClock, () => startOfMinute(clock.getNow()).getTime());
	return clock.getNow();
}
