import { getNetworkStateAsync } from 'expo-network';

export const network = {
	/** An unknown state counts as online, so that the request itself decides. */
	async isOnline() {
		const { isConnected, isInternetReachable } = await getNetworkStateAsync();
		return isConnected !== false && isInternetReachable !== false;
	},
};
