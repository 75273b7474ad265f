import Book from 'lucide-react-native/icons/book';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Calculator from 'lucide-react-native/icons/calculator';
import Code from 'lucide-react-native/icons/code';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Globe from 'lucide-react-native/icons/globe';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Cpu from 'lucide-react-native/icons/cpu';
import Coins from 'lucide-react-native/icons/coins';
import Inbox from 'lucide-react-native/icons/inbox';
import Landmark from 'lucide-react-native/icons/landmark';
import Languages from 'lucide-react-native/icons/languages';
import Leaf from 'lucide-react-native/icons/leaf';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Music from 'lucide-react-native/icons/music';
import Palette from 'lucide-react-native/icons/palette';
import Quote from 'lucide-react-native/icons/quote';
import Scale from 'lucide-react-native/icons/scale';
import { UNCATEGORIZED, type Category } from '../../models/category';
import type { Glyph } from '../Icon';

/** The names are stored with categories, so they never change. */
export const CATEGORY_ICONS: ReadonlyMap<string, Glyph> = new Map([
  ['book', Book],
  ['science', FlaskConical],
  ['maths', Calculator],
  ['history', Landmark],
  ['languages', Languages],
  ['medicine', HeartPulse],
  ['law', Scale],
  ['art', Palette],
  ['music', Music],
  ['code', Code],
  ['work', Briefcase],
  ['world', Globe],
  ['nature', Leaf],
  ['ideas', Lightbulb],
  ['quotes', Quote],
  ['exams', GraduationCap],
  ['technology', Cpu],
  ['finance', Coins],
]);

export const categoryGlyph = ({ id, icon }: Category): Glyph =>
  id === UNCATEGORIZED ? Inbox : (CATEGORY_ICONS.get(icon) ?? Book);
