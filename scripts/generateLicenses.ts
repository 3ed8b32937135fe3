import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const APP_DIRECTORY = 'apps/mobile';
/** Written by checkBundles.ts. */
const BUNDLE_DIRECTORY = `${APP_DIRECTORY}/dist/_expo/static/js`;
const OUTPUT_PATH = `${APP_DIRECTORY}/assets/licenses/notices.json`;
const PACKAGE_DIRECTORY = /^\/?(.*node_modules\/(?:@[^/]+\/)?[^/]+)\//;

const ASSET_LICENSE_PATHS = {
    'Bricolage Grotesque':
        'node_modules/@expo-google-fonts/bricolage-grotesque/LICENSE_FONT',
    Inter: 'node_modules/@expo-google-fonts/inter/LICENSE_FONT',
    'Material Design Icons': `${APP_DIRECTORY}/assets/licenses/material-design-icons.txt`,
    'Fluent Emoji': `${APP_DIRECTORY}/assets/profile-icons/LICENSE`,
};

interface Manifest {
    name: string;
    license: string;
    author?: string | { name: string };
    dependencies?: Record<string, string>;
}

function readJson<Content>(filePath: string): Content {
    return JSON.parse(readFileSync(filePath, 'utf8')) as Content;
}

/** Joins the lines of each paragraph, so that the text wraps on a phone. */
function readParagraphs(filePath: string): string {
    return readFileSync(filePath, 'utf8')
        .replace(/^[-=]{3,}\s*$/gm, '')
        .trim()
        .split(/\n\s*\n/)
        .map((paragraph) => paragraph.trim().replace(/\s+/g, ' '))
        .join('\n\n');
}

function listBundledPackageDirectories(): string[] {
    return readdirSync(BUNDLE_DIRECTORY, { recursive: true, encoding: 'utf8' })
        .filter((fileName) => fileName.endsWith('.map'))
        .flatMap(
            (fileName) =>
                readJson<{ sources: string[] }>(
                    path.join(BUNDLE_DIRECTORY, fileName)
                ).sources
        )
        .flatMap((source) => PACKAGE_DIRECTORY.exec(source)?.[1] ?? []);
}

/** Adds the packages that have only native code, which no source map lists. */
function listDependencyDirectories(): string[] {
    const { dependencies = {} } = readJson<Manifest>(
        `${APP_DIRECTORY}/package.json`
    );
    return Object.keys(dependencies)
        .filter((name) => !name.startsWith('@daymedal/'))
        .map((name) => `node_modules/${name}`);
}

function readPackageNotice(directory: string): [name: string, text: string] {
    const { name, license, author } = readJson<Manifest>(
        `${directory}/package.json`
    );
    const fileName = readdirSync(directory).find((candidate) =>
        /^licen[sc]e(\.\w+)?$/i.test(candidate)
    );
    if (fileName) {
        return [name, readParagraphs(path.join(directory, fileName))];
    }
    const authorName = typeof author === 'object' ? author.name : author;
    const copyright = authorName ? ` Copyright (c) ${authorName}` : '';
    return [name, `${license} License.${copyright}`];
}

const directories = new Set([
    ...listBundledPackageDirectories(),
    ...listDependencyDirectories(),
]);
const notices = [
    ...Object.entries(ASSET_LICENSE_PATHS).map(
        ([name, filePath]) => [name, readParagraphs(filePath)] as const
    ),
    ...[...directories].sort().map(readPackageNotice),
];
const namesByText = new Map<string, Set<string>>();
for (const [name, text] of notices) {
    namesByText.set(text, (namesByText.get(text) ?? new Set()).add(name));
}
const groups = [...namesByText].map(([text, names]) => ({
    names: [...names],
    text,
}));
writeFileSync(OUTPUT_PATH, `${JSON.stringify(groups, null, 4)}\n`);
