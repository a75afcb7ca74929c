import { Component } from 'react';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Page } from './Page';
import { PageScrollView } from './PageScrollView';
import { TabHeader } from './TabHeader';

export class ErrorBoundary extends Component {
    state = { hasError: false };

    static getDerivedStateFromError() {
        return { hasError: true };
    }

    render() {
        if (!this.state.hasError) {
            return this.props.children;
        }
        return (
            <Page header={<TabHeader title="Offerbound" />}>
                <PageScrollView>
                    <EmptyState
                        icon="alert-triangle"
                        title="Something went wrong"
                        message="Everything you saved is still on this phone."
                    >
                        <Button
                            label="Try again"
                            icon="refresh-cw"
                            onPress={() => this.setState({ hasError: false })}
                        />
                    </EmptyState>
                </PageScrollView>
            </Page>
        );
    }
}
