import type { IoniconsIconName } from '@react-native-vector-icons/ionicons/static';
import type { TaskCategory } from '../domain/records';
import type { Tone } from './colors';

export const CATEGORY_STYLES: Record<
  TaskCategory,
  { icon: IoniconsIconName; tone: Tone }
> = {
  home: { icon: 'home', tone: 'primary' },
  utility: { icon: 'flash', tone: 'warning' },
  internet: { icon: 'wifi', tone: 'info' },
  membership: { icon: 'id-card', tone: 'secondary' },
  other: { icon: 'cube', tone: 'neutral' },
};
