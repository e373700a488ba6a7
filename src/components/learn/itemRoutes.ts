export const ITEM_ROUTES = {lesson: 'Lesson', challenge: 'Challenge'} as const;
