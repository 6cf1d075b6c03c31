// Markdown.
export { CookScreen } from '@pages/recipe/CookScreen';
export { RecipeScreen } from '@pages/recipe/RecipeScreen';
export { ShoppingListScreen } from '@pages/shopping/ShoppingListScreen';
