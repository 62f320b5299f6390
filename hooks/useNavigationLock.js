import { usePreventRemove } from 'expo-router/react-navigation';

/** Ignores the back gesture and Android back while `isLocked`, so that an outcome is not missed. */
export function useNavigationLock(isLocked) {
	usePreventRemove(isLocked, () => {});
}
