/** One SVG path, in canvas pixels. Shapes of one colour share a path, since a few long paths draw fastest. */
export interface Ink {
  readonly id: string;
  readonly d: string;
  readonly fill?: string;
  readonly stroke?: string;
  readonly strokeWidth?: number;
  readonly dash?: string;
  readonly isSharp?: boolean;
}

/** The plan looks the same in both themes. */
export const PLAN_COLORS = {
  soil: '#46352A',
  timber: '#D2AC74',
  timberEdge: '#A8824B',
  grid: 'rgba(255,255,255,0.05)',
  gridMajor: 'rgba(255,255,255,0.12)',
  footprint: 'rgba(255,255,255,0.06)',
  footprintEdge: 'rgba(255,255,255,0.2)',
  planned: 'rgba(255,255,255,0.8)',
  veil: 'rgba(70,53,42,0.45)',
  label: 'rgba(22,20,14,0.8)',
  onBadge: '#FFFFFF',
  good: { line: '#7BE08B', badge: '#23803A' },
  bad: { line: '#FF8A7A', badge: '#C4372B' },
  selection: { line: '#7CC7FF', badge: '#1668B3', veil: 'rgba(124,199,255,0.16)' },
  warning: { badge: '#F5B83D', onBadge: '#3A2A05' },
  guide: '#FFE08A',
} as const;
