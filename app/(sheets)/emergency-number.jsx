import { FormSheet } from '@/components/form/FormSheet';
import { TextField } from '@/components/form/TextField';
import { useContacts } from '@/hooks/useContacts';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useSettingsMutation } from '@/hooks/useStoredSettings';
import { emergencyNumberFormSchema } from '@/schemas/contactForms';

export default function EmergencyNumberSheet() {
	const { emergencyNumber } = useContacts();
	const settingsMutation = useSettingsMutation();
	const form = useSchemaForm(() => emergencyNumberFormSchema, { emergencyNumber });
	return (
		<FormSheet
			form={form}
			title="Emergency number"
			onSave={(profile) => settingsMutation.mutateAsync({ profile })}
		>
			<TextField
				name="emergencyNumber"
				label="Number for an ambulance"
				inputMode="tel"
				hint="Linden suggested this from your phone’s region. Change it if you live or stay somewhere else."
			/>
		</FormSheet>
	);
}
