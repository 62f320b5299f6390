/** List item of every topic's "Call your team now if" section. It applies with any symptom. */
export const TEMPERATURE_CALL_CRITERION =
	'your temperature is 37.5 °C (99.5 °F) or more, or below 36.0 °C (96.8 °F)';
