import type { Sensitivity } from '../../domain/detection/epoch';

export const SENSITIVITY_LABELS: Record<Sensitivity, string> = {
  low: 'Low',
  normal: 'Normal',
  high: 'High',
};
