export { scaleIngredients, scaleQuantity } from './quantity';
export * from './shopping';
