import {Component} from 'react';

/** Renders renderFallback(retry) in place of children that threw. React has no hook for this. */
export class ErrorBoundary extends Component {
  state = {hasError: false};

  static getDerivedStateFromError() {
    return {hasError: true};
  }

  render() {
    const {renderFallback, children} = this.props;
    return this.state.hasError ? renderFallback(() => this.setState({hasError: false})) : children;
  }
}
