import { authRoutes } from '@/features/auth/routes';
import { healthRoutes } from '@/features/health/routes';
import { userRoutes } from '@/features/users/routes';
import type { Route } from '@/http/route';

export const routes: Route[] = [...healthRoutes, ...authRoutes, ...userRoutes];
