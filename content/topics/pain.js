import { TEMPERATURE_CALL_CRITERION } from '@/content/topics/callCriteria';

export const pain = {
	id: 'pain',
	title: 'Pain',
	summary: 'Staying ahead of pain',
	symptomCodes: ['pain'],
	keywords: ['ache', 'painkillers', 'pain relief', 'morphine', 'opioids', 'bone pain'],
	sources: ['American Cancer Society', 'Macmillan Cancer Support', 'UK Oncology Nursing Society'],
	body: `Most pain can be eased. It is easier to control when you treat it early, so tell your team how it really is.

## Call the emergency number if

- the pain is unbearable
- you have new or unexplained chest pain

## Call your team now if

- the pain is severe, or makes it hard to wash or dress
- the pain is new or growing, or your painkillers do not ease it
- you have back or neck pain with weakness, numbness, unsteadiness, or a change in bladder or bowel control
- ${TEMPERATURE_CALL_CRITERION}

## Tell your team if

- pain gets in the way of sleep or daily tasks
- your painkillers make you constipated, sick or sleepy

## What helps

- Take painkillers at the times prescribed, even when the pain is quiet.
- Note where it hurts, when, how much and what eases it.
- Take your temperature before paracetamol or ibuprofen. They can hide a fever.
- Ask for a new prescription before you run out.

## What to avoid

- Do not skip a dose or wait until the pain is bad.
- Do not stop a painkiller because of constipation. Ask for a laxative.
- Do not take more than prescribed, or add other painkillers, without asking.
`,
};
