import { Platform } from 'react-native';

import { useOverlayActions } from '@/context/OverlayProvider';
import { useServices } from '@/context/ServicesProvider';
import { useSettings } from '@/context/SettingsContext';
import { getMapUrl } from '@/lib/maps';
import { getDefaultEmergencyNumber, getDialUrl } from '@/lib/phoneNumbers';

import { useCachedSettings } from './useStoredSettings';

/** `firstContact` is whom "Call centre" dials: the centre's first contact, or else the patient's. */
export function useContacts() {
	const { profile, centreLink } = useSettings();
	const centreContacts = centreLink?.contacts ?? [];
	return {
		centreName: centreLink?.centreName,
		centreContacts,
		ownContacts: profile.emergencyContacts,
		firstContact: centreContacts[0] ?? profile.emergencyContacts[0],
		emergencyNumber: profile.emergencyNumber,
	};
}

/** For error screens: falls back to the region's number if the settings cannot be read. */
export function useAvailableEmergencyNumber() {
	const { locale } = useServices();
	const settings = useCachedSettings();
	return settings?.profile.emergencyNumber ?? getDefaultEmergencyNumber(locale.regionCode);
}

/** Returns `dialNumber(phone)`. */
export function useDialler() {
	const { launcher } = useServices();
	const { showToast } = useOverlayActions();
	return (phone) =>
		launcher
			.openUrl(getDialUrl(phone))
			.catch(() => showToast(`The call did not start. Please dial ${phone}.`, 'error'));
}

/** Returns `openMap(address)`. */
export function useMapOpener() {
	const { launcher } = useServices();
	const { showToast } = useOverlayActions();
	return (address) =>
		launcher
			.openUrl(getMapUrl(address, Platform.OS))
			.catch(() => showToast('No map app could be opened.', 'error'));
}
