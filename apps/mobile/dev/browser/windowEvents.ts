/** Calls `listener` with the `detail` of each such event on `window`. */
export function subscribeToWindowEvent<Detail>(
    name: string,
    listener: (detail: Detail) => void
): () => void {
    const handleEvent = (event: Event): void =>
        listener((event as CustomEvent<Detail>).detail);
    window.addEventListener(name, handleEvent);
    return () => window.removeEventListener(name, handleEvent);
}
