import type { ReactNode } from 'react';

/**
 * The real drawer clears `accessibilityElementsHidden` through an animated
 * prop, which Jest never applies, so queries would not find its content.
 */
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
