import { createContext, useContext, useMemo, useState } from 'react';

const OverlayStateContext = createContext(null);
const OverlayActionsContext = createContext(null);

/** Holds what appears above all routes: the toast, the confirmation dialog and the Warning. */
export function OverlayProvider({ children }) {
	const [toast, setToast] = useState(null);
	const [confirmation, setConfirmation] = useState(null);
	// `undefined` until a Warning is raised or closed in this launch; see useWarning.
	const [warning, setWarning] = useState(undefined);

	const actions = useMemo(
		() => ({
			/** `kind` is 'success' or 'error'. */
			showToast: (message, kind = 'success') => setToast({ message, kind }),
			hideToast: () => setToast(null),

			/** `request` is `{ title, message, confirmLabel, cancelLabel, isDestructive }`. */
			askConfirmation: (request) =>
				new Promise((resolve) => {
					function onAnswer(isConfirmed) {
						setConfirmation(null);
						resolve(isConfirmed);
					}
					setConfirmation({ ...request, onAnswer });
				}),

			setWarning,
		}),
		[],
	);

	return (
		<OverlayActionsContext value={actions}>
			<OverlayStateContext value={{ toast, confirmation, warning }}>{children}</OverlayStateContext>
		</OverlayActionsContext>
	);
}

export function useOverlayActions() {
	return useContext(OverlayActionsContext);
}

export function useOverlayState() {
	return useContext(OverlayStateContext);
}
