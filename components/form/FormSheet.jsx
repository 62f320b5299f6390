import { FormProvider, useFormState } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useSheetExit } from '@/hooks/useSheetExit';
import { useTapLock } from '@/hooks/useTapLock';

import { DeleteButton } from './DeleteButton';
import { FieldError } from './FieldError';

const SAVE_ERROR = 'This could not be saved. What you entered is still here.';

/**
 * The one frame for creating and editing. It validates `form`, awaits `onSave(values)` and closes;
 * if `onSave` rejects or resolves to `false`, the form stays. `deletion` adds a DeleteButton.
 * `isPicking` hides Save and `notes` while `children` show a picker in place of the fields.
 */
export function FormSheet({
	form,
	onSave,
	submitLabel = 'Save',
	deletion,
	notes,
	isPicking = false,
	onBack,
	...sheetProps
}) {
	const { isDirty, isSubmitting, errors } = useFormState({ control: form.control });
	const closeSheet = useSheetExit({ isDirty, onBack });
	const tapLock = useTapLock();
	const saveError = errors.root?.save?.message;

	async function saveValues(values) {
		try {
			return (await onSave(values)) !== false;
		} catch {
			form.setError('root.save', { message: SAVE_ERROR });
			return false;
		}
	}

	async function submitForm() {
		if (!tapLock.acquire()) {
			return;
		}
		Keyboard.dismiss();
		let isSaved = false;
		await form.handleSubmit(async (values) => {
			isSaved = await saveValues(values);
		})();
		if (isSaved) {
			closeSheet();
		} else {
			tapLock.release();
		}
	}

	const footer = (
		<>
			<FieldError message={saveError} />
			<Button
				label={saveError ? 'Retry' : submitLabel}
				isBusy={isSubmitting}
				onPress={submitForm}
			/>
		</>
	);

	return (
		<FormProvider {...form}>
			<Sheet
				onBack={onBack}
				action={deletion && !isPicking && <DeleteButton {...deletion} onDeleted={closeSheet} />}
				notes={!isPicking && notes}
				footer={!isPicking && footer}
				{...sheetProps}
			/>
		</FormProvider>
	);
}
