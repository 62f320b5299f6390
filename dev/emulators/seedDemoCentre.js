import { mkdir } from 'node:fs/promises';

import { addDays } from 'date-fns/addDays';

import { createLinkCode, registerCentre } from '@/functions/centres';
import { formatCode, writeQrPicture } from '@/functions/linkCodes';
import { redeemLinkCode } from '@/functions/links';

import { adminFirestore } from './admin';
import demoCentre from './demoCentre.json';

const STUDY_ID = 'RCC-2027-04';
const OUTPUT_DIRECTORY = 'output/demo-codes';

function createDemoCode(validDayCount) {
	return createLinkCode(adminFirestore, {
		centreId: demoCentre.id,
		studyId: STUDY_ID,
		expiresAt: addDays(new Date(), validDayCount),
	});
}

/** Registers the demo centre, and returns a text that lists a valid, an expired and a used code. */
export async function seedDemoCentre() {
	await registerCentre(adminFirestore, demoCentre);
	const linkCodes = {
		valid: await createDemoCode(14),
		expired: await createDemoCode(-1),
		used: await createDemoCode(14),
	};
	const { patientRef } = linkCodes.used;
	await redeemLinkCode(adminFirestore, { patientRef, linkId: 'another-phone' }, linkCodes.used);

	await mkdir(OUTPUT_DIRECTORY, { recursive: true });
	const lines = [`${demoCentre.name}, study ${STUDY_ID}. Type a code or scan its picture:`];
	for (const [state, { code }] of Object.entries(linkCodes)) {
		const picturePath = `${OUTPUT_DIRECTORY}/${state}.png`;
		await writeQrPicture(picturePath, code);
		lines.push(`  ${state.padEnd(8)} ${formatCode(code)}  ${picturePath}`);
	}
	return lines.join('\n');
}
