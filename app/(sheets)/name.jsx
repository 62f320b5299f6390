import { FormSheet } from '@/components/form/FormSheet';
import { TextField } from '@/components/form/TextField';
import { useSettings } from '@/context/SettingsContext';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useSettingsMutation } from '@/hooks/useStoredSettings';
import { nameFormSchema } from '@/schemas/nameForm';

export default function NameSheet() {
	const { displayName = '' } = useSettings().profile;
	const settingsMutation = useSettingsMutation();
	const form = useSchemaForm(() => nameFormSchema, { displayName });
	return (
		<FormSheet
			form={form}
			title="Your name"
			onSave={(profile) => settingsMutation.mutateAsync({ profile })}
		>
			<TextField
				name="displayName"
				label="Name (optional)"
				autoCapitalize="words"
				autoComplete="name"
				hint="It appears on your reports and exports. Sync never sends it."
			/>
		</FormSheet>
	);
}
