import MapPin from 'lucide-react-native/icons/map-pin';
import Phone from 'lucide-react-native/icons/phone';
import { View } from 'react-native';

import { Icon, IconTile } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useDialler, useMapOpener } from '@/hooks/useContacts';

/** The whole row dials `contact`. Its address, if any, opens the map. */
export function ContactRow({ contact, icon, tone }) {
	const dialNumber = useDialler();
	const openMap = useMapOpener();
	const { label, phone, note, address } = contact;
	const subtitle = note ? `${phone} · ${note}` : phone;
	return (
		<View>
			<Row
				icon={icon}
				tone={tone}
				title={label}
				subtitle={subtitle}
				label={`Call ${label}, ${subtitle}`}
				trailing={<IconTile icon={Phone} size={48} isRound />}
				onPress={() => dialNumber(phone)}
			/>
			{Boolean(address) && (
				<Touchable
					role="link"
					label={`Show on the map: ${address}`}
					className="-mt-2 min-h-12 flex-row items-center gap-3 px-3.5 pb-1"
					onPress={() => openMap(address)}
				>
					<Icon icon={MapPin} color="primary" size={18} className="w-10 items-center" />
					<Text variant="secondary" color="primary" className="flex-1 font-medium">
						{address}
					</Text>
				</Touchable>
			)}
		</View>
	);
}
