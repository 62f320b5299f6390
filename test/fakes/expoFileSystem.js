// expo-file-system in memory. It throws where the native modules throw: on a missing parent, a
// missing source, or an existing destination.

/** Maps each URI, without a trailing slash, to a file's text or to `null` for a directory. */
export const nodes = new Map();

const ROOT_URIS = ['file:///cache', 'file:///document', 'file:///tmp'];

export function resetFileSystem() {
	nodes.clear();
	ROOT_URIS.forEach((uri) => nodes.set(uri, null));
}

export function listFileUris() {
	return [...nodes.keys()].filter((uri) => nodes.get(uri) !== null);
}

function getParentUri(uri) {
	return uri.slice(0, uri.lastIndexOf('/'));
}

function assertExists(uri) {
	if (!nodes.has(uri)) {
		throw new Error(`${uri} does not exist`);
	}
}

function assertAbsent(uri) {
	if (nodes.has(uri)) {
		throw new Error(`${uri} already exists`);
	}
}

function listTree(rootUri) {
	assertExists(rootUri);
	return [...nodes].filter(([uri]) => uri === rootUri || uri.startsWith(`${rootUri}/`));
}

class FileSystemNode {
	constructor(...segments) {
		this.path = segments.map((segment) => (segment.uri ?? segment).replace(/\/$/, '')).join('/');
	}

	get name() {
		return this.path.split('/').at(-1);
	}

	get exists() {
		return nodes.has(this.path);
	}

	delete() {
		listTree(this.path).forEach(([uri]) => nodes.delete(uri));
	}

	async move(destination, { overwrite = false } = {}) {
		assertExists(getParentUri(destination.path));
		if (!overwrite) {
			assertAbsent(destination.path);
		}
		for (const [uri, text] of listTree(this.path)) {
			nodes.delete(uri);
			nodes.set(destination.path + uri.slice(this.path.length), text);
		}
	}
}

export class File extends FileSystemNode {
	get uri() {
		return this.path;
	}

	get size() {
		return Buffer.byteLength(nodes.get(this.path));
	}

	create() {
		assertAbsent(this.path);
		this.write('');
	}

	write(text) {
		assertExists(getParentUri(this.path));
		nodes.set(this.path, text);
	}

	async text() {
		assertExists(this.path);
		return nodes.get(this.path);
	}
}

export class Directory extends FileSystemNode {
	get uri() {
		return `${this.path}/`;
	}

	create({ intermediates = false, idempotent = false } = {}) {
		const parentUri = getParentUri(this.path);
		if (!idempotent) {
			assertAbsent(this.path);
		}
		if (intermediates && !nodes.has(parentUri)) {
			new Directory(parentUri).create({ intermediates });
		}
		assertExists(parentUri);
		nodes.set(this.path, null);
	}

	list() {
		return listTree(this.path)
			.filter(([uri]) => getParentUri(uri) === this.path)
			.map(([uri, text]) => (text === null ? new Directory(uri) : new File(uri)));
	}
}

export const Paths = {
	cache: new Directory('file:///cache'),
	document: new Directory('file:///document'),
};
