import { TEMPERATURE_CALL_CRITERION } from '@/content/topics/callCriteria';

export const chestPainAndHeartbeat = {
	id: 'chest-pain-and-heartbeat',
	title: 'Chest pain and heartbeat',
	summary: 'Signs that cannot wait',
	symptomCodes: ['chest_pain', 'palpitations'],
	keywords: ['heart', 'heart attack', 'palpitations', 'pulse', 'tight chest', 'angina', 'clot'],
	sources: [
		'UK Oncology Nursing Society',
		'Macmillan Cancer Support',
		'US National Cancer Institute',
	],
	body: `Some treatments affect the heart, and cancer makes clots in the lungs more likely. New chest pain is an emergency, even when it is slight or has passed.

## Call the emergency number if

- you have any new or unexplained chest pain, pressure or tightness
- your heart races or skips, and you feel faint or breathless or have chest pain
- you collapse or black out
- you are suddenly breathless, or cough up blood

## Call your team now if

- your heart races, pounds or skips, even briefly
- known pain from a wound or tumour in your chest gets worse
- ${TEMPERATURE_CALL_CRITERION}

## What helps

- Stop what you are doing and sit down.
- If help is coming, unlock the door and ask someone to stay with you.
- Tell the crew which cancer treatment you have, and whether a pump is running.
- For a racing heart, note when it began and how long it lasted.

## What to avoid

- Do not drive yourself to hospital.
- Do not assume that it is indigestion or anxiety.
- After chest pain, take no more cancer tablets until a doctor has advised you.
`,
};
