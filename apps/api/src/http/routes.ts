import { activityRoutes } from '@/features/activities/routes';
import { authRoutes } from '@/features/auth/routes';
import { boardRoutes } from '@/features/boards/routes';
import { healthRoutes } from '@/features/health/routes';
import { homeRoutes } from '@/features/home/routes';
import { inviteRoutes } from '@/features/invites/routes';
import { membershipRoutes } from '@/features/memberships/routes';
import { messageRoutes } from '@/features/messages/routes';
import { notificationRoutes } from '@/features/notifications/routes';
import { passkeyRoutes } from '@/features/passkeys/routes';
import { photoRoutes } from '@/features/photos/routes';
import { reactionRoutes } from '@/features/reactions/routes';
import { safetyRoutes } from '@/features/safety/routes';
import { scoreRoutes } from '@/features/scores/routes';
import { standingsRoutes } from '@/features/standings/routes';
import { statsRoutes } from '@/features/stats/routes';
import { userRoutes } from '@/features/users/routes';
import type { Route } from '@/http/route';

export const routes: Route[] = [
    ...healthRoutes,
    ...authRoutes,
    ...passkeyRoutes,
    ...userRoutes,
    ...photoRoutes,
    ...notificationRoutes,
    ...homeRoutes,
    ...boardRoutes,
    ...inviteRoutes,
    ...membershipRoutes,
    ...activityRoutes,
    ...scoreRoutes,
    ...standingsRoutes,
    ...statsRoutes,
    ...messageRoutes,
    ...reactionRoutes,
    ...safetyRoutes,
];
