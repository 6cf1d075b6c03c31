export * from './affirmation';
export * from './recommend';
export * from './routine';
export { NEEDS, usesEquipment, type Need } from './routineShapes';
export { dayPartAt, type DayPart } from './variety';
