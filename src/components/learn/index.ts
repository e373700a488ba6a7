// What needs the editor or the preview is in ./practice, and loads only with it.
export * from './AttributeTable';
export * from './Callout';
export * from './CategoryCard';
export * from './CategorySummary';
export * from './ContinueButton';
export * from './itemRoutes';
export * from './ItemRow';
export * from './Prose';
export * from './StreakCard';
export * from './TagList';
export * from './WithProgress';
