import type { LucideIcon } from 'lucide-react-native';
import Atom from 'lucide-react-native/icons/atom';
import BookOpen from 'lucide-react-native/icons/book-open';
import Brain from 'lucide-react-native/icons/brain';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Calculator from 'lucide-react-native/icons/calculator';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Code from 'lucide-react-native/icons/code';
import Cpu from 'lucide-react-native/icons/cpu';
import Dna from 'lucide-react-native/icons/dna';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Globe from 'lucide-react-native/icons/globe';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Landmark from 'lucide-react-native/icons/landmark';
import Languages from 'lucide-react-native/icons/languages';
import Leaf from 'lucide-react-native/icons/leaf';
import Microscope from 'lucide-react-native/icons/microscope';
import Music from 'lucide-react-native/icons/music';
import Palette from 'lucide-react-native/icons/palette';
import PenTool from 'lucide-react-native/icons/pen-tool';
import Scale from 'lucide-react-native/icons/scale';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Sigma from 'lucide-react-native/icons/sigma';
import Stethoscope from 'lucide-react-native/icons/stethoscope';

import type { SubjectIconName } from '@/constants/subjects';

export const SUBJECT_ICONS: Record<SubjectIconName, LucideIcon> = {
  book: BookOpen,
  flask: FlaskConical,
  dna: Dna,
  sigma: Sigma,
  atom: Atom,
  languages: Languages,
  globe: Globe,
  landmark: Landmark,
  scales: Scale,
  stethoscope: Stethoscope,
  code: Code,
  palette: Palette,
  music: Music,
  brain: Brain,
  chart: ChartLine,
  pen: PenTool,
  leaf: Leaf,
  graduation: GraduationCap,
  calculator: Calculator,
  microscope: Microscope,
  processor: Cpu,
  briefcase: Briefcase,
  scroll: ScrollText,
  dumbbell: Dumbbell,
};
