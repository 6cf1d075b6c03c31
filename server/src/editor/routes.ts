import type { Routes } from '../http/routes';

export const editorRoutes: Routes = async () => {};
