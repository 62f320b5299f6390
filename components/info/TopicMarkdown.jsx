import { View } from 'react-native';
import Markdown from 'react-native-markdown-display';

import { IconLine } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';

/** Renders paragraphs in the app's type, and list items with `bulletIcon` in `bulletColor`. */
export function TopicMarkdown({ bulletIcon, bulletColor, children }) {
	const rules = {
		textgroup: (node, content) => <Text key={node.key}>{content}</Text>,
		text: (node) => node.content,
		paragraph: (node, content) => <View key={node.key}>{content}</View>,
		bullet_list: (node, content) => (
			<View key={node.key} role="list" className="gap-2.5">
				{content}
			</View>
		),
		list_item: (node, content) => (
			<IconLine key={node.key} role="listitem" icon={bulletIcon} color={bulletColor}>
				{content}
			</IconLine>
		),
	};
	return <Markdown rules={rules}>{children}</Markdown>;
}
