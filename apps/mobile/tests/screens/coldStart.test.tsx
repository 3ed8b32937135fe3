import { screen } from '@testing-library/react-native';

import { createRefusal, NO_ANSWER } from '@/tests/support/fakeServer';
import { renderApp } from '@/tests/support/renderApp';

describe('cold start', () => {
    it('opens Sign-in without a session', async () => {
        await renderApp({ user: null });

        expect(await screen.findByText(/Who won/)).toBeOnTheScreen();
    });

    it('draws the cached Home before any response arrives', async () => {
        const { server, restartApp } = await renderApp();
        await screen.findByText('Family');
        server.answers.getHome = NO_ANSWER;

        await restartApp();

        expect(screen.getByText('Family')).toBeOnTheScreen();
    });

    it('loads Home with one request', async () => {
        const { server } = await renderApp();
        await screen.findByText('Family');

        expect(server.getRequests('getHome')).toHaveLength(1);
    });

    it('returns to Sign-in when the session was revoked', async () => {
        await renderApp({
            answers: {
                getHome: createRefusal(
                    401,
                    'sessionRequired',
                    'Sign in to continue.'
                ),
            },
        });

        expect(await screen.findByText(/Who won/)).toBeOnTheScreen();
    });

    it('discards a token that survived uninstalling', async () => {
        const { phone } = await renderApp({
            user: null,
            beforeLaunch: ({ state }) => (state.token = 'stale'),
        });

        expect(phone.state.token).toBeNull();
    });
});
