import { Component, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { StatusView } from '@/components/ui/StatusView';

interface ErrorBoundaryProps {
    /** Runs before the children are mounted again. */
    onReset: () => void;
    children: ReactNode;
}

/** Without it, an error thrown while rendering closes a release build. */
export class ErrorBoundary extends Component<
    ErrorBoundaryProps,
    { hasError: boolean }
> {
    override state = { hasError: false };

    static getDerivedStateFromError(): { hasError: boolean } {
        return { hasError: true };
    }

    private readonly reset = (): void => {
        this.props.onReset();
        this.setState({ hasError: false });
    };

    override render(): ReactNode {
        if (!this.state.hasError) {
            return this.props.children;
        }
        return (
            <Screen
                hasHeader={false}
                footer={
                    <Button
                        label="Try again"
                        icon="refresh"
                        onPress={this.reset}
                    />
                }
            >
                <StatusView
                    icon="alert-circle-outline"
                    title="Something went wrong"
                    description="Daymedal couldn’t show that screen. Your scores and messages are safe."
                />
            </Screen>
        );
    }
}
