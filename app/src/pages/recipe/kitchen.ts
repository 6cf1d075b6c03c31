// These screens load as one chunk. Apart, the libraries that they share would join the website's first load.
export { ShoppingListScreen } from '../shopping/ShoppingListScreen';
export { CookScreen } from './CookScreen';
export { RecipeScreen } from './RecipeScreen';
