import { format } from 'node:util';

/** react-native-modal and the drawer still call the deprecated module. */
const IGNORED_MESSAGE = /^InteractionManager has been deprecated/;

/** Fails each test that calls `console.error` or `console.warn`. */
export function failOnConsole() {
    const messages: string[] = [];

    // Throwing here would not fail the test: React and promises catch it.
    console.error = console.warn = (...values) => {
        const message = format(...values);
        if (!IGNORED_MESSAGE.test(message)) {
            messages.push(new Error(message).stack!);
        }
    };

    afterEach(() => {
        if (messages.length > 0) {
            throw new Error(
                `Unexpected console output:\n${messages.splice(0).join('\n')}`
            );
        }
    });
}
