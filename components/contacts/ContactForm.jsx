import { useState } from 'react';
import { Controller } from 'react-hook-form';

import { FormSheet } from '@/components/form/FormSheet';
import { TextField } from '@/components/form/TextField';
import { RowGroup } from '@/components/ui/Card';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { useContacts } from '@/hooks/useContacts';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useSettingsMutation } from '@/hooks/useStoredSettings';
import { contactFormSchema } from '@/schemas/contactForms';

/** Edits the patient's own contact at `index`, or adds one if there is none at `index`. */
export function ContactForm({ index }) {
	// The list as it was when the form opened; saving and deleting change what `index` points at.
	const [contacts] = useState(useContacts().ownContacts);
	const contact = contacts[index];
	const position = contact ? index : contacts.length;
	const otherContacts = contacts.filter((other) => other !== contact);
	const settingsMutation = useSettingsMutation();
	const form = useSchemaForm(() => contactFormSchema, {
		label: '',
		phone: '',
		note: '',
		address: '',
		...contact,
		isFirst: position === 0,
	});

	function storeContacts(emergencyContacts) {
		return settingsMutation.mutateAsync({ profile: { emergencyContacts } });
	}

	function saveContact({ isFirst, ...savedContact }) {
		const newContacts = [...otherContacts];
		newContacts.splice(isFirst ? 0 : position, 0, savedContact);
		return storeContacts(newContacts);
	}

	const deletion = contact && {
		label: 'Delete contact',
		title: 'Delete this contact?',
		message: `${contact.label} (${contact.phone}) will be removed from Linden.`,
		onDelete: () => storeContacts(otherContacts),
	};

	return (
		<FormSheet
			form={form}
			title={contact ? 'Edit contact' : 'New contact'}
			onSave={saveContact}
			deletion={deletion}
		>
			{position === 0 && (
				<Text color="mutedForeground" className="px-1">
					Start with your team’s 24-hour number. You will find it on your treatment card.
				</Text>
			)}
			<TextField name="label" label="Name" placeholder="For example, 24-hour helpline" />
			<TextField name="phone" label="Phone number" inputMode="tel" />
			<TextField name="note" label="Note (optional)" placeholder="Opening hours, extension" />
			<TextField name="address" label="Address (optional)" multiline />
			{position > 0 && (
				<RowGroup>
					<Controller
						name="isFirst"
						render={({ field }) => (
							<SwitchRow
								title="My team’s 24-hour number"
								subtitle="Puts it first, for the call button"
								isOn={field.value}
								onChange={field.onChange}
							/>
						)}
					/>
				</RowGroup>
			)}
		</FormSheet>
	);
}
