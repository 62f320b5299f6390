import { loadSettings, updateSettings } from '@/workflows/settings';

import { useChangeErrorToast } from './useChangeErrorToast';
import { useWorkflowMutation, useWorkflowQuery } from './useWorkflow';

/** For the root of the app. Routes call `useSettings`. */
export function useSettingsQuery() {
	return useWorkflowQuery('settings', loadSettings);
}

/** For error screens: the last settings that were read, if any, without reading again. */
export function useCachedSettings() {
	return useWorkflowQuery('settings', loadSettings, { enabled: false }).data;
}

/** For forms, which show a failure themselves. The variables are those of `updateSettings`. */
export function useSettingsMutation() {
	return useWorkflowMutation(updateSettings);
}

/** Returns `changeSettings(changes)` for controls that save at once. */
export function useChangeSettings() {
	return useWorkflowMutation(updateSettings, { onError: useChangeErrorToast() }).mutate;
}
