export { Change, formatChangePercent, toneOfChange } from './Change';
export { ConnectionBanner } from './ConnectionBanner';
export { GateBanner } from './GateBanner';
export { formatUnitPrice, instrumentName } from './instrument-text';
export { InstrumentRow } from './InstrumentRow';
export { LivePrice } from './LivePrice';
export { RiskBadge } from './RiskBadge';
export { SandboxCode, SandboxPin, SimulatedBadge } from './Sandbox';
export { useMoneyText } from './use-money-text';
