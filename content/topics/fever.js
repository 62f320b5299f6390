import { TEMPERATURE_CALL_CRITERION } from '@/content/topics/callCriteria';

export const fever = {
	id: 'fever',
	title: 'Fever and infection',
	summary: 'When a temperature means call now',
	symptomCodes: ['fever', 'chills'],
	keywords: [
		'temperature',
		'thermometer',
		'sepsis',
		'neutropenia',
		'white blood cells',
		'immune system',
		'shivering',
		'flu',
		'germs',
	],
	sources: [
		'US Centers for Disease Control and Prevention',
		'US National Cancer Institute',
		'UK Oncology Nursing Society',
	],
	body: `Treatment can weaken your defences, and an infection can become dangerous within hours. The risk is often highest 7 to 12 days after chemotherapy. Call day or night.

## Call the emergency number if

- your temperature is above 40.0\u00A0°C (104.0\u00A0°F)
- you are confused, hard to wake, faint or breathless
- you have a rash that does not fade when you press a glass on it

## Call your team now if

- ${TEMPERATURE_CALL_CRITERION}
- you shiver or have chills
- you feel feverish and cannot measure your temperature
- you feel unwell, whatever your temperature
- you have a cough or a sore throat, or it burns when you pass urine
- the skin around your line, port or wound is red, swollen or sore

## What helps

- Keep a thermometer by your bed. Use it whenever you feel hot, shivery or not yourself.
- Keep your team’s 24-hour number where you and your family can find it.
- Wash your hands often, and ask visitors to wash theirs.
- When you call, say which treatment you have and when you last had it.

## What to avoid

- Do not take paracetamol, ibuprofen or aspirin before you call. They can hide a fever.
- Do not rely on the thermometer alone. Steroids and painkillers can keep the reading down.
- Do not wait until morning.
`,
};
