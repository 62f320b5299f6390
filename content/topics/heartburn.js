import { TEMPERATURE_CALL_CRITERION } from '@/content/topics/callCriteria';

export const heartburn = {
	id: 'heartburn',
	title: 'Heartburn and indigestion',
	summary: 'Easing burning after meals',
	symptomCodes: ['dyspepsia'],
	keywords: ['acid', 'reflux', 'antacid', 'burping', 'dyspepsia'],
	sources: [],
	body: `Steroids and some cancer medicines can irritate the stomach. Heart trouble can feel like indigestion, so never ignore pressure or tightness in your chest.

## Call the emergency number if

- you feel pressure, tightness or new pain in your chest
- the pain spreads to your arm or jaw, or you are breathless or clammy
- you vomit blood or what looks like coffee grounds, or your stool is black and tarry

## Call your team now if

- it is severe, or stops you eating or drinking
- you have trouble swallowing
- ${TEMPERATURE_CALL_CRITERION}

## Tell your team if

- it keeps coming back, or you need medicine for it

## What helps

- Eat small meals, slowly.
- Stay upright for a few hours after eating.
- Raise the head of your bed.

## What to avoid

- Do not take indigestion remedies without asking. They can stop some cancer tablets from working.
- Do not take ibuprofen or aspirin unless your team has agreed.
- Cut down on coffee, alcohol and rich or spicy food.
`,
};
