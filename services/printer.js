import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import { PAGE_MARGIN, PAGE_SIZE } from '@/lib/report/page';

import { getTemporaryFile } from './files';

const PRINT_OPTIONS = {
	...PAGE_SIZE,
	// iOS only. Android takes its margins from the document's `@page` rule.
	margins: { top: PAGE_MARGIN, right: PAGE_MARGIN, bottom: PAGE_MARGIN, left: PAGE_MARGIN },
	// Android only. Without it the WebView follows the system's font size and overflows page one.
	textZoom: 100,
};

export const printer = {
	/** Renders `html` to a temporary PDF named `fileName`, and returns its URI. */
	async printToFile(fileName, html) {
		const { uri } = await printToFileAsync({ html, ...PRINT_OPTIONS });
		const file = getTemporaryFile(fileName);
		await new File(uri).move(file, { overwrite: true });
		return file.uri;
	},
};
