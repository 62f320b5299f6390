import { useEffect } from 'react';

import { useServices } from '@/context/ServicesProvider';

/** Deletes the exports and reports of earlier launches, which a receiving app may have read late. */
export function useTemporaryFileCleanup() {
	const { files } = useServices();
	useEffect(() => {
		// The patient can do nothing about a failure, and the next launch tries again.
		files.deleteTemporaryFiles().catch(() => {});
	}, [files]);
}
