import { TEMPERATURE_CALL_CRITERION } from '@/content/topics/callCriteria';

export const jointAndMusclePain = {
	id: 'joint-and-muscle-pain',
	title: 'Joint and muscle pain',
	summary: 'Easing aches and stiffness',
	symptomCodes: ['joint_pain', 'muscle_pain'],
	keywords: ['aches', 'stiffness', 'cramp', 'arthralgia', 'myalgia', 'bone ache'],
	sources: ['UK Oncology Nursing Society'],
	body: `Some treatments cause aching joints and muscles, among them hormone therapy and injections that raise white cells. Aching all over can also be a sign of infection.

## Call the emergency number if

- the pain is unbearable, or you cannot move
- you also have chest pain or trouble breathing

## Call your team now if

- the pain is severe, or makes it hard to wash or dress
- a joint or one calf is hot, swollen or has changed colour
- your muscles are also weak, or your urine is dark
- ${TEMPERATURE_CALL_CRITERION}

## Tell your team if

- the pain is new or growing, or hinders sleep or daily tasks

## What helps

- Move gently and often. Try a short walk or easy stretches.
- Try a warm bath or shower.
- Take painkillers as your team has advised. Take your temperature first.

## What to avoid

- Do not stop hormone therapy without talking to your team.
- Do not put heat on numb skin or a radiotherapy area.
- Do not take ibuprofen or aspirin unless your team has agreed.
`,
};
