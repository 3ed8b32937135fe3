import axios from 'axios';

import type { Services } from '@/api/services';
import type { Session } from '@/api/types';

const RETRY_DELAY_MS = 2000;

export interface TestLogin {
    name: string;
    email: string;
}

/** Waits for the dev server, which starts at the same time as the app. */
export async function listTestLogins(serverUrl: string): Promise<TestLogin[]> {
    try {
        return (
            await axios.get<{ logins: TestLogin[] }>(`${serverUrl}/dev/logins`)
        ).data.logins;
    } catch {
        await new Promise((resolve) => setTimeout(resolve, RETRY_DELAY_MS));
        return listTestLogins(serverUrl);
    }
}

export async function signInAs(
    { api, session }: Services,
    email: string
): Promise<void> {
    // Ended first, so that the previous user's screens unmount meanwhile.
    await session.signOut();
    await session.start(
        (await api.post<Session>('/dev/sessions', { email })).data
    );
}
