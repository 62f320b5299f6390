import { router } from 'expo-router';
import { useEffect } from 'react';

import { useOverlayActions } from '@/context/OverlayProvider';
import { useServices } from '@/context/ServicesProvider';
import { useSettings } from '@/context/SettingsContext';
import { applyReminderPlan, loadReminderPlan, switchReminder } from '@/workflows/reminders';

import { useChangeErrorToast } from './useChangeErrorToast';
import { useCurrentDay } from './useClock';
import { useResumeCount } from './useResumeCount';
import { useWorkflowMutation, useWorkflowQuery } from './useWorkflow';

function useNotificationPermission() {
	return useWorkflowQuery('notificationPermission', ({ notifier }) => notifier.permissionState())
		.data;
}

/** The variable is the requested state of the switch; the result is the stored state. */
export function useSwitchReminder() {
	return useWorkflowMutation(switchReminder, { onError: useChangeErrorToast() });
}

/** Whether the patient has asked for the reminder and the system does not allow it. */
export function useIsReminderBlocked() {
	const { profile, isReminderBlocked } = useSettings();
	const permission = useNotificationPermission();
	const isRefused = permission !== undefined && permission !== 'granted';
	return isRefused && (profile.reminderOn || isReminderBlocked);
}

/** Turns a blocked reminder on once the patient allows notifications in the system settings. */
export function useReminderUnblocking() {
	const { isReminderBlocked } = useSettings();
	const permission = useNotificationPermission();
	const { mutate: switchReminderTo } = useSwitchReminder();

	useEffect(() => {
		if (isReminderBlocked && permission === 'granted') {
			switchReminderTo(true);
		}
	}, [isReminderBlocked, permission, switchReminderTo]);
}

/**
 * Rebuilds the pending reminders on launch, on resume, at midnight, and whenever a mutation
 * changes the plan. React Query keeps the identity of an unchanged `plan`.
 */
export function useReminderSchedule() {
	const services = useServices();
	const { showToast } = useOverlayActions();
	const { data: plan } = useWorkflowQuery('reminderPlan', loadReminderPlan, {
		parameters: [useCurrentDay(), useResumeCount()],
	});

	useEffect(() => {
		if (plan) {
			applyReminderPlan(services, plan).catch(() =>
				showToast('Your evening reminder could not be set.', 'error'),
			);
		}
	}, [plan, services, showToast]);
}

/** Opens the check-in when the patient taps a reminder. */
export function useReminderTaps() {
	const { notifier } = useServices();
	useEffect(() => notifier.subscribeToTaps(() => router.navigate('/check-in')), [notifier]);
}
