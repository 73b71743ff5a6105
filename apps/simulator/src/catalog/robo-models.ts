export interface SimulatedRoboModel {
  id: string;
  riskLevel: number;
  name: string;
  nameTh: string;
  minAmount: string;
  /** Fractions that sum to one. */
  weights: { symbol: string; weight: string }[];
}

function model(
  riskLevel: number,
  [id, name, nameTh]: [string, string, string],
  weights: Record<string, string>,
): SimulatedRoboModel {
  return {
    id,
    riskLevel,
    name,
    nameTh,
    minAmount: '1000',
    weights: Object.entries(weights).map(([symbol, weight]) => ({ symbol, weight })),
  };
}

export const ROBO_MODELS = [
  model(1, ['preserve', 'Preserve', 'เน้นความมั่นคง'], {
    'PIN-CASH-E': '0.6',
    'WAN-TBILL-E': '0.4',
  }),
  model(2, ['conservative', 'Conservative', 'ระมัดระวัง'], {
    'PIN-CASH-E': '0.2',
    'YOM-GOV-E': '0.45',
    'NAN-FIX-E': '0.35',
  }),
  model(3, ['balanced', 'Balanced', 'สมดุล'], {
    'YOM-GOV-E': '0.25',
    'NAN-FIX-E': '0.35',
    'PSK-MIX-E': '0.4',
  }),
  model(4, ['growth', 'Growth', 'เติบโต'], {
    'NAN-FIX-E': '0.35',
    'PSK-MIX-E': '0.25',
    'TPI-SET50-E': '0.15',
    'MKL-WORLD-E': '0.25',
  }),
  model(5, ['aggressive', 'Aggressive', 'เชิงรุก'], {
    'NAN-FIX-E': '0.1',
    'TPI-SET50-E': '0.2',
    'MKL-WORLD-E': '0.45',
    'TCN-TECH-E': '0.15',
    'BPK-GOLD-E': '0.1',
  }),
];
