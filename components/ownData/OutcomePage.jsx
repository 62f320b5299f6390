import { View } from 'react-native';

import { Page } from '@/components/ui/Screen';
import { StatusMessage } from '@/components/ui/States';
import { useAnnouncement } from '@/hooks/useAnnouncement';

/** The end of a step, good or bad. It is announced, and `children` stand below the message. */
export function OutcomePage({ icon, tone, title, message, backLabel, footer, children }) {
	useAnnouncement(`${title}. ${message}`);
	return (
		<Page backLabel={backLabel} footer={footer}>
			<View className="grow justify-center gap-6 py-4">
				<StatusMessage icon={icon} tone={tone} title={title} message={message} />
				{children}
			</View>
		</Page>
	);
}
