// Around each screen: a spinner while its code loads, and a way on if it fails to load or to draw.
import { Component, Suspense } from 'react';

import { i18next } from '../../i18n';
import Placeholder from '../ui/Placeholder';
import ScreenFrame from '../ui/ScreenFrame';
import Spinner from '../ui/Spinner';

export default class ScreenBoundary extends Component {
    state = { hasFailed: false };

    static getDerivedStateFromError() {
        return { hasFailed: true };
    }

    render() {
        if (this.state.hasFailed) {
            const retry = () => this.setState({ hasFailed: false });
            return (
                <ScreenFrame>
                    <Placeholder
                        icon="alert-circle"
                        title={i18next.t('common.somethingWrong')}
                        line={i18next.t('common.checkConnection')}
                        action={{ title: i18next.t('common.retry'), onPress: retry }}
                    />
                </ScreenFrame>
            );
        }
        const waiting = (
            <ScreenFrame>
                <Spinner />
            </ScreenFrame>
        );
        return <Suspense fallback={waiting}>{this.props.children}</Suspense>;
    }
}
