import { LINK_STEPS } from '@/components/link/linkSteps';
import { StepIndicator } from '@/components/link/StepIndicator';
import { Sheet } from '@/components/ui/Sheet';
import { useLinkFlow } from '@/hooks/useLinkFlow';
import { useSheetExit } from '@/hooks/useSheetExit';

export default function LinkSheet() {
	const flow = useLinkFlow();
	const { title = 'Link a centre', stageIndex, Content, Actions } = LINK_STEPS[flow.step];
	const onBack = flow.step === 'typing' ? flow.startScanning : undefined;
	const closeSheet = useSheetExit({ isDirty: stageIndex === 0 && flow.typedCode !== '', onBack });

	return (
		<Sheet
			title={title}
			onBack={onBack}
			footer={Actions && <Actions flow={flow} onClose={closeSheet} />}
		>
			{stageIndex !== undefined && <StepIndicator stageIndex={stageIndex} />}
			<Content flow={flow} />
		</Sheet>
	);
}
