import { test as base, expect } from '@playwright/test';

import { type Account, createAccount } from './account';
import { openPhone, type Phone, type PhoneOptions } from './phone';
import { startServer } from './server';

interface TestFixtures {
    createAccount: (name: string, timeZone?: string) => Promise<Account>;
    openPhone: (options?: PhoneOptions) => Promise<Phone>;
}

export const test = base.extend<TestFixtures, { serverUrl: string }>({
    serverUrl: [
        // oxlint-disable-next-line no-empty-pattern -- Playwright requires a pattern here.
        async ({}, provide) => {
            const server = await startServer();
            await provide(server.url);
            await server.stop();
        },
        { scope: 'worker' },
    ],
    createAccount: ({ serverUrl }, provide) =>
        provide((name, timeZone) => createAccount(serverUrl, name, timeZone)),
    async openPhone({ browser, baseURL, serverUrl }, provide) {
        const phones: Phone[] = [];
        await provide(async (options = {}) => {
            const phone = await openPhone(
                browser,
                { appUrl: baseURL!, serverUrl },
                options
            );
            phones.push(phone);
            return phone;
        });
        await Promise.all(phones.map((phone) => phone.page.context().close()));
        expect(phones.flatMap((phone) => phone.pageErrors)).toEqual([]);
        expect(phones.flatMap((phone) => phone.foreignUrls)).toEqual([]);
    },
});

export { expect };
