import { useRestore } from '@/hooks/useRestore';

import { RestoreFlow } from './RestoreFlow';

/** A restore in place of a database that cannot be opened. It runs outside the navigator. */
export function RecoveryScreen({ onClose }) {
	const restore = useRestore({ isRecovery: true });
	return <RestoreFlow restore={restore} onCancel={onClose} onDone={onClose} />;
}
