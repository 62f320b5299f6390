import { View } from 'react-native';

import { RedFlag } from '@/components/complaints/ComplaintNotes';
import { getSymptomIcon } from '@/components/complaints/symptomIcons';
import { ContactRow } from '@/components/contacts/ContactRow';
import { RowGroup, Section } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/context/ServicesProvider';
import { useSettings } from '@/context/SettingsContext';
import { useContacts } from '@/hooks/useContacts';
import { getEntryTitle } from '@/lib/entryText';
import { formatRelativeDateTime } from '@/lib/format';

/** Shows the grade as a number only: "Mild" beside "call now" would contradict the advice. */
function ComplaintRows({ complaints }) {
	const { clock } = useServices();
	const { temperatureUnit } = useSettings().profile;
	return (
		<RowGroup>
			{complaints.map((complaint, index) => (
				<Row
					key={index}
					icon={getSymptomIcon(complaint.symptomCode)}
					tone="destructive"
					title={getEntryTitle(complaint, temperatureUnit)}
					subtitle={`Grade ${complaint.grade} · ${formatRelativeDateTime(complaint.recordedAt, clock.getNow())}`}
				/>
			))}
		</RowGroup>
	);
}

function ContactSection({ title, contacts }) {
	if (contacts.length === 0) {
		return null;
	}
	return (
		<Section title={title}>
			<RowGroup dividerClassName="ml-3.5">
				{contacts.map(({ address, ...contact }, index) => (
					<ContactRow key={index} contact={contact} />
				))}
			</RowGroup>
		</Section>
	);
}

/** `children` stand after the contacts. */
export function WarningDetails({
	complaints,
	isSaved,
	isEmergency,
	redFlagTexts,
	allowsExistingPlan,
	children,
}) {
	const { centreName, centreContacts, ownContacts, emergencyNumber } = useContacts();
	return (
		<View className="gap-3 p-4">
			<ComplaintRows complaints={complaints} />
			<Text variant="secondary" color="foreground" className="px-1">
				<Text variant="label" color="foreground" className="font-bold">
					Nobody has been alerted.
				</Text>{' '}
				{isEmergency
					? 'Make the call yourself, or ask someone with you.'
					: `If you cannot reach your team, call ${emergencyNumber}.`}
			</Text>
			{redFlagTexts.map((text) => (
				<RedFlag key={text} text={text} />
			))}
			{!isSaved && (
				<Notice
					tone="complaint"
					title="This has not been saved"
					message="Call first. Your form is kept, so you can try again afterwards."
				/>
			)}
			<ContactSection title={centreName} contacts={centreContacts} />
			<ContactSection title="Your contacts" contacts={ownContacts} />
			{children}
			{allowsExistingPlan && (
				<Text variant="secondary" className="px-1">
					If your team already knows and it is no worse, follow their plan.
				</Text>
			)}
			{isSaved && (
				<Text variant="secondary" className="px-1">
					This is saved. If it was a mistake, you can change it in the Diary.
				</Text>
			)}
		</View>
	);
}
