/**
 * Chromium drops a MediaQueryList's change event if `matches` is read before
 * the next frame, and react-native-web's useColorScheme reads it on every
 * render. Reading from a new list leaves the pending event intact.
 */
export function preserveMediaQueryEvents(): void {
    const { prototype } = MediaQueryList;
    const descriptor = Object.getOwnPropertyDescriptor(prototype, 'matches');
    Object.defineProperty(prototype, 'matches', {
        get(this: MediaQueryList): unknown {
            return descriptor?.get?.call(matchMedia(this.media));
        },
    });
}
