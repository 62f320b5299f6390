import { TEMPERATURE_CALL_CRITERION } from '@/content/topics/callCriteria';

export const diarrhoea = {
	id: 'diarrhoea',
	title: 'Diarrhoea',
	summary: 'Replacing fluid, and when to call',
	symptomCodes: ['diarrhoea'],
	keywords: ['diarrhea', 'loose stools', 'runs', 'stoma', 'dehydration', 'loperamide', 'colitis'],
	sources: [
		'US National Cancer Institute',
		'Gloucestershire Hospitals NHS Foundation Trust',
		'UK Oncology Nursing Society',
	],
	body: `Diarrhoea can dry you out quickly. During or after immunotherapy, it can mean that the bowel is inflamed. Count how often you go.

## Call the emergency number if

- you collapse, or are confused or very drowsy
- you pass a lot of blood, or your stool is black and tarry

## Call your team now if

- you have 4 or more extra stools in a day, or clearly more from your stoma
- you see blood or mucus
- you also have tummy pain or cramps
- you have any diarrhoea and have ever had immunotherapy
- it hinders daily tasks, or you cannot reach the toilet in time
- your diarrhoea medicine is not working
- you pass very little urine or feel faint
- ${TEMPERATURE_CALL_CRITERION}

## Tell your team if

- loose stools last more than a day

## What helps

- Drink plenty of still, clear drinks. Have a glass after each loose stool.
- Choose low-fibre food, such as white bread, pasta and rice.
- Wash gently with warm water and pat dry.

## What to avoid

- Leave out alcohol and caffeine.
- Leave out wholegrain, greasy and spicy food.
- If you have ever had immunotherapy, take no diarrhoea medicine until you have asked your team.
`,
};
