import { useState } from 'react';

import { useServices } from '@/context/ServicesProvider';
import { useSettings } from '@/context/SettingsContext';
import { parseQrPayload, parseTypedCode } from '@/lib/linkCode';
import { checkLinkCode, linkCentre } from '@/workflows/linkCentre';

import { useCameraPermission } from './useCameraPermission';
import { useTapLock } from './useTapLock';
import { useWorkflowMutation } from './useWorkflow';

const STEPS_BY_PERMISSION = {
	granted: 'scanner',
	denied: 'cameraDenied',
	undetermined: 'cameraPrompt',
};

/** After these errors at consent, the offer on screen can no longer be agreed to. */
const OFFER_ERROR_CODES = ['invalid-code', 'consent-changed'];

/** The state and actions of "Link a centre". `step` names what to show. */
export function useLinkFlow() {
	const { centre, haptics } = useServices();
	const { centreLink } = useSettings();
	const permission = useCameraPermission();
	const [isTyping, setIsTyping] = useState(false);
	const [typedCode, setTypedCode] = useState('');
	const [isCameraBroken, setIsCameraBroken] = useState(false);
	const [includeEarlierEntries, setIncludeEarlierEntries] = useState(false);

	const tapLock = useTapLock();
	const onSettled = tapLock.release;
	const check = useWorkflowMutation(checkLinkCode, { onSettled });
	const link = useWorkflowMutation(linkCentre, {
		onSettled,
		onSuccess: () => haptics.signalSuccess(),
	});

	function startOnce(mutation, variables) {
		if (tapLock.acquire()) {
			mutation.mutate(variables);
		}
	}

	function clearAttempt() {
		check.reset();
		link.reset();
	}

	function getStep() {
		if (centreLink) {
			return 'linked';
		}
		if (!centre) {
			return 'unavailable';
		}
		if (check.isSuccess) {
			return OFFER_ERROR_CODES.includes(link.error?.code) ? 'failed' : 'consent';
		}
		if (isTyping) {
			return 'typing';
		}
		if (!check.isIdle) {
			return check.isError ? 'failed' : 'checking';
		}
		return isCameraBroken ? 'cameraBroken' : (STEPS_BY_PERMISSION[permission.state] ?? 'loading');
	}

	return {
		step: getStep(),
		offer: check.data,
		error: link.error ?? check.error,
		isPending: check.isPending || link.isPending,
		typedCode,
		includeEarlierEntries,
		setIncludeEarlierEntries,
		requestCameraPermission: permission.requestPermission,
		reportCameraError: () => setIsCameraBroken(true),
		submitScan: (payload) => startOnce(check, parseQrPayload(payload)),
		submitTypedCode: () => startOnce(check, parseTypedCode(typedCode)),
		retryCheck() {
			link.reset();
			startOnce(check, check.variables);
		},
		agreeAndLink: () => startOnce(link, { offer: check.data, includeEarlierEntries }),
		changeTypedCode(text) {
			setTypedCode(text);
			clearAttempt();
		},
		startTyping() {
			setIsTyping(true);
			clearAttempt();
		},
		startScanning() {
			setIsTyping(false);
			setIsCameraBroken(false);
			clearAttempt();
		},
	};
}
