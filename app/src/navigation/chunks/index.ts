// Expo moves whatever two dynamic imports share into the website's first load. So screens load in
// groups, and each heavy library belongs to one group alone.
export const everyday = () => import('./everyday');
export const kitchen = () => import('./kitchen');
export const motion = () => import('./motion');
