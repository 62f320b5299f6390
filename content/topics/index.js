import { anxietyAndLowMood } from '@/content/topics/anxietyAndLowMood';
import { appetiteAndTaste } from '@/content/topics/appetiteAndTaste';
import { backAndNeckPain } from '@/content/topics/backAndNeckPain';
import { bleedingAndBruising } from '@/content/topics/bleedingAndBruising';
import { breathlessness } from '@/content/topics/breathlessness';
import { chestPainAndHeartbeat } from '@/content/topics/chestPainAndHeartbeat';
import { constipation } from '@/content/topics/constipation';
import { cough } from '@/content/topics/cough';
import { diarrhoea } from '@/content/topics/diarrhoea';
import { dizziness } from '@/content/topics/dizziness';
import { dripAndLineCare } from '@/content/topics/dripAndLineCare';
import { fatigue } from '@/content/topics/fatigue';
import { fever } from '@/content/topics/fever';
import { hairLoss } from '@/content/topics/hairLoss';
import { headache } from '@/content/topics/headache';
import { heartburn } from '@/content/topics/heartburn';
import { hotFlushes } from '@/content/topics/hotFlushes';
import { immunotherapy } from '@/content/topics/immunotherapy';
import { jointAndMusclePain } from '@/content/topics/jointAndMusclePain';
import { memoryAndConfusion } from '@/content/topics/memoryAndConfusion';
import { mouthCare } from '@/content/topics/mouthCare';
import { muscleWeakness } from '@/content/topics/muscleWeakness';
import { nausea } from '@/content/topics/nausea';
import { numbnessAndTingling } from '@/content/topics/numbnessAndTingling';
import { pain } from '@/content/topics/pain';
import { painPassingUrine } from '@/content/topics/painPassingUrine';
import { ringingInTheEars } from '@/content/topics/ringingInTheEars';
import { sight } from '@/content/topics/sight';
import { skin } from '@/content/topics/skin';
import { sleep } from '@/content/topics/sleep';
import { soreHandsAndFeet } from '@/content/topics/soreHandsAndFeet';
import { swellingAndClots } from '@/content/topics/swellingAndClots';
import { throatAndSwallowing } from '@/content/topics/throatAndSwallowing';
import { tummyPain } from '@/content/topics/tummyPain';
import { vaginalDryness } from '@/content/topics/vaginalDryness';
import { vomiting } from '@/content/topics/vomiting';

/** Info topics in display order: fever first, then the most common symptoms. */
export const TOPICS = [
	fever,
	nausea,
	fatigue,
	pain,
	diarrhoea,
	mouthCare,
	vomiting,
	constipation,
	appetiteAndTaste,
	numbnessAndTingling,
	sleep,
	anxietyAndLowMood,
	skin,
	hairLoss,
	breathlessness,
	bleedingAndBruising,
	swellingAndClots,
	soreHandsAndFeet,
	memoryAndConfusion,
	hotFlushes,
	immunotherapy,
	cough,
	throatAndSwallowing,
	tummyPain,
	heartburn,
	headache,
	dizziness,
	jointAndMusclePain,
	backAndNeckPain,
	muscleWeakness,
	chestPainAndHeartbeat,
	dripAndLineCare,
	painPassingUrine,
	sight,
	ringingInTheEars,
	vaginalDryness,
];
