import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

const SHARED_DIRECTORY_NAME = 'Shared';
const PICKED_FILE_NAME = 'picked-file';

/** Linden's own cache directory, and those that expo-document-picker and expo-print write to. */
const TEMPORARY_DIRECTORY_NAMES = [SHARED_DIRECTORY_NAME, 'DocumentPicker', 'Print'];

const UNIFORM_TYPE_IDENTIFIERS = {
	'application/json': 'public.json',
	'application/pdf': 'com.adobe.pdf',
};

/** Returns a handle for `fileName` in a directory that `deleteTemporaryFiles` removes. */
export function getTemporaryFile(fileName) {
	const directory = new Directory(Paths.cache, SHARED_DIRECTORY_NAME);
	directory.create({ idempotent: true });
	return new File(directory, fileName);
}

export const files = {
	/** Returns the file's URI. */
	async writeTemporaryFile(fileName, text) {
		const file = getTemporaryFile(fileName);
		file.write(text);
		return file.uri;
	},

	shareFile: (uri, mimeType) =>
		shareAsync(uri, { mimeType, UTI: UNIFORM_TYPE_IDENTIFIERS[mimeType] }),

	/**
	 * Returns `{ name, byteCount, readText }`, or `null` if the patient cancels. Every type can be
	 * picked, since mail and storage apps label a JSON file in many ways.
	 */
	async pickFile() {
		const { canceled, assets } = await getDocumentAsync({
			// iOS always hands over a copy, in an inbox that `deleteTemporaryFiles` does not cover.
			// That copy is moved, where a second one would leave it behind.
			copyToCacheDirectory: Platform.OS === 'android',
		});
		if (canceled) {
			return null;
		}
		const file = getTemporaryFile(PICKED_FILE_NAME);
		await new File(assets[0].uri).move(file, { overwrite: true });
		return { name: assets[0].name, byteCount: file.size, readText: () => file.text() };
	},

	async deleteTemporaryFiles() {
		for (const directoryName of TEMPORARY_DIRECTORY_NAMES) {
			const directory = new Directory(Paths.cache, directoryName);
			if (directory.exists) {
				directory.delete();
			}
		}
	},
};
