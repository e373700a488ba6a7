export * from './ChallengeView';
export * from './LessonView';
export * from './LoadedItem';
export * from './TagExamples';
