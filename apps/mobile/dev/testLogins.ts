import type { Services } from '@/api/services';
import type { Session } from '@/api/types';

export interface TestLogin {
    name: string;
    email: string;
}

export async function listTestLogins({ api }: Services): Promise<TestLogin[]> {
    return (await api.get<{ logins: TestLogin[] }>('/dev/logins')).data.logins;
}

export async function signInAs(
    { api, session }: Services,
    email: string
): Promise<void> {
    const { data } = await api.post<Session>('/dev/sessions', { email });
    await session.end();
    await session.start(data);
}
