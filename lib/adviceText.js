import { LOW_TEMPERATURE_C, RAISED_TEMPERATURE_C } from './advice';
import { formatList } from './format';
import { getSymptom } from './symptoms';
import { formatTemperature } from './temperature';

function listSymptomNames(complaints) {
	const names = complaints.map(({ symptomCode }) => getSymptom(symptomCode).name.toLowerCase());
	return formatList([...new Set(names)]);
}

/** Returns the `title` and `reason` of the advice card for a result of `getAdvice`. */
export function getAdviceText({ kind, entries }, temperatureUnit) {
	switch (kind) {
		case 'warning':
			return {
				title: 'Have you called your team?',
				reason: `What you recorded needs a call, even at night: ${listSymptomNames(entries)}.`,
			};
		case 'temperature':
			return {
				title: 'Call your team now',
				reason: `Your temperature was ${formatTemperature(entries[0].temperatureC, temperatureUnit)}. During treatment, this can be an early sign of infection.`,
			};
		case 'fallenFever':
			return {
				title: 'Call your team now',
				reason: 'You recorded a fever. It needs a call even if your temperature has come down.',
			};
		case 'lowScore':
			return {
				title: 'Take your temperature, and call now if you feel unwell',
				reason: `You rated your well-being ${entries[0].score} out of 10.`,
			};
		case 'fall':
			return {
				title: 'Call your team today',
				reason:
					'You recorded a fall. Call the emergency number if you hit your head or blacked out.',
			};
		case 'moderateComplaints':
			return {
				title: 'Call your team today',
				reason: `You have more than one moderate complaint at once: ${listSymptomNames(entries)}.`,
			};
		case 'gradeIncrease':
			return {
				title: 'Call your team today',
				reason: `This is new or clearly worse than before: ${listSymptomNames(entries)}.`,
			};
	}
}

/** The lines under "Call now if" in Get help. */
export function getCallNowLines(temperatureUnit) {
	const raisedTemperature = formatTemperature(RAISED_TEMPERATURE_C, temperatureUnit);
	const lowTemperature = formatTemperature(LOW_TEMPERATURE_C, temperatureUnit);
	return [
		`your temperature is ${raisedTemperature} or more, or below ${lowTemperature}`,
		'you feel unwell, shivery or confused, at any temperature',
		'you cannot keep drinks down, or have diarrhoea 4 or more times in a day',
		'you are newly short of breath, or one arm or leg is swollen',
		'you have bleeding, unexplained bruises or severe pain',
	];
}
