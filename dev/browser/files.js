import { getFault } from './faults';

/** Maps each object URL to its file name. */
const temporaryFiles = new Map();

export const files = {
	async writeTemporaryFile(fileName, text) {
		if (getFault('writeFile')) {
			throw new Error(`fault.writeFile is set; ${fileName} was not written`);
		}
		const uri = URL.createObjectURL(new Blob([text]));
		temporaryFiles.set(uri, fileName);
		return uri;
	},

	/** Downloads the file. */
	async shareFile(uri) {
		const link = document.createElement('a');
		Object.assign(link, { href: uri, download: temporaryFiles.get(uri) }).click();
	},

	pickFile() {
		const input = Object.assign(document.createElement('input'), { type: 'file' });
		return new Promise((resolve) => {
			input.addEventListener('cancel', () => resolve(null));
			input.addEventListener('change', () => {
				const [file] = input.files;
				resolve({ name: file.name, byteCount: file.size, readText: () => file.text() });
			});
			input.click();
		});
	},

	async deleteTemporaryFiles() {
		temporaryFiles.forEach((_fileName, uri) => URL.revokeObjectURL(uri));
		temporaryFiles.clear();
	},
};

/** A page cannot write a PDF, so the "PDF" is its HTML, which the browser can print. */
export const printer = {
	printToFile: (fileName, html) => files.writeTemporaryFile(`${fileName}.html`, html),
};
