import {Component} from 'react';

import {RenderErrorScreen} from '../screens/Recovery/RenderErrorScreen';

/** Replaces its children after a render error; recovering mounts them afresh. */
export class ErrorBoundary extends Component {
  state = {hasError: false};

  static getDerivedStateFromError() {
    return {hasError: true};
  }

  render() {
    return this.state.hasError ? (
      <RenderErrorScreen onRecover={() => this.setState({hasError: false})} />
    ) : (
      this.props.children
    );
  }
}
