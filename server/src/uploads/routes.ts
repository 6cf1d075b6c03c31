import type { Routes } from '../http/routes';

export const uploadRoutes: Routes = async () => {};
