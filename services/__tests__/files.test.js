import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { files } from '@/services/files';
import { Directory, File, listFileUris, nodes, resetFileSystem } from '@/test/fakes/expoFileSystem';

jest.mock('expo-file-system', () => require('@/test/fakes/expoFileSystem'));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

function createFile(directoryUri, fileName, text) {
	new Directory(directoryUri).create({ idempotent: true });
	const file = new File(directoryUri, fileName);
	file.write(text);
	return file.uri;
}

/** As the native pickers: iOS always copies into its inbox, and both can copy into the cache. */
function mockPickedFile(text) {
	getDocumentAsync.mockImplementation(async ({ copyToCacheDirectory }) => {
		const originalUri =
			Platform.OS === 'ios' ? createFile('file:///tmp/Inbox', 'diary.json', text) : 'content://1';
		const uri = copyToCacheDirectory
			? createFile('file:///cache/DocumentPicker', 'copy.json', text)
			: originalUri;
		return { canceled: false, assets: [{ name: 'diary.json', uri }] };
	});
}

beforeEach(resetFileSystem);

test('a second export of the same name replaces the first', async () => {
	await files.writeTemporaryFile('diary.json', 'first');

	const uri = await files.writeTemporaryFile('diary.json', 'second');

	expect(uri).toBe('file:///cache/Shared/diary.json');
	expect(nodes.get(uri)).toBe('second');
});

test('shareFile names the type for both systems', async () => {
	await files.shareFile('file:///cache/Shared/diary.json', 'application/json');

	expect(shareAsync).toHaveBeenCalledWith('file:///cache/Shared/diary.json', {
		mimeType: 'application/json',
		UTI: 'public.json',
	});
});

test('pickFile gives the name, the size in bytes and the text', async () => {
	mockPickedFile('Zoë');

	const file = await files.pickFile();

	expect(file).toMatchObject({ name: 'diary.json', byteCount: 4 });
	expect(await file.readText()).toBe('Zoë');
});

test('a second picked file replaces the first', async () => {
	mockPickedFile('first');
	await files.pickFile();
	mockPickedFile('second');

	expect(await (await files.pickFile()).readText()).toBe('second');
});

test('pickFile gives null if the patient cancels', async () => {
	getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

	expect(await files.pickFile()).toBeNull();
});

test('deleteTemporaryFiles removes exports, picked files and reports, and nothing else', async () => {
	await files.writeTemporaryFile('diary.json', '{}');
	mockPickedFile('{}');
	await files.pickFile();
	createFile('file:///cache/Print', 'report.pdf', '%PDF');
	createFile('file:///cache/Fonts', 'figtree.ttf', 'font');

	await files.deleteTemporaryFiles();

	expect(listFileUris()).toEqual(['file:///cache/Fonts/figtree.ttf']);
});

test('deleteTemporaryFiles resolves on a fresh install', async () => {
	await expect(files.deleteTemporaryFiles()).resolves.toBeUndefined();
});
