import { setDate } from 'date-fns/setDate';
import { setHours } from 'date-fns/setHours';
import { setMinutes } from 'date-fns/setMinutes';
import { setMonth } from 'date-fns/setMonth';
import { setYear } from 'date-fns/setYear';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';

import type { DateTimePickerOptions } from '../../src/ports/date-time-picker';

export interface WheelColumn {
  name: string;
  labels: string[];
  selectedIndex: number;
  /** Whether the first label follows the last. */
  isCyclic: boolean;
  /** Returns the picker's value with the label at `index` selected. */
  getValueAt(index: number): Date;
}

const MONTH_LABELS = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');
const FIRST_YEAR = 2000;
const YEAR_COUNT = 100;

export function getWheelColumns(options: DateTimePickerOptions): WheelColumn[] {
  const { mode, value, uses24HourClock } = options;
  if (mode === 'date') return getDateColumns(value);
  return uses24HourClock ? get24HourColumns(value) : get12HourColumns(value);
}

function getDateColumns(value: Date): WheelColumn[] {
  return [
    {
      name: 'Day',
      labels: createLabels(getDaysInMonth(value), (index) => String(index + 1)),
      selectedIndex: value.getDate() - 1,
      isCyclic: true,
      getValueAt: (index) => setDate(value, index + 1),
    },
    {
      name: 'Month',
      labels: MONTH_LABELS,
      selectedIndex: value.getMonth(),
      isCyclic: true,
      getValueAt: (index) => setMonth(value, index),
    },
    {
      name: 'Year',
      labels: createLabels(YEAR_COUNT, (index) => String(FIRST_YEAR + index)),
      selectedIndex: value.getFullYear() - FIRST_YEAR,
      isCyclic: false,
      getValueAt: (index) => setYear(value, FIRST_YEAR + index),
    },
  ];
}

function get24HourColumns(value: Date): WheelColumn[] {
  return [
    {
      name: 'Hour',
      labels: createLabels(24, padToTwoDigits),
      selectedIndex: value.getHours(),
      isCyclic: true,
      getValueAt: (index) => setHours(value, index),
    },
    getMinuteColumn(value),
  ];
}

function get12HourColumns(value: Date): WheelColumn[] {
  const hourIndex = value.getHours() % 12;
  const periodIndex = Math.floor(value.getHours() / 12);
  return [
    {
      name: 'Hour',
      labels: createLabels(12, (index) => String(index || 12)),
      selectedIndex: hourIndex,
      isCyclic: true,
      getValueAt: (index) => setHours(value, periodIndex * 12 + index),
    },
    getMinuteColumn(value),
    {
      name: 'AM or PM',
      labels: ['AM', 'PM'],
      selectedIndex: periodIndex,
      isCyclic: false,
      getValueAt: (index) => setHours(value, index * 12 + hourIndex),
    },
  ];
}

function getMinuteColumn(value: Date): WheelColumn {
  return {
    name: 'Minute',
    labels: createLabels(60, padToTwoDigits),
    selectedIndex: value.getMinutes(),
    isCyclic: true,
    getValueAt: (index) => setMinutes(value, index),
  };
}

function createLabels(count: number, formatIndex: (index: number) => string): string[] {
  return Array.from({ length: count }, (_, index) => formatIndex(index));
}

function padToTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}
