export interface Span {
  from: number;
  to: number;
}

export const holds = (outer: Span, inner: Span) =>
  outer.from <= inner.from && inner.to <= outer.to;

export const partsWithin = (spans: readonly Span[], limit: Span): Span[] =>
  spans
    .map(({from, to}) => ({
      from: Math.max(from, limit.from),
      to: Math.min(to, limit.to),
    }))
    .filter(({from, to}) => from < to);
