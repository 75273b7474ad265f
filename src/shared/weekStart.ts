import { getCountry } from 'react-native-localize';
import { getWeekStartByRegion } from 'weekstart';
import type { Weekday } from './days';

export const deviceWeekStart = (): Weekday => getWeekStartByRegion(getCountry());
