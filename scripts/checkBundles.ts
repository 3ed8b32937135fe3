import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const APP_DIRECTORY = 'apps/mobile';
const PLATFORMS = ['ios', 'android'];
const MAX_BUNDLE_BYTES = 6_000_000;
const DEVELOPMENT_SOURCE = /apps\/mobile\/(dev|tests)\//;

function findBundle(platform: string): string {
    const directory = path.join(
        APP_DIRECTORY,
        'dist/_expo/static/js',
        platform
    );
    const fileName = readdirSync(directory).find((name) =>
        name.endsWith('.hbc')
    );
    if (!fileName) {
        throw new Error(`${directory} holds no Hermes bundle`);
    }
    return path.join(directory, fileName);
}

function checkBundle(platform: string): void {
    const bundlePath = findBundle(platform);
    const { sources } = JSON.parse(
        readFileSync(`${bundlePath}.map`, 'utf8')
    ) as { sources: string[] };
    if (!sources.some((source) => source.endsWith('apps/mobile/App.tsx'))) {
        throw new Error(
            `The ${platform} source map does not list App.tsx, so its paths cannot be checked`
        );
    }
    const developmentSources = sources.filter((source) =>
        DEVELOPMENT_SOURCE.test(source)
    );
    if (developmentSources.length > 0) {
        throw new Error(
            `The ${platform} bundle holds ${developmentSources.join(', ')}`
        );
    }
    const { size } = statSync(bundlePath);
    if (size >= MAX_BUNDLE_BYTES) {
        throw new Error(
            `The ${platform} bundle has ${size} bytes; the limit is ${MAX_BUNDLE_BYTES}`
        );
    }
    console.log(
        `${platform}: ${(size / 1e6).toFixed(2)} MB, ${sources.length} modules, none from dev/`
    );
}

execFileSync(
    'npx',
    [
        'expo',
        'export',
        '--source-maps',
        ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    ],
    {
        cwd: APP_DIRECTORY,
        env: {
            EXPO_PUBLIC_SERVER_URL: 'https://daymedal.example',
            ...process.env,
        },
        stdio: ['ignore', 'ignore', 'inherit'],
    }
);
PLATFORMS.forEach(checkBundle);
