import Animated, { FadeIn as fadeInAnimation } from 'react-native-reanimated';

const ENTERING = fadeInAnimation.duration(200);

/** Fades its content in on mount. Reanimated skips the animation under Reduce Motion. */
export function FadeIn(props) {
	return <Animated.View entering={ENTERING} {...props} />;
}
