import { Skeleton } from '@/components/ui/States';

import {
	CameraBroken,
	CameraDenied,
	CameraDeniedActions,
	CameraPrompt,
	CameraPromptActions,
} from './CameraSteps';
import { Checking, Failure, FailureActions, Unavailable, UnavailableActions } from './CheckSteps';
import { Consent, ConsentActions } from './ConsentStep';
import { Linked, LinkedActions } from './LinkedStep';
import { ScannerStep } from './ScannerStep';
import { TypeCodeButton, TypedCode, TypedCodeActions } from './TypedCodeStep';

/** By the `step` of `useLinkFlow`. All steps share one Sheet, so that it slides in only once. */
export const LINK_STEPS = {
	loading: { stageIndex: 0, Content: Skeleton, Actions: TypeCodeButton },
	cameraPrompt: { stageIndex: 0, Content: CameraPrompt, Actions: CameraPromptActions },
	cameraDenied: { stageIndex: 0, Content: CameraDenied, Actions: CameraDeniedActions },
	cameraBroken: { stageIndex: 0, Content: CameraBroken, Actions: TypeCodeButton },
	scanner: { stageIndex: 0, Content: ScannerStep, Actions: TypeCodeButton },
	typing: { stageIndex: 0, title: 'Type the code', Content: TypedCode, Actions: TypedCodeActions },
	checking: { stageIndex: 0, Content: Checking },
	failed: { stageIndex: 0, Content: Failure, Actions: FailureActions },
	consent: { stageIndex: 1, Content: Consent, Actions: ConsentActions },
	linked: { stageIndex: 2, title: 'Centre linked', Content: Linked, Actions: LinkedActions },
	unavailable: { Content: Unavailable, Actions: UnavailableActions },
};
