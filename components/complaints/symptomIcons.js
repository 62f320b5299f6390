import Bandage from 'lucide-react-native/icons/bandage';
import BatteryLow from 'lucide-react-native/icons/battery-low';
import BicepsFlexed from 'lucide-react-native/icons/biceps-flexed';
import Bone from 'lucide-react-native/icons/bone';
import Brain from 'lucide-react-native/icons/brain';
import CircleEllipsis from 'lucide-react-native/icons/circle-ellipsis';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import CloudFog from 'lucide-react-native/icons/cloud-fog';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import CupSoda from 'lucide-react-native/icons/cup-soda';
import Droplet from 'lucide-react-native/icons/droplet';
import DropletOff from 'lucide-react-native/icons/droplet-off';
import Droplets from 'lucide-react-native/icons/droplets';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Ear from 'lucide-react-native/icons/ear';
import Eye from 'lucide-react-native/icons/eye';
import Flame from 'lucide-react-native/icons/flame';
import Footprints from 'lucide-react-native/icons/footprints';
import GlassWater from 'lucide-react-native/icons/glass-water';
import Grip from 'lucide-react-native/icons/grip';
import Hand from 'lucide-react-native/icons/hand';
import HandGrab from 'lucide-react-native/icons/hand-grab';
import Heart from 'lucide-react-native/icons/heart';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Moon from 'lucide-react-native/icons/moon';
import Orbit from 'lucide-react-native/icons/orbit';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import Scissors from 'lucide-react-native/icons/scissors';
import Snowflake from 'lucide-react-native/icons/snowflake';
import Soup from 'lucide-react-native/icons/soup';
import Speech from 'lucide-react-native/icons/speech';
import Sun from 'lucide-react-native/icons/sun';
import Syringe from 'lucide-react-native/icons/syringe';
import Thermometer from 'lucide-react-native/icons/thermometer';
import ThermometerSun from 'lucide-react-native/icons/thermometer-sun';
import Toilet from 'lucide-react-native/icons/toilet';
import Toothbrush from 'lucide-react-native/icons/toothbrush';
import Tornado from 'lucide-react-native/icons/tornado';
import Utensils from 'lucide-react-native/icons/utensils';
import Venus from 'lucide-react-native/icons/venus';
import WavesHorizontal from 'lucide-react-native/icons/waves-horizontal';
import Wind from 'lucide-react-native/icons/wind';
import Zap from 'lucide-react-native/icons/zap';

const ICONS_BY_SYMPTOM_CODE = {
	fever: Thermometer,
	fatigue: BatteryLow,
	pain: Zap,
	chills: Snowflake,
	hot_flushes: ThermometerSun,
	limb_oedema: Footprints,
	injection_site_reaction: Syringe,
	nausea: WavesHorizontal,
	diarrhoea: Toilet,
	appetite_loss: Utensils,
	vomiting: Droplets,
	constipation: Hourglass,
	abdominal_pain: Zap,
	dyspepsia: Flame,
	mouth_sores: Toothbrush,
	taste_change: Soup,
	dry_mouth: GlassWater,
	sore_throat: Speech,
	dysphagia: CupSoda,
	dyspnoea: Wind,
	cough: Speech,
	chest_pain: Heart,
	palpitations: HeartPulse,
	neuropathy: Hand,
	headache: Brain,
	dizziness: Orbit,
	memory_impairment: CloudFog,
	blurred_vision: Eye,
	tinnitus: Ear,
	confusion: CircleQuestionMark,
	joint_pain: Bone,
	muscle_pain: BicepsFlexed,
	back_pain: PersonStanding,
	muscle_weakness: Dumbbell,
	insomnia: Moon,
	anxiety: Tornado,
	depression: CloudRain,
	alopecia: Scissors,
	rash: Grip,
	dry_skin: DropletOff,
	pruritus: HandGrab,
	hand_foot_syndrome: Hand,
	acneiform_rash: Grip,
	radiation_dermatitis: Sun,
	bruising: Bandage,
	epistaxis: Droplet,
	rectal_bleeding: Droplet,
	haematuria: Droplet,
	urinary_pain: Flame,
	vaginal_dryness: Venus,
	other: CircleEllipsis,
};

export function getSymptomIcon(symptomCode) {
	return ICONS_BY_SYMPTOM_CODE[symptomCode];
}
