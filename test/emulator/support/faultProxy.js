import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';

import { EMULATOR_PORTS, LOOPBACK_HOST } from '@/dev/emulators/config';

/** Returns the emulator that serves `url`, and a name for the request. */
function getRoute(url) {
	if (url.includes('.googleapis.com/')) {
		return { emulator: 'auth', name: 'signIn' };
	}
	if (url.startsWith('/v1/projects/')) {
		return { emulator: 'firestore', name: url.includes(':commit') ? 'commit' : 'read' };
	}
	return { emulator: 'functions', name: url.split('/').at(-1) };
}

async function forwardRequest({ url, method, headers }, body) {
	const { host, connection, 'content-length': contentLength, ...forwardedHeaders } = headers;
	const port = EMULATOR_PORTS[getRoute(url).emulator];
	const reply = await fetch(`http://${LOOPBACK_HOST}:${port}${url}`, {
		method,
		headers: forwardedHeaders,
		body,
	});
	return { status: reply.status, body: Buffer.from(await reply.arrayBuffer()) };
}

function sendReply(response, { status, body }) {
	response.writeHead(status, { 'content-type': 'application/json', 'content-length': body.length });
	response.end(body);
}

/** What can happen to one request. `forward()` delivers it to the emulator. */
const FAULT_HANDLERS = {
	none: async (response, forward) => sendReply(response, await forward()),
	'cut-before': (response) => response.destroy(),
	async 'cut-during'(response, forward) {
		const { status, body } = await forward();
		response.writeHead(status, { 'content-length': body.length });
		response.write(body.subarray(0, body.length / 2), () => response.destroy());
	},
	async 'cut-after'(response, forward) {
		await forward();
		response.destroy();
	},
	unavailable: (response) => sendReply(response, { status: 503, body: Buffer.from('{}') }),
	stall() {},
};

/**
 * Starts an HTTP proxy on loopback in front of all three emulators.
 *
 * `requestNames` lists what it received: 'issueLinkToken', 'signIn', 'redeemLinkCode', 'revokeLink',
 * 'commit' or 'read'. For each request it awaits `chooseFault(name, index)`, where `index` counts
 * requests of that name, and applies the returned key of `FAULT_HANDLERS`, if any.
 * `deliverStalledRequests()` delivers the stalled ones late.
 */
export async function startFaultProxy() {
	const stalledRequests = [];

	async function handleRequest(request, response) {
		const { name } = getRoute(request.url);
		const index = proxy.countRequests(name);
		proxy.requestNames.push(name);
		const body = await buffer(request);
		const forward = () => forwardRequest(request, body);
		const fault = (await proxy.chooseFault(name, index)) || 'none';
		if (fault === 'stall') {
			stalledRequests.push(() => FAULT_HANDLERS.none(response, forward));
		}
		await FAULT_HANDLERS[fault](response, forward);
	}

	const server = createServer(handleRequest).listen(0, LOOPBACK_HOST);
	await once(server, 'listening');
	const { port } = server.address();

	const proxy = {
		ports: { auth: port, firestore: port, functions: port },
		requestNames: [],
		chooseFault: () => 'none',
		countRequests: (name) => proxy.requestNames.filter((other) => other === name).length,
		deliverStalledRequests: () => Promise.all(stalledRequests.splice(0).map((send) => send())),

		/** Applies `fault` to every request named `faultyName`. */
		injectFault(faultyName, fault) {
			proxy.chooseFault = (name) => name === faultyName && fault;
		},

		/** Removes the faults and clears `requestNames`. */
		reset() {
			proxy.requestNames = [];
			proxy.chooseFault = () => 'none';
		},

		close() {
			server.closeAllConnections();
			server.close();
		},
	};
	return proxy;
}
