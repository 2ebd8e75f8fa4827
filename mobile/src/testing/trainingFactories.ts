import type { TrainingDetail } from '@jobfinch/core/api';

export function buildTraining(overrides: Partial<TrainingDetail> = {}): TrainingDetail {
  return {
    id: 3,
    title: 'Power BI for Analysts',
    provider: 'Lumen Academy',
    format: 'online',
    regionId: null,
    region: null,
    startDate: '2099-01-18',
    endDate: '2099-02-12',
    priceText: '£149',
    hasStarted: false,
    hasEnded: false,
    description: 'Build a dashboard each week.',
    skills: [{ id: 'power-bi', name: 'Power BI' }],
    registerUrl: 'https://lumen.example.com/power-bi',
    ...overrides,
  };
}
