/** Returns `getRandom()`, a Lehmer generator over [0, 1) that repeats for the same `seed`. */
export function createRandom(seed) {
	let state = seed;
	return function getRandom() {
		state = (state * 48271) % 2147483647;
		return state / 2147483647;
	};
}
