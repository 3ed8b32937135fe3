import type { ReactNode } from 'react';

/** The real drawer is revealed by an animated style, which Jest never applies. */
export function Drawer({
    children,
    renderDrawerContent,
}: {
    children: ReactNode;
    renderDrawerContent: () => ReactNode;
}) {
    return (
        <>
            {children}
            {renderDrawerContent()}
        </>
    );
}
