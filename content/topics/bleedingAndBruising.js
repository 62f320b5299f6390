import { TEMPERATURE_CALL_CRITERION } from '@/content/topics/callCriteria';

export const bleedingAndBruising = {
	id: 'bleeding-and-bruising',
	title: 'Bleeding and bruising',
	summary: 'When blood is slow to clot',
	symptomCodes: ['bruising', 'epistaxis', 'haematuria', 'rectal_bleeding'],
	keywords: [
		'platelets',
		'nosebleed',
		'blood in urine',
		'blood in stool',
		'black stool',
		'bleeding gums',
		'cuts',
		'blood thinners',
	],
	sources: [
		'US National Cancer Institute',
		'Mayo Clinic',
		'UK Oncology Nursing Society',
		'American Cancer Society',
	],
	body: `Treatment can lower your platelets, the cells that help blood to clot. You may then bruise or bleed more easily.

## Call the emergency number if

- bleeding is heavy or will not stop, or you feel faint or breathless
- a nosebleed has not stopped after 10 minutes of pinching, or you are swallowing a lot of blood
- you have bruises in many places and cannot explain them, or they are spreading fast
- you have clots in your urine, or blood in it and then cannot pass any
- you pass a lot of blood or clots from your bowel, or your stool is black and tarry
- you vomit blood, cough up blood or have hit your head

## Call your team now if

- your urine is pink, red or brown
- you see any blood in your stool or on the paper
- you have a bruise that you cannot explain, or pinpoint red or purple spots
- you have a headache with changes in your sight
- ${TEMPERATURE_CALL_CRITERION}

## Tell your team if

- you have short nosebleeds or bleeding gums: call the same day

## What helps

- Press steadily on a cut with a clean cloth.
- For a nosebleed, sit and lean forward. Pinch the soft part of your nose for 10 minutes.
- Use a soft toothbrush and an electric shaver.
- Wear shoes indoors.

## What to avoid

- Do not take aspirin or ibuprofen unless your team has agreed.
- Do not use floss, tampons or suppositories without asking.
- Keep away from rough sport and jobs where you could be cut.
`,
};
