import { createContext, use } from 'react';

import type { User } from '@/api/types';

export const UserContext = createContext<User | null>(null);

/** Returns the signed-in user, on the screens that exist only for one. */
export function useUser(): User {
    const user = use(UserContext);
    if (!user) {
        throw new Error('useUser was called without a signed-in user');
    }
    return user;
}
