/** Returns a URL that searches for `address` in the map app of `platform`, 'ios' or 'android'. */
export function getMapUrl(address, platform) {
	const query = encodeURIComponent(address.replace(/,?\s*\n\s*/g, ', '));
	return platform === 'ios' ? `maps://?q=${query}` : `geo:0,0?q=${query}`;
}
