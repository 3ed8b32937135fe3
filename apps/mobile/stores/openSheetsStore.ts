import { create } from 'zustand';

type CloseSheet = (onHidden?: () => void) => void;

export const useOpenSheetsStore = create<{ sheets: { close: CloseSheet }[] }>(
    () => ({ sheets: [] })
);

/** Lists a sheet as open until the returned function is called. */
export function registerOpenSheet(close: CloseSheet): () => void {
    const sheet = { close };
    useOpenSheetsStore.setState(({ sheets }) => ({
        sheets: [...sheets, sheet],
    }));
    return () =>
        useOpenSheetsStore.setState(({ sheets }) => ({
            sheets: sheets.filter((other) => other !== sheet),
        }));
}

/** Calls `onHidden` once the open sheet is gone, or at once if there is none. */
export function closeOpenSheet(onHidden: () => void): void {
    const sheet = useOpenSheetsStore.getState().sheets.at(-1);
    if (sheet) {
        sheet.close(onHidden);
    } else {
        onHidden();
    }
}
