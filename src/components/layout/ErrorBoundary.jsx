import { Component } from 'react';
import { Button } from '../common/Button';
import { MessageState } from '../common/MessageState';
import { Notice } from '../common/Notice';
import { Screen } from './Screen';

/** Replaces `children` after a render error. The store and the adapter link keep running. */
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
      <Screen
        footer={
          <Button
            label="Retry"
            onPress={() => this.setState({ hasError: false })}
          />
        }
      >
        <MessageState
          icon="alert-outline"
          tone="warning"
          title="Something went wrong"
          message="Voltspan couldn’t show this screen. Your sessions and settings are safe."
        >
          <Notice
            icon="ev-station"
            title="A running charge continues"
            message="The adapter stays in control. To stop now, use the charger’s stop button."
          />
        </MessageState>
      </Screen>
    );
  }
}
