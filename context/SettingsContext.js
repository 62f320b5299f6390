import { createContext, useContext } from 'react';

export const SettingsContext = createContext(null);

/** Returns the stored settings (schemas/settings.js). No route mounts before they have loaded. */
export function useSettings() {
	return useContext(SettingsContext);
}
