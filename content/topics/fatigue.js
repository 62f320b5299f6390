import { TEMPERATURE_CALL_CRITERION } from '@/content/topics/callCriteria';

export const fatigue = {
	id: 'fatigue',
	title: 'Fatigue',
	summary: 'Saving and building energy',
	symptomCodes: ['fatigue'],
	keywords: ['tired', 'exhausted', 'energy', 'rest', 'exercise', 'anaemia', 'anemia'],
	sources: ['US National Cancer Institute', 'UK Oncology Nursing Society'],
	body: `Tiredness from cancer and its treatment can be deep, and sleep may not clear it. Some causes, such as anaemia or too little fluid, can be treated.

## Call the emergency number if

- you cannot get up or stay awake
- you have chest pain or are breathless at rest

## Call your team now if

- you are too tired to wash or dress
- you spend over half the day in bed or a chair
- rest does not help, and you have ever had immunotherapy
- you are newly breathless or feel faint
- ${TEMPERATURE_CALL_CRITERION}

## Tell your team if

- tiredness gets in the way of daily tasks
- it is getting worse

## What helps

- Keep a steady daily pattern of activity and rest.
- Do what matters most at the time of day when you have most energy.
- Move a little each day. A short walk, yoga or tai chi can help.
- Eat and drink regularly.
- Accept help with shopping, cooking and housework.

## What to avoid

- Do not nap for longer than an hour.
- Do not overdo it on a good day.
`,
};
