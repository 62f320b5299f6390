import { openSettings, openURL } from 'expo-linking';

/** Opens other apps: the dialler, maps and the system settings. */
export const launcher = { openUrl: openURL, openSettings };
