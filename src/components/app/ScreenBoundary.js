// Around each screen: a way on if it fails to load or to draw.
import { Component } from 'react';

import { i18next } from '../../i18n';
import Placeholder from '../ui/Placeholder';
import ScreenFrame from '../ui/ScreenFrame';

export default class ScreenBoundary extends Component {
    state = { hasFailed: false };

    static getDerivedStateFromError() {
        return { hasFailed: true };
    }

    render() {
        if (!this.state.hasFailed) return this.props.children;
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
}
