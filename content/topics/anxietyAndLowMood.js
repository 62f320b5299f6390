import { TEMPERATURE_CALL_CRITERION } from '@/content/topics/callCriteria';

export const anxietyAndLowMood = {
	id: 'anxiety-and-low-mood',
	title: 'Anxiety and low mood',
	summary: 'When it all feels too much',
	symptomCodes: ['anxiety', 'depression'],
	keywords: [
		'depression',
		'worry',
		'panic',
		'stress',
		'sad',
		'feelings',
		'mental health',
		'counselling',
		'suicidal',
		'self-harm',
		'crisis',
	],
	sources: ['American Cancer Society', 'Cancer Research UK', 'Macmillan Cancer Support'],
	body: `Fear and sadness are common with cancer. Anxiety and depression can be treated, and your team wants to know about them.

## Call the emergency number if

- you are not safe, or may harm yourself or someone else
- you have harmed yourself or taken too much medicine

## Call your team now if

- you have thoughts of self-harm or suicide: a crisis line or the emergency number can also help now
- you are too anxious or low to look after yourself
- you cannot eat or sleep
- ${TEMPERATURE_CALL_CRITERION}

## Tell your team if

- your feelings disrupt daily life for more than a few days
- nothing gives you pleasure

## What helps

- Talk to someone close, a counsellor or a support group.
- Set one small goal for the day.
- Keep meals, sleep and gentle activity regular.
- Try slow breathing or a relaxation exercise.

## What to avoid

- Do not stay alone with thoughts of harming yourself. Ask someone to be with you.
- Do not use alcohol to cope.
- Do not stop medicine for your mood without asking.
`,
};
