import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import { getTemporaryFile } from './files';

const A4_POINTS = { width: 595, height: 842 };

export const printer = {
	/** Renders `html` to a temporary PDF named `fileName`, and returns its URI. */
	async printToFile(fileName, html) {
		const { uri } = await printToFileAsync({ html, ...A4_POINTS });
		const file = getTemporaryFile(fileName);
		await new File(uri).move(file, { overwrite: true });
		return file.uri;
	},
};
