import { TEMPERATURE_CALL_CRITERION } from '@/content/topics/callCriteria';

export const backAndNeckPain = {
	id: 'back-and-neck-pain',
	title: 'Back and neck pain',
	summary: 'Why new back pain needs a call',
	symptomCodes: ['back_pain'],
	keywords: ['spine', 'spinal cord compression', 'MSCC', 'backache', 'sciatica'],
	sources: ['Macmillan Cancer Support', 'UK Oncology Nursing Society'],
	body: `Back pain has many causes. With cancer, it can mean pressure on the spinal cord. Quick treatment gives the best chance of keeping movement and feeling.

## Call the emergency number if

- you cannot stand or walk, or the pain is unbearable
- your face droops or your speech is slurred

## Call your team now if

- the pain is new or getting worse
- your legs are newly weak, numb or unsteady
- your bladder or bowel control changes
- the pain wraps round you like a band, or is worse when you cough or lie down
- the pain is severe, or makes it hard to wash or dress
- ${TEMPERATURE_CALL_CRITERION}

## Tell your team if

- long-standing pain hinders sleep or daily tasks

## What helps

- When you call, say that you have cancer and new back or neck pain.
- If your legs, bladder or bowel are affected, move as little as you can until you have advice.
- For pain that has been checked, take painkillers as prescribed and change position often.

## What to avoid

- Do not wait for the morning or the end of the weekend.
- Do not have massage or manipulation until the pain has been checked.
- Do not lift heavy things.
`,
};
