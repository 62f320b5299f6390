import { TEMPERATURE_CALL_CRITERION } from '@/content/topics/callCriteria';

export const throatAndSwallowing = {
	id: 'throat-and-swallowing',
	title: 'Sore throat and swallowing',
	summary: 'Getting food and drink down',
	symptomCodes: ['sore_throat', 'dysphagia'],
	keywords: ['dysphagia', 'choking', 'food sticking', 'hoarse', 'gullet', 'soft food'],
	sources: [
		'US National Cancer Institute',
		'US Centers for Disease Control and Prevention',
		'American Cancer Society',
		'UK Oncology Nursing Society',
	],
	body: `Treatment can make the throat sore and swallowing hard. A sore throat can also be a sign of infection, so take your temperature.

## Call the emergency number if

- you are choking, or struggle to breathe
- you cannot swallow your own saliva

## Call your team now if

- you have a new sore throat, or it makes talking, meals or daily tasks harder
- swallowing is hard, or you have changed what or how you eat
- you cannot swallow your tablets, or enough food or drink
- you cough when you eat or drink
- ${TEMPERATURE_CALL_CRITERION}

## Tell your team if

- swallowing feels different, or you see white patches: call the same day

## What helps

- Sit upright to eat and drink.
- Take small mouthfuls, and chew well.
- Choose soft food, and moisten it with sauce or gravy.
- Sip drinks through the day.

## What to avoid

- Leave out dry, sharp, spicy and acidic food.
- Keep away from alcohol and smoke.
- Do not crush tablets or open capsules without asking.
`,
};
