import FaceNeutral from 'lucide-react-native/icons/face-neutral';
import FaceSlightlyFrowning from 'lucide-react-native/icons/face-slightly-frowning';
import FaceSlightlySmiling from 'lucide-react-native/icons/face-slightly-smiling';

/** `score` is `null` before a choice. */
export function getScoreIcon(score) {
	if (score === null || score === 4 || score === 5) {
		return FaceNeutral;
	}
	return score < 4 ? FaceSlightlyFrowning : FaceSlightlySmiling;
}
