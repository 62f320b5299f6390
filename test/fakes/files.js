/** Returns what `files.pickFile` resolves to for a file that holds `text`. */
export function createFakePickedFile({ name, text }) {
	return { name, byteCount: Buffer.byteLength(text), readText: async () => text };
}

/** Records temporary and shared files. `pickedFile` is `{ name, text }`, or `null` to cancel. */
export function createFakeFiles() {
	const files = {
		temporaryFiles: new Map(),
		sharedFiles: [],
		pickedFile: null,

		async writeTemporaryFile(fileName, text) {
			const uri = `file:///cache/${fileName}`;
			files.temporaryFiles.set(uri, text);
			return uri;
		},

		async shareFile(uri, mimeType) {
			files.sharedFiles.push({ uri, mimeType, text: files.temporaryFiles.get(uri) });
		},

		pickFile: async () => files.pickedFile && createFakePickedFile(files.pickedFile),

		deleteTemporaryFiles: async () => files.temporaryFiles.clear(),
	};
	return files;
}
