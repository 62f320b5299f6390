/** List item of every topic's "Call your team now if" section. It applies with any symptom. */
export const TEMPERATURE_CALL_CRITERION =
	'your temperature is 37.5\u00A0°C (99.5\u00A0°F) or more, or below 36.0\u00A0°C (96.8\u00A0°F)';
