import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Settings from 'lucide-react-native/icons/settings';
import Sun from 'lucide-react-native/icons/sun';
import { Platform, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useServices } from '@/context/ServicesProvider';

const TABS = [
	{ routeName: 'index', label: 'Today', icon: Sun },
	{ routeName: 'diary', label: 'Diary', icon: CalendarDays },
	{ routeName: 'trends', label: 'Trends', icon: ChartLine },
	{ routeName: 'info', label: 'Info', icon: BookOpen },
	{ routeName: 'settings', label: 'Settings', icon: Settings },
];

/** VoiceOver has no trait for the role 'tab'. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export function TabBar({ state, navigation, insets }) {
	const { haptics } = useServices();

	function openTab(routeName) {
		haptics.signalSelection();
		navigation.navigate(routeName);
	}

	return (
		<View
			role="tablist"
			className="flex-row border-t border-border bg-card"
			style={{ paddingBottom: insets.bottom }}
		>
			{TABS.map((tab) => {
				const isSelected = state.routes[state.index].name === tab.routeName;
				const color = isSelected ? 'primary' : 'mutedForeground';
				return (
					<Touchable
						key={tab.routeName}
						role={TAB_ROLE}
						label={tab.label}
						aria-selected={isSelected}
						className="min-h-14 flex-1 items-center justify-center gap-0.5 pt-1"
						onPress={() => openTab(tab.routeName)}
					>
						<Icon icon={tab.icon} color={color} size={25} />
						<Text variant="fixedCaption" color={color} className={isSelected && 'font-bold'}>
							{tab.label}
						</Text>
					</Touchable>
				);
			})}
		</View>
	);
}
