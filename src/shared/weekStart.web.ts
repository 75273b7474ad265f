import { getWeekStartByLocale } from 'weekstart';
import type * as Twin from './weekStart';

export const deviceWeekStart: typeof Twin.deviceWeekStart = () =>
  getWeekStartByLocale(navigator.language);
