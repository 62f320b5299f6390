import { Children, Fragment } from 'react';
import { View } from 'react-native';

import { mergeClasses } from './mergeClasses';
import { Text } from './Text';

export function Card({ className, ...props }) {
	return <View className={mergeClasses('gap-3 rounded-2xl bg-card p-4', className)} {...props} />;
}

/** The line between two rows. By default it starts where the text beside an icon tile starts. */
export function Divider({ className }) {
	return <View className={mergeClasses('ml-[66px] h-px bg-border', className)} />;
}

/** A card of rows with a divider between them. */
export function RowGroup({ dividerClassName, children, ...props }) {
	return (
		<View className="overflow-hidden rounded-2xl bg-card" {...props}>
			{Children.toArray(children).map((child, index) => (
				<Fragment key={child.key}>
					{index > 0 && <Divider className={dividerClassName} />}
					{child}
				</Fragment>
			))}
		</View>
	);
}

export function SectionTitle({ children }) {
	return (
		<Text variant="label" role="heading" className="px-1 pt-2">
			{children}
		</Text>
	);
}

export function Section({ title, footnote, children }) {
	return (
		<View className="gap-2">
			<SectionTitle>{title}</SectionTitle>
			{children}
			{footnote && (
				<Text variant="caption" className="px-1">
					{footnote}
				</Text>
			)}
		</View>
	);
}
